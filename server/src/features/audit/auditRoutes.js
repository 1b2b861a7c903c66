export const registerAuditRoutes = () => {};
