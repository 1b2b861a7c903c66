export const createFakePaymentGateway = () => ({});
