export const payScreens = {};
