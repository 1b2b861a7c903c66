export const billScreens = {};
