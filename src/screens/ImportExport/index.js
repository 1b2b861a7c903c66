export const importExportScreens = {};
