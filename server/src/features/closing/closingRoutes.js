export const registerClosingRoutes = () => {};
