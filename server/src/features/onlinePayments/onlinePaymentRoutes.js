export const registerOnlinePaymentRoutes = () => {};
