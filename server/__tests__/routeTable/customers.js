import { createJoinRequest } from '../../../dev/testing/enrolmentFixtures.js';
import {
  FIXED_SCHEME,
  GOLD_SCHEME,
  generatePhone,
} from '../../../dev/testing/fixtures.js';
import { MANAGEMENT, SIGNED_IN, STAFF } from '../support/callers.js';

const OPTIONAL_SCHEME_FIELDS = {
  bonusRule: 'One month free',
  bonusPercent: 100,
  status: 'active',
};
const CUSTOMER_FIELDS = { name: 'Uma', address: '4 North Street' };
const HOLDER_FIELDS = { holderName: 'Kavya', nomineeName: 'Ravi' };

export default [
  {
    route: 'GET /schemes',
    allowed: SIGNED_IN,
    buildRequest: ({ shop }) => ({ query: { shopId: shop.id, limit: 10 } }),
  },
  {
    route: 'POST /schemes',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      body: { shopId: shop.id, ...FIXED_SCHEME, ...OPTIONAL_SCHEME_FIELDS },
    }),
  },
  {
    route: 'PATCH /schemes/:id',
    allowed: MANAGEMENT,
    buildRequest: ({ membership }) => ({
      params: { id: membership.schemeId },
      body: { ...GOLD_SCHEME, ...OPTIONAL_SCHEME_FIELDS },
    }),
  },
  {
    route: 'GET /customers',
    allowed: STAFF,
    buildRequest: ({ shop }) => ({
      query: { shopId: shop.id, search: 'Meena', limit: 10 },
    }),
  },
  {
    route: 'GET /customers/:id',
    allowed: STAFF,
    buildRequest: ({ shop, customer }) => ({
      params: { id: customer.id },
      query: { shopId: shop.id },
    }),
  },
  {
    route: 'POST /customers',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      body: { shopId: shop.id, phone: generatePhone(), ...CUSTOMER_FIELDS },
    }),
  },
  {
    route: 'PATCH /customers/:id',
    allowed: MANAGEMENT,
    buildRequest: ({ shop, customer }) => ({
      params: { id: customer.id },
      body: { shopId: shop.id, ...CUSTOMER_FIELDS },
    }),
  },
  {
    route: 'GET /memberships',
    allowed: STAFF,
    buildRequest: ({ shop, customer }) => ({
      query: {
        shopId: shop.id,
        search: 'Meena',
        customerId: customer.id,
        status: 'active',
        dueStatus: 'dueToday',
        limit: 10,
      },
    }),
  },
  {
    route: 'POST /memberships',
    variant: 'as a join request',
    allowed: SIGNED_IN,
    buildRequest: ({ membership }) => ({
      body: { schemeId: membership.schemeId, ...HOLDER_FIELDS },
    }),
  },
  {
    route: 'POST /memberships',
    variant: 'with a customerId',
    allowed: MANAGEMENT,
    buildRequest: ({ membership: { schemeId, customerId } }) => ({
      body: { schemeId, customerId, dueDay: 5, ...HOLDER_FIELDS },
    }),
  },
  {
    route: 'POST /memberships/:id/approve',
    allowed: MANAGEMENT,
    buildRequest: async ({ server, shop }) => ({
      params: { id: (await createJoinRequest(server, shop)).id },
      body: { dueDay: 5 },
    }),
  },
  {
    route: 'POST /memberships/:id/reject',
    allowed: MANAGEMENT,
    buildRequest: async ({ server, shop }) => ({
      params: { id: (await createJoinRequest(server, shop)).id },
      body: { reason: 'Please visit the shop' },
    }),
  },
];
