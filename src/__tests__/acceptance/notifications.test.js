import { screen } from '@testing-library/react-native';
import { fetchBody } from '../../../dev/testing/apiClient';
import {
  createTestMembership,
  createTestShop,
} from '../../../dev/testing/fixtures';
import {
  launchAppAs,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressTab,
} from '../support/interactions';

const server = setUpAcceptanceServer();
let shop;
let membership;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop);
});

test("a manager's broadcast appears in the customer's notifications", async () => {
  await launchAppAs(server, shop.manager, shop);
  await pressTab('Shop');
  await pressButton('Broadcast');
  await fillField('Title', 'Pongal offer');
  await fillField('Message', 'No making charge this week');
  await pressButton('Send message');
  await pressDialogButton('Send');
  await screen.findByText('Sent to 1 customer');

  await launchAppAs(server, membership.customer);
  await pressTab(/Notifications/);

  expect(
    await screen.findByText('No making charge this week'),
  ).toBeOnTheScreen();
});

test('an owner in the customer role taps a join request and can approve it', async () => {
  const { customer, schemeId } = membership;
  await fetchBody(customer.post('/memberships', { schemeId }));
  await launchAppAs(server, shop.owner);
  await pressTab(/Notifications/);

  await pressButton(/New request to join/);

  expect(
    await screen.findByRole('button', { name: 'Approve' }),
  ).toBeOnTheScreen();
});
