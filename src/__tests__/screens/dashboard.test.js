import { screen } from '@testing-library/react-native';
import dashboardResponses, {
  DASHBOARD,
} from '../../../dev/fakes/responses/dashboard';
import { PENDING_PAYMENT } from '../../../dev/fakes/responses/entities';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const NEW_SHOP_RESPONSES = {
  'GET /dashboard': {
    ...DASHBOARD,
    goldRate: null,
    hasSchemes: false,
    hasCustomers: false,
    onlinePayEnabled: false,
    latestPayments: [],
  },
};

const openDashboard = async (role, responses = dashboardResponses) => {
  await renderApp({ role, responses });
  await screen.findByText('Collected today');
};

test("the dashboard separates today's collection from the pending total", async () => {
  await openDashboard('owner');

  expect(screen.getByText('₹1,24,000')).toBeOnTheScreen();
  expect(
    screen.getByText('38 payments · ₹9,000 waiting to be verified'),
  ).toBeOnTheScreen();
});

test.each([
  ['Collected today', { name: 'Reports' }],
  ['Notifications', { name: 'Notifications' }],
  ['To verify: 4', { name: 'VerifyTab' }],
  [
    'Due today: 21',
    { name: 'MembershipList', params: { dueStatus: 'dueToday' } },
  ],
  ['Overdue: 47', { name: 'MembershipList', params: { dueStatus: 'overdue' } }],
  [
    'Ready to buy: 12',
    { name: 'MembershipList', params: { dueStatus: 'matured' } },
  ],
  [
    '2 requests to join',
    { name: 'MembershipList', params: { status: 'pending' } },
  ],
  [
    'Meena',
    { name: 'PaymentDetail', params: { paymentId: PENDING_PAYMENT.id } },
  ],
  ['Record payment', { name: 'PickMembership' }],
])('"%s" opens %j', async (label, expectedRoute) => {
  await openDashboard('owner');

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('the shop name opens the role switcher', async () => {
  await openDashboard('owner');

  await pressButton('Test Jewels');

  expect(await screen.findByText('My savings')).toBeOnTheScreen();
});

test.each([
  ["Set today's gold rate", 'GoldRateEditor'],
  ['Create a scheme', 'SchemeEditor'],
  ['Share your shop code', 'ShopCode'],
  ['Turn on online payments', 'ShopSettings'],
])('a new shop\'s step "%s" opens %s', async (label, expectedRouteName) => {
  await openDashboard('owner', NEW_SHOP_RESPONSES);

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a collector sees no first steps', async () => {
  await openDashboard('collector', NEW_SHOP_RESPONSES);

  expect(screen.queryByText('Get your shop ready')).toBeNull();
});

test('a shop with a scheme and no customers offers to add one', async () => {
  await openDashboard('owner', {
    'GET /dashboard': { ...DASHBOARD, hasCustomers: false },
  });

  await pressButton('Add customer');

  expect(getCurrentRoute().name).toBe('AddCustomer');
});

describe("with yesterday's rate", () => {
  const responses = {
    'GET /dashboard': {
      ...DASHBOARD,
      goldRate: { ...DASHBOARD.goldRate, date: '2027-01-07' },
    },
  };

  test("a manager is asked to set today's", async () => {
    await openDashboard('manager', responses);

    expect(
      screen.getByText('Customers still see the rate of 7 Jan'),
    ).toBeOnTheScreen();
  });

  test.each(["Set today's gold rate", '2 requests to join'])(
    'a collector does not see "%s"',
    async text => {
      await openDashboard('collector', responses);

      expect(screen.queryByText(text)).toBeNull();
    },
  );
});
