import { createEventHeaders } from '../../../dev/fakes/gateway/fakePaymentGateway.js';
import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  ONLINE_PAY_SETTINGS,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { ALL_CALLERS, CUSTOMER } from '../support/callers.js';

const enableOnlinePay = shop =>
  fetchBody(shop.owner.patch(`/shops/${shop.id}`, ONLINE_PAY_SETTINGS));

export default [
  {
    route: 'POST /payments/online',
    allowed: CUSTOMER,
    buildRequest: async ({ shop, membership }) => {
      await enableOnlinePay(shop);
      return { body: { membershipId: membership.id, amount: 1000 } };
    },
  },
  {
    route: 'POST /payments/upi',
    allowed: CUSTOMER,
    buildRequest: async ({ shop, membership }) => {
      await enableOnlinePay(shop);
      return {
        body: {
          membershipId: membership.id,
          amount: 1000,
          reference: '700812345678',
        },
      };
    },
  },
  {
    route: 'POST /webhooks/payment-gateway',
    allowed: ALL_CALLERS,
    buildRequest: async ({ shop, membership }) => {
      await enableOnlinePay(shop);
      const { orderId } = await startCheckout(membership);
      const event = { orderId, status: 'succeeded', amount: 1000 };
      return { body: event, headers: createEventHeaders(event) };
    },
  },
];
