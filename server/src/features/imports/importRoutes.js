export const registerImportRoutes = () => {};
