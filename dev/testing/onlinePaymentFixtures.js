import { createApiClient, fetchBody } from './apiClient.js';
import { createTestMembership, createTestShop } from './fixtures.js';

export const ONLINE_PAY_SETTINGS = {
  upiId: 'test.shop@example',
  onlinePayEnabled: true,
};

/** Returns an active membership, with its customer and its shop, which accepts both methods. */
export const createPayableMembership = async (server, options) => {
  const shop = await createTestShop(server, ONLINE_PAY_SETTINGS);
  return { ...(await createTestMembership(server, shop, options)), shop };
};

export const requestOnlinePayment = ({ id, customer }, amount = 1000) =>
  customer.post('/payments/online', { membershipId: id, amount });

export const requestUpiPayment = ({ id, customer }, fields) =>
  customer.post('/payments/upi', {
    membershipId: id,
    amount: 1000,
    reference: '700812345678',
    ...fields,
  });

export const startCheckout = (membership, amount) =>
  fetchBody(requestOnlinePayment(membership, amount));

/** Resolves after the webhook has handled the event. amount defaults to the order's. */
export const sendGatewayEvent = (server, { orderId }, status, amount) =>
  fetchBody(
    createApiClient(server).post(`/dev/gateway/orders/${orderId}/events`, {
      status,
      amount,
    }),
  );

export const setGatewayReachable = (server, isReachable) =>
  fetchBody(createApiClient(server).put('/dev/gateway', { isReachable }));

export const fetchOwnPayment = ({ customer }, payment) =>
  fetchBody(customer.get(`/payments/${payment.id}`));
