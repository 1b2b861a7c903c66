export const registerDashboardRoutes = () => {};
