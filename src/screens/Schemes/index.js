export const schemeScreens = {};
