import { fetchBody } from '../../dev/testing/apiClient.js';
import { createTestUser } from '../../dev/testing/fixtures.js';

const findDemoMembership = async ({ shop, customer }) => {
  const { shops } = await fetchBody(customer.get('/home'));
  return {
    membershipId: shops.find(({ id }) => id === shop.id).memberships[0].id,
  };
};

const openMembership = ({ navigateTo, membershipId }) =>
  navigateTo('Membership', { membershipId });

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
  { name: 'home', role: 'customer' },
  {
    name: 'home-empty',
    prepareData: async ({ server }) => ({ user: await createTestUser(server) }),
  },
  {
    name: 'membership',
    role: 'customer',
    prepareData: findDemoMembership,
    openScreen: openMembership,
  },
  {
    name: 'membership-staff-offline',
    role: 'owner',
    prepareData: findDemoMembership,
    openScreen: async actions => {
      await openMembership(actions);
      await actions.page
        .getByText(actions.t('savings.dueDay'), { exact: true })
        .scrollIntoViewIfNeeded();
      await actions.page.context().setOffline(true);
    },
  },
  {
    name: 'settings',
    role: 'customer',
    openScreen: ({ pressTab, t }) => pressTab(t('common.tabs.settings')),
  },
  {
    name: 'settings-shop-menu',
    role: 'owner',
    openScreen: ({ pressTab, t }) => pressTab(t('common.tabs.shop')),
  },
  {
    name: 'settings-role-switcher',
    role: 'owner',
    openScreen: async ({ navigateTo, pressButton, t }) => {
      await navigateTo('Settings');
      await pressButton(t('settings.switchRole'));
    },
  },
];
