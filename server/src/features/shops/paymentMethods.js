/** Lists the methods by which the shop's customers can pay from the app. */
export const listPaymentMethods = ({ paymentGateway }, shop) => {
  if (!shop.onlinePayEnabled || shop.archivedAt) {
    return [];
  }
  return [paymentGateway && 'gateway', shop.upiId && 'upi'].filter(Boolean);
};
