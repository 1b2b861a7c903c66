import { createFakeId, createStaffUser, SCHEME, SHOP } from './entities.js';

const SHOP_DETAIL = { ...SHOP, schemes: [SCHEME] };
const OWNER = createStaffUser('owner');

const createStaffRole = (index, role, status) => ({
  id: createFakeId(110 + index),
  shopId: SHOP.id,
  userId: createFakeId(120 + index),
  role,
  status,
});

export const MANAGER_ROLE = createStaffRole(1, 'manager', 'active');
export const INVITED_ROLE = createStaffRole(3, 'manager', 'invited');
export const SECOND_SHOP_ID = createFakeId(130);

export default {
  'POST /shops': SHOP_DETAIL,
  'PATCH /shops/:id': SHOP_DETAIL,
  'GET /shops/by-code/:code': SHOP_DETAIL,
  'POST /me/shops': null,
  'DELETE /me/shops/:shopId': null,
  'GET /me/staff-shops': {
    collectedToday: 127000,
    shops: [
      { id: SHOP.id, name: SHOP.name, code: SHOP.code, collectedToday: 124000 },
      {
        id: SECOND_SHOP_ID,
        name: 'Kaveri Gold House',
        code: 'KAVR24',
        collectedToday: 3000,
      },
    ].map(shop => ({
      ...shop,
      role: 'owner',
      logoUrl: null,
      archivedAt: null,
    })),
  },
  'GET /gold-rates': {
    items: [
      SHOP.goldRate,
      { date: '2027-01-06', rate22k: 11960, rate24k: 13047 },
      { date: '2027-01-05', rate22k: 11985, rate24k: 13075 },
    ],
    nextCursor: null,
  },
  'PUT /gold-rate': {
    ...SHOP.goldRate,
    shopId: SHOP.id,
    setBy: OWNER.id,
    setAt: '2027-01-08T04:00:00.000Z',
  },
  'GET /staff': {
    items: [
      {
        ...createStaffRole(0, 'owner', 'active'),
        userId: OWNER.id,
        name: OWNER.name,
        phone: OWNER.phone,
      },
      { ...MANAGER_ROLE, name: 'Divya', phone: '+919000000002' },
      {
        ...createStaffRole(2, 'collector', 'active'),
        name: 'Selvam',
        phone: '+919000000003',
      },
      { ...INVITED_ROLE, name: null, phone: '+919000000005' },
    ],
    nextCursor: null,
  },
  'POST /staff': INVITED_ROLE,
  'PATCH /staff/:id': { ...MANAGER_ROLE, role: 'collector' },
  'POST /staff/:id/accept': { ...INVITED_ROLE, status: 'active' },
  'POST /staff/:id/decline': { ...INVITED_ROLE, status: 'revoked' },
  'POST /staff/:id/revoke': { ...MANAGER_ROLE, status: 'revoked' },
  'POST /staff/:id/transfer-ownership': { ...MANAGER_ROLE, role: 'owner' },
};
