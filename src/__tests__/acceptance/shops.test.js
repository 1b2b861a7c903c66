import { screen } from '@testing-library/react-native';
import { fetchBody } from '../../../dev/testing/apiClient';
import { createTestShop, createTestUser } from '../../../dev/testing/fixtures';
import {
  launchAppAs,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressTab,
  pullToRefresh,
} from '../support/interactions';

const server = setUpAcceptanceServer();

test('check 3: a new shop gets a code and a dashboard with ₹0 collected', async () => {
  await launchAppAs(server, await createTestUser(server));

  await pressButton('I own a shop');
  await fillField('Shop name', 'Test Jewels');
  await pressButton('Create shop');

  expect(
    await screen.findByText(/^Shop created\. Its code is [A-Z2-9]{6}$/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Collected today')).toBeOnTheScreen();
  expect(screen.getByText('₹0')).toBeOnTheScreen();
});

test("check 4: a customer who adds the shop by code sees the owner's rate of 6,800", async () => {
  const shop = await createTestShop(server);
  await launchAppAs(server, shop.owner, shop);
  await pressButton('Set gold rate');
  await fillField('22K rate per gram', '6,800');
  await pressButton('Save rate');
  await screen.findByText('Gold rate saved for 8 Jan');

  await launchAppAs(server, await createTestUser(server));
  await pressButton('Add shop');
  await fillField('Shop code', shop.code);
  await pressButton('Add this shop');

  await screen.findByRole('tab', { name: 'Schemes' });
  expect(screen.getByText('₹6,800 / g')).toBeOnTheScreen();
});

test('check 12: a revoked collector\'s next dashboard refresh shows "No access"', async () => {
  const shop = await createTestShop(server);
  await launchAppAs(server, shop.collector, shop);
  await screen.findByText('Collected today');
  await fetchBody(
    shop.owner.post(`/staff/${shop.collector.staffRoleId}/revoke`),
  );

  await pullToRefresh();

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

test("check 12: revoking on the owner's Staff screen ends the collector's role", async () => {
  const shop = await createTestShop(server);
  await launchAppAs(server, shop.owner, shop);
  await pressTab('Shop');
  await pressButton('Staff');

  await pressButton('Selvam');
  await pressButton('Revoke access');
  await pressDialogButton('Revoke');

  await screen.findByText('Selvam no longer has access');
  expect((await fetchBody(shop.collector.get('/me'))).staffRoles).toEqual([]);
});
