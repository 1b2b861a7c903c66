export const registerExportRoutes = () => {};
