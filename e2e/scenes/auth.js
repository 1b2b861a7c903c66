import { createTestUser } from '../../dev/testing/fixtures.js';

export default [
  { name: 'auth-sign-in' },
  {
    name: 'auth-otp',
    openScreen: ({ navigateTo }) =>
      navigateTo('Otp', { phone: '+919000000004', resendAfterSeconds: 30 }),
  },
  {
    name: 'auth-profile-invalid',
    role: 'customer',
    openScreen: async ({ navigateTo, fillField, pressButton, t }) => {
      await navigateTo('Profile');
      await fillField(t('auth.name'), '');
      await pressButton(t('common.save'));
    },
  },
  {
    name: 'auth-no-access',
    prepareData: async ({ server, shop }) => ({
      user: await createTestUser(server),
      shop,
    }),
  },
];
