export const auditScreens = {};
