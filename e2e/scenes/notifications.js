import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createTestUser,
} from '../../dev/testing/fixtures.js';
import {
  requestDeletion,
  signInAgain,
} from '../../dev/testing/notificationFixtures.js';
import { signInAsNewUser, signInToNewShop } from '../support/sceneData.js';

const openNotificationsTab = ({ pressTab, t }) =>
  pressTab(t('common.tabs.notifications'));

const openDeleteData = ({ navigateTo }) => navigateTo('DeleteData');

const fillBroadcast = async ({ navigateTo, fillField, t }) => {
  await navigateTo('Broadcast');
  await fillField(t('broadcasts.titleLabel'), 'பொங்கல் சிறப்புச் சலுகை');
  await fillField(
    t('broadcasts.bodyLabel'),
    'No making charge on bangles until 17 January.',
  );
};

export default [
  {
    name: 'notifications-list',
    role: 'customer',
    openScreen: openNotificationsTab,
  },
  {
    name: 'notifications-empty',
    prepareData: signInAsNewUser,
    openScreen: openNotificationsTab,
  },
  {
    name: 'notifications-staff',
    prepareData: async ({ server }) => {
      const shop = await createTestShop(server);
      const { customer, schemeId } = await createTestMembership(server, shop);
      await fetchBody(customer.post('/memberships', { schemeId }));
      await requestDeletion(customer);
      return { user: shop.owner, shop };
    },
    openScreen: ({ navigateTo }) => navigateTo('Notifications'),
  },
  { name: 'broadcast-form', role: 'owner', openScreen: fillBroadcast },
  {
    name: 'broadcast-confirm',
    role: 'owner',
    openScreen: async actions => {
      await fillBroadcast(actions);
      await actions.pressButton(actions.t('broadcasts.send'));
      await actions.waitForText(actions.t('broadcasts.confirmMessage'));
    },
  },
  {
    name: 'broadcast-empty',
    prepareData: signInToNewShop,
    openScreen: ({ navigateTo }) => navigateTo('Broadcast'),
  },
  { name: 'deletion-customer', role: 'customer', openScreen: openDeleteData },
  {
    name: 'deletion-owner',
    prepareData: signInToNewShop,
    openScreen: openDeleteData,
  },
  { name: 'deletion-blocked', role: 'owner', openScreen: openDeleteData },
  {
    name: 'deletion-confirm-invalid',
    role: 'customer',
    openScreen: async ({ navigateTo, pressButton, t }) => {
      await navigateTo('DeleteData');
      await pressButton(t('deletion.title'));
      await pressButton(t('common.delete'));
    },
  },
  {
    name: 'deletion-pending',
    prepareData: async ({ server }) => {
      const user = await createTestUser(server);
      await requestDeletion(user);
      return { user: await signInAgain(server, user) };
    },
  },
];
