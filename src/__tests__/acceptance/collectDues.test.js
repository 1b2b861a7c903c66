import { screen } from '@testing-library/react-native';
import {
  createTestMembership,
  createTestShop,
  fetchMembership,
} from '../../../dev/testing/fixtures';
import {
  launchAppAs,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import { pressButton } from '../support/interactions';

const server = setUpAcceptanceServer();

test('a due cash instalment is recorded in three taps from the dashboard', async () => {
  const shop = await createTestShop(server);
  const membership = await createTestMembership(server, shop);
  await launchAppAs(server, shop.collector, shop);

  await pressButton(/Due today/);
  await pressButton('Collect');
  await pressButton('Record ₹1,000');

  await screen.findByText('Nothing is due today');
  expect((await fetchMembership(shop, membership)).payments).toMatchObject([
    { amount: 1000, mode: 'cash', status: 'pending' },
  ]);
});
