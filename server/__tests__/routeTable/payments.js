import {
  createPendingPayment,
  createVerifiedPayment,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { MANAGEMENT, STAFF, STAFF_AND_CUSTOMER } from '../support/callers.js';

const buildPaymentBody = membership => ({
  membershipId: membership.id,
  amount: 1000,
  mode: 'cash',
  reference: 'Receipt 17',
  paymentDate: '2027-01-08',
});

const createRequestBuilder =
  (createPayment, body) =>
  async ({ shop, membership }) => {
    const { id } = await createPayment(shop, membership);
    return { params: { id }, body };
  };

export default [
  {
    route: 'POST /payments',
    allowed: STAFF,
    buildRequest: ({ membership }) => ({ body: buildPaymentBody(membership) }),
  },
  {
    route: 'POST /payments/batch',
    allowed: STAFF,
    buildRequest: ({ membership }) => ({
      body: { ...buildPaymentBody(membership), instalmentCount: 2 },
    }),
  },
  {
    route: 'GET /payments',
    allowed: STAFF,
    buildRequest: async ({ shop, membership }) => {
      await createVerifiedPayment(shop, membership);
      return {
        query: {
          shopId: shop.id,
          status: 'verified',
          recordedBy: shop.collector.id,
          date: '2027-01-08',
          mode: 'cash',
          schemeId: membership.schemeId,
          isPaidByCustomer: false,
          limit: 10,
        },
      };
    },
  },
  {
    route: 'GET /verify-queue',
    allowed: STAFF,
    buildRequest: async ({ shop, membership }) => {
      const { recordedBy } = await createPendingPayment(shop, membership);
      return {
        query: {
          shopId: shop.id,
          recordedBy,
          isPaidByCustomer: false,
          limit: 10,
        },
      };
    },
  },
  {
    route: 'GET /payments/:id',
    allowed: STAFF_AND_CUSTOMER,
    buildRequest: createRequestBuilder(createPendingPayment),
  },
  {
    route: 'POST /payments/verify',
    allowed: MANAGEMENT,
    buildRequest: async ({ shop, membership }) => {
      const { id } = await createPendingPayment(shop, membership);
      return { body: { shopId: shop.id, paymentIds: [id] } };
    },
  },
  {
    route: 'POST /payments/:id/verify',
    allowed: MANAGEMENT,
    buildRequest: createRequestBuilder(createPendingPayment, {
      reference: 'Bank 42',
    }),
  },
  {
    route: 'POST /payments/:id/reject',
    allowed: MANAGEMENT,
    buildRequest: createRequestBuilder(createPendingPayment, {
      reason: 'Cash not received',
    }),
  },
  {
    route: 'POST /payments/:id/reverse',
    allowed: MANAGEMENT,
    buildRequest: createRequestBuilder(createVerifiedPayment, {
      reason: 'Wrong passbook',
    }),
  },
  {
    route: 'GET /dashboard',
    allowed: STAFF,
    buildRequest: async ({ shop, membership }) => {
      await createVerifiedPayment(shop, membership);
      await setTestGoldRate(shop, 12000);
      return { query: { shopId: shop.id } };
    },
  },
];
