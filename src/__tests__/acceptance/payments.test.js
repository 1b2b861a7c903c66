import { cleanupAsync, screen } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import { failWithNetworkError } from '../../../dev/fakes/fakeApi';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  fetchMembership,
} from '../../../dev/testing/fixtures';
import {
  launchAppAs,
  restartApp,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import { pressButton, pressRadio, pressTab } from '../support/interactions';
import { launchApp, navigateTo } from '../support/renderApp';

const SAVED_MESSAGE = '₹1,000 recorded and waiting to be verified';

const server = setUpAcceptanceServer();
let shop;
let membership;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop);
});

test("check 6: a collector's cash entry is in their queue, with no Verify button", async () => {
  await launchAppAs(server, shop.collector, shop);
  await pressButton('Record payment');
  await pressButton(/Meena/);

  await pressButton('Record ₹1,000');
  await screen.findByText(SAVED_MESSAGE);
  await pressTab('Verify');

  expect(await screen.findByText(/^No\. \d+ · Cash/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /verify/i })).toBeNull();
});

describe('check 7: after a manager verifies the payment', () => {
  beforeEach(async () => {
    await createPendingPayment(shop, membership);
    await launchAppAs(server, shop.manager, shop);
    await pressTab('Verify');
    await pressRadio('Selvam 1');
    await pressButton('Verify ₹1,000 (1)');
    await screen.findByText('Nothing to verify');
    await launchAppAs(server, membership.customer);
  });

  test("the customer's progress shows 1/11", async () => {
    expect(await screen.findByText('1/11')).toBeOnTheScreen();
  });

  test('the customer has a bill', async () => {
    await pressButton(/Monthly 11/);
    await pressButton('Bills');

    expect(await screen.findByText(`${shop.code}-2027-0001`)).toBeOnTheScreen();
  });

  test('the customer has a notification', async () => {
    await pressTab(/Notifications/);

    expect(await screen.findByText('Payment verified')).toBeOnTheScreen();
  });
});

describe('after a lost response and a restart', () => {
  const submitPayment = async () => {
    await navigateTo('RecordPayment', { membershipId: membership.id });
    await pressButton('Record ₹1,000');
  };

  const dropPaymentResponse = async config => {
    const response = await getAdapter('fetch')(config);
    return config.url === '/payments/batch' ? failWithNetworkError() : response;
  };

  const countPayments = async () =>
    (await fetchMembership(shop, membership)).payments.length;

  beforeEach(async () => {
    await launchAppAs(server, shop.collector, shop);
    await cleanupAsync();
    await launchApp({ baseURL: server.baseUrl, adapter: dropPaymentResponse });
    await submitPayment();
    await screen.findByText(/The payment may have been saved/);
    await restartApp(server);
    await submitPayment();
    await screen.findByText(/Your earlier try/);
  });

  test('entering the payment again does not record it twice', async () => {
    expect(await countPayments()).toBe(1);
  });

  test('a further submit records a new instalment', async () => {
    await pressButton('Record ₹1,000');
    await screen.findByText(SAVED_MESSAGE);

    expect(await countPayments()).toBe(2);
  });
});
