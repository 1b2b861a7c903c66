/**
 * context.paymentGateway is optional and has this interface. Amounts are in rupees.
 *
 * createOrder(membershipId, amount)  resolves to { orderId, checkoutUrl }
 * getOrderStatus(orderId)            resolves to { status, amount }
 * parseEvent(rawBody, headers)       returns { orderId, status, amount }, or null if the
 *                                    signature is invalid; rawBody is a Buffer
 *
 * status is "succeeded", "failed" or "pending". amount is what the customer was charged.
 */

// The app's own timeout is 15 s, and it must receive the pending payment before that.
const GATEWAY_TIMEOUT_MS = 5000;

/** Resolves to the result of sendRequest(paymentGateway), or to null if it fails or times out. */
export const callGateway = async ({ paymentGateway, logger }, sendRequest) => {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`No response within ${GATEWAY_TIMEOUT_MS} ms`)),
      GATEWAY_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([sendRequest(paymentGateway), timeout]);
  } catch (error) {
    logger.warn({ err: error }, 'Payment gateway request failed');
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
};
