import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  generatePhone,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { CUSTOMER, MANAGEMENT, OWNER, SIGNED_IN } from '../support/callers.js';

const SHOP_SETTINGS = {
  name: 'Kaveri Gold House',
  gstin: '27AAPFU0939F1ZV',
  phone: '0452 234 5678',
  address: '48 Big Street, Thanjavur',
  upiId: 'kaveri@example',
  logoUrl: null,
  onlinePayEnabled: true,
};

const inviteCustomer = async ({ shop, customer }) => {
  const { id } = await fetchBody(
    shop.owner.post('/staff', {
      shopId: shop.id,
      phone: customer.phone,
      role: 'collector',
    }),
  );
  return { params: { id } };
};

const buildManagerRequest = ({ shop }) => ({
  params: { id: shop.manager.staffRoleId },
});

export default [
  { route: 'GET /me/staff-shops', allowed: SIGNED_IN },
  {
    route: 'POST /shops',
    allowed: SIGNED_IN,
    buildRequest: () => ({ body: SHOP_SETTINGS }),
  },
  {
    route: 'GET /shops/by-code/:code',
    allowed: SIGNED_IN,
    buildRequest: ({ shop }) => ({ params: { code: shop.code } }),
  },
  {
    route: 'GET /shops/:id',
    allowed: SIGNED_IN,
    buildRequest: ({ shop }) => ({ params: { id: shop.id } }),
  },
  {
    route: 'PATCH /shops/:id',
    allowed: OWNER,
    buildRequest: ({ shop }) => ({
      params: { id: shop.id },
      body: SHOP_SETTINGS,
    }),
  },
  {
    route: 'GET /gold-rates',
    allowed: SIGNED_IN,
    buildRequest: async ({ shop }) => {
      const { date } = await setTestGoldRate(shop, 12000);
      return { query: { shopId: shop.id, endDate: date, limit: 30 } };
    },
  },
  {
    route: 'PUT /gold-rate',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      body: {
        shopId: shop.id,
        rate22k: 12000,
        rate24k: 13091,
        date: '2027-01-07',
      },
    }),
  },
  {
    route: 'GET /staff',
    allowed: OWNER,
    buildRequest: ({ shop }) => ({ query: { shopId: shop.id, limit: 50 } }),
  },
  {
    route: 'POST /staff',
    allowed: OWNER,
    buildRequest: ({ shop }) => ({
      body: { shopId: shop.id, phone: generatePhone(), role: 'collector' },
    }),
  },
  {
    route: 'PATCH /staff/:id',
    allowed: OWNER,
    buildRequest: scenario => ({
      ...buildManagerRequest(scenario),
      body: { role: 'collector' },
    }),
  },
  {
    route: 'POST /staff/:id/accept',
    allowed: CUSTOMER,
    buildRequest: inviteCustomer,
  },
  {
    route: 'POST /staff/:id/decline',
    allowed: CUSTOMER,
    buildRequest: inviteCustomer,
  },
  {
    route: 'POST /staff/:id/revoke',
    allowed: OWNER,
    buildRequest: buildManagerRequest,
  },
  {
    route: 'POST /staff/:id/transfer-ownership',
    allowed: OWNER,
    buildRequest: buildManagerRequest,
  },
];
