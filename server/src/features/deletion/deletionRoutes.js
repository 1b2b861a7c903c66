export const registerDeletionRoutes = () => {};
