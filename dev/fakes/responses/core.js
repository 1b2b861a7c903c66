import {
  MEMBERSHIP,
  MEMBERSHIP_DETAIL,
  SCHEME,
  SHOP,
  USER,
} from './entities.js';

export default {
  'POST /auth/otp/send': { resendAfterSeconds: 30 },
  'POST /auth/otp/verify': { token: 'fake-token', isNew: false, user: USER },
  'POST /auth/sign-out': null,
  'POST /auth/sign-out-others': null,
  'GET /me': USER,
  'PATCH /me': USER,
  'GET /home': {
    shops: [
      {
        ...SHOP,
        memberships: [{ ...MEMBERSHIP, createdAt: '2026-09-04T05:30:00.000Z' }],
      },
    ],
  },
  'GET /shops/:id': { ...SHOP, schemes: [SCHEME] },
  'GET /memberships/:id': MEMBERSHIP_DETAIL,
};
