export const goldRateScreens = {};
