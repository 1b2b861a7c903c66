export const closingScreens = {};
