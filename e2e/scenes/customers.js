import { fetchBody } from '../../dev/testing/apiClient.js';
import { createJoinRequest } from '../../dev/testing/enrolmentFixtures.js';
import { signInToNewShop } from '../support/sceneData.js';

const createShopWithJoinRequest = async ({ server }) => {
  const login = await signInToNewShop({ server });
  return { ...login, membership: await createJoinRequest(server, login.shop) };
};

const openCustomers = ({ pressTab, t }) => pressTab(t('common.tabs.customers'));

const createCustomerScene = (name, routeName) => ({
  name,
  role: 'owner',
  prepareData: async ({ customer }) => ({
    account: await fetchBody(customer.get('/me')),
  }),
  openScreen: ({ navigateTo, account }) =>
    navigateTo(routeName, { customerId: account.id, holderName: account.name }),
});

const openList =
  filter =>
  ({ navigateTo }) =>
    navigateTo('MembershipList', filter);

const openReviewDialog =
  labelKey =>
  async ({ navigateTo, pressButton, t, membership }) => {
    await navigateTo('Membership', { membershipId: membership.id });
    await pressButton(t(labelKey));
  };

export default [
  { name: 'customers-list', role: 'owner', openScreen: openCustomers },
  {
    name: 'customers-list-empty',
    prepareData: signInToNewShop,
    openScreen: openCustomers,
  },
  {
    name: 'customers-list-no-match',
    role: 'collector',
    openScreen: async actions => {
      await openCustomers(actions);
      await actions.page.getByRole('searchbox').fill('Zubin');
      await actions.waitForText(actions.t('customers.noMatch'));
    },
  },
  {
    name: 'customers-add',
    role: 'owner',
    openScreen: ({ navigateTo }) => navigateTo('AddCustomer'),
  },
  createCustomerScene('customers-detail', 'Customer'),
  createCustomerScene('customers-edit', 'EditCustomer'),
  createCustomerScene('customers-enrol', 'Enrol'),
  {
    name: 'customers-dues-today',
    role: 'collector',
    openScreen: openList({ dueStatus: 'dueToday' }),
  },
  {
    name: 'customers-dues-overdue',
    role: 'collector',
    openScreen: openList({ dueStatus: 'overdue' }),
  },
  {
    name: 'customers-dues-matured',
    role: 'owner',
    openScreen: openList({ dueStatus: 'matured' }),
  },
  {
    name: 'customers-dues-empty',
    prepareData: signInToNewShop,
    openScreen: openList({ dueStatus: 'overdue' }),
  },
  {
    name: 'customers-join-requests',
    prepareData: createShopWithJoinRequest,
    openScreen: openList({ status: 'pending' }),
  },
  {
    name: 'customers-join-approve',
    prepareData: createShopWithJoinRequest,
    openScreen: openReviewDialog('customers.approve'),
  },
  {
    name: 'customers-join-reject',
    prepareData: createShopWithJoinRequest,
    openScreen: openReviewDialog('customers.reject'),
  },
  {
    name: 'customers-pick-membership',
    role: 'collector',
    openScreen: ({ navigateTo }) => navigateTo('PickMembership'),
  },
];
