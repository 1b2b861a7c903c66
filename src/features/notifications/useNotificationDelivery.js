export const useNotificationDelivery = () => {};
