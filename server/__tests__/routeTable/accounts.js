import { fetchBody } from '../../../dev/testing/apiClient.js';
import { generatePhone, readOtp } from '../../../dev/testing/fixtures.js';
import { ALL_CALLERS, SIGNED_IN } from '../support/callers.js';

export default [
  { route: 'GET /health', allowed: ALL_CALLERS },
  {
    route: 'POST /auth/otp/send',
    allowed: ALL_CALLERS,
    buildRequest: () => ({ body: { phone: generatePhone() } }),
  },
  {
    route: 'POST /auth/otp/verify',
    allowed: ALL_CALLERS,
    buildRequest: async ({ server, caller }) => {
      const phone = generatePhone();
      await fetchBody(caller.post('/auth/otp/send', { phone }));
      return { body: { phone, code: await readOtp(server, phone) } };
    },
  },
  { route: 'POST /auth/sign-out', allowed: SIGNED_IN },
  { route: 'POST /auth/sign-out-others', allowed: SIGNED_IN },
  { route: 'GET /me', allowed: SIGNED_IN },
  {
    route: 'PATCH /me',
    allowed: SIGNED_IN,
    buildRequest: () => ({
      body: {
        name: 'Uma',
        city: 'Salem',
        locale: 'ta',
        pushToken: 'device-token',
      },
    }),
  },
];
