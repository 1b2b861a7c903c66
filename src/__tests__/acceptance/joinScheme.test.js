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
} from '../support/interactions';

const server = setUpAcceptanceServer();

const createFixedScheme = async shop => {
  await launchAppAs(server, shop.owner, shop);
  await pressTab('Shop');
  await pressButton('Schemes');
  await pressButton('New scheme');
  await fillField('Scheme name', 'Monthly 11');
  await fillField('Monthly instalment', '1,000');
  await fillField('Months', '11');
  await pressButton('Save');
  await screen.findByText('₹1,000 × 11 months');
};

const joinScheme = async customer => {
  await launchAppAs(server, customer);
  await pressButton('See schemes');
  await pressButton('Monthly 11');
  await pressButton('Join');
  await pressDialogButton('Send request');
};

const approveRequest = async shop => {
  await launchAppAs(server, shop.owner, shop);
  await pressTab('Customers');
  await pressButton('Meena');
  await pressButton('Monthly 11');
  await pressButton('Approve');
  await pressDialogButton('Approve');
  await screen.findByText('0 of 11 paid');
};

test('check 5: a joined scheme is pending, and active with 0/11 after approval', async () => {
  const shop = await createTestShop(server);
  const customer = await createTestUser(server);
  await fetchBody(customer.post('/me/shops', { shopId: shop.id }));
  await createFixedScheme(shop);

  await joinScheme(customer);
  expect(
    await screen.findByText(/waiting for the shop's approval/),
  ).toBeOnTheScreen();

  await approveRequest(shop);
  await launchAppAs(server, customer);
  expect(await screen.findByText('0/11')).toBeOnTheScreen();
});
