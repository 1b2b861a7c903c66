/** Refines payment.status into the case that its customer needs explained. */
export const getPaymentOutcome = ({
  status,
  mode,
  refundRequired,
  checkoutUrl,
}) => {
  if (refundRequired) {
    return status === 'pending' ? 'refundDue' : 'refunded';
  }
  if (status !== 'pending') {
    return status;
  }
  if (mode !== 'online') {
    return 'awaitingShop';
  }
  return checkoutUrl ? 'awaitingGateway' : 'gatewayUnreachable';
};
