import { MEMBERSHIP, SCHEME, SHOP, USER } from './entities.js';

const CUSTOMER = {
  id: USER.id,
  shopId: SHOP.id,
  name: 'Meena S',
  address: '4 North Street, Madurai',
  phone: USER.phone,
};

export const CUSTOMER_LIST_ITEM = {
  ...CUSTOMER,
  passbookNumbers: [MEMBERSHIP.passbookNumber],
  nextDueDate: MEMBERSHIP.nextDueDate,
  hasJoinRequest: false,
};

export const CUSTOMER_DETAIL = {
  ...CUSTOMER,
  memberships: [{ ...MEMBERSHIP, createdAt: USER.createdAt }],
};

export const MEMBERSHIP_LIST_ITEM = {
  ...MEMBERSHIP,
  customerPhone: USER.phone,
  customerLocale: 'en',
};

export default {
  'GET /schemes': { items: [SCHEME], nextCursor: null },
  'POST /schemes': SCHEME,
  'PATCH /schemes/:id': SCHEME,
  'GET /customers': { items: [CUSTOMER_LIST_ITEM], nextCursor: null },
  'GET /customers/:id': CUSTOMER_DETAIL,
  'POST /customers': CUSTOMER,
  'PATCH /customers/:id': CUSTOMER,
  'GET /memberships': { items: [MEMBERSHIP_LIST_ITEM], nextCursor: null },
  'POST /memberships': MEMBERSHIP,
  'POST /memberships/:id/approve': MEMBERSHIP,
  'POST /memberships/:id/reject': MEMBERSHIP,
};
