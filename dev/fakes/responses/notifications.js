import {
  createFakeId,
  MEMBERSHIP,
  PAYMENT,
  SCHEME,
  SHOP,
  USER,
} from './entities.js';

export const NOTIFICATION = {
  id: createFakeId(800),
  userId: USER.id,
  shopId: SHOP.id,
  shopName: SHOP.name,
  type: 'paymentVerified',
  parameters: {
    membershipId: MEMBERSHIP.id,
    schemeName: MEMBERSHIP.schemeName,
    passbookNumber: MEMBERSHIP.passbookNumber,
    paymentId: PAYMENT.id,
    amount: 1000,
  },
  title: 'Payment verified',
  body: '₹1,000 was added to Monthly 11 (No. 1042). Your bill is ready.',
  read: false,
  createdAt: PAYMENT.verifiedAt,
};

export const createNotificationPage = items => ({
  items,
  nextCursor: null,
  unreadCount: items.filter(({ read }) => !read).length,
});

export default {
  'GET /notifications': createNotificationPage([NOTIFICATION]),
  'POST /notifications/read': null,
  'POST /notifications/:id/read': null,
  'GET /broadcasts/audiences': {
    recipientCount: 1250,
    schemes: [{ id: SCHEME.id, name: SCHEME.name, recipientCount: 40 }],
  },
  'POST /broadcasts': { id: createFakeId(810), recipientCount: 1250 },
  'GET /me/deletion': {
    erasureDate: '2027-01-29',
    memberships: [
      {
        id: MEMBERSHIP.id,
        shopName: SHOP.name,
        schemeName: MEMBERSHIP.schemeName,
        passbookNumber: MEMBERSHIP.passbookNumber,
        status: MEMBERSHIP.status,
        type: MEMBERSHIP.type,
        paidTotal: 7000,
        gramsAccrued: 0,
      },
    ],
    ownedShops: [],
  },
  'POST /me/deletion': null,
  'DELETE /me/deletion': USER,
};
