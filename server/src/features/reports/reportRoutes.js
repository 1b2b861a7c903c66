export const registerReportRoutes = () => {};
