export const registerNotificationRoutes = () => {};
