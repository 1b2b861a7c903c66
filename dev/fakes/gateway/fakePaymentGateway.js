import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { hashText } from '../../../server/src/hash.js';

const SIGNING_SECRET = 'fake-gateway-signing-secret';
const SIGNATURE_HEADER = 'x-gateway-signature';
// An orderId contains its amount, so a checkout outlives a restart of the dev server.
const ORDER_ID_PATTERN = /^order_(?<amount>\d+(\.\d+)?)_[0-9a-f-]{36}$/;

const signBody = body =>
  createHmac('sha256', SIGNING_SECRET).update(body).digest('hex');

/** Returns the headers of a webhook request whose body is JSON.stringify(event). */
export const createEventHeaders = event => ({
  'content-type': 'application/json',
  [SIGNATURE_HEADER]: signBody(JSON.stringify(event)),
});

const parseEvent = (rawBody, headers) => {
  const isAuthentic = timingSafeEqual(
    hashText(headers[SIGNATURE_HEADER] ?? ''),
    hashText(signBody(rawBody)),
  );
  return isAuthentic ? JSON.parse(rawBody) : null;
};

/** Creates a PaymentGateway, plus findOrder, setOrderStatus and setReachable to control it. */
export const createFakePaymentGateway = () => {
  const statusesByOrderId = new Map();
  let isReachable = true;

  const respondWith = result =>
    isReachable ? Promise.resolve(result) : new Promise(() => {});

  const findOrder = orderId => {
    const match = orderId.match(ORDER_ID_PATTERN);
    return (
      match && {
        orderId,
        amount: Number(match.groups.amount),
        status: statusesByOrderId.get(orderId) ?? 'pending',
      }
    );
  };

  return {
    createOrder: (membershipId, amount) => {
      const orderId = `order_${amount}_${randomUUID()}`;
      return respondWith({
        orderId,
        checkoutUrl: `/dev/gateway/orders/${orderId}/checkout`,
      });
    },
    getOrderStatus: orderId => respondWith(findOrder(orderId)),
    parseEvent,
    findOrder,
    setOrderStatus: (orderId, status) => {
      statusesByOrderId.set(orderId, status);
    },
    setReachable: nextIsReachable => {
      isReachable = nextIsReachable;
    },
  };
};
