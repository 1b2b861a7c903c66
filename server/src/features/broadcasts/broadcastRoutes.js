export const registerBroadcastRoutes = () => {};
