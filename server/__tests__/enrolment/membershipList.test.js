import {
  addTestCustomer,
  createJoinRequest,
} from '../../../dev/testing/enrolmentFixtures.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  FIXED_SCHEME,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { fetchAllItems } from '../support/fetchAllItems.js';
import { setUpTestServer, TEST_NOW } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const fetchMemberships = async filter => {
  await setClock(server, TEST_NOW);
  return fetchAllItems(shop.collector, '/memberships', {
    shopId: shop.id,
    ...filter,
  });
};

const fetchField = async (field, filter) =>
  (await fetchMemberships(filter)).map(membership => membership[field]);

const enrolOnDate = async (startDate, options) => {
  await setClock(server, `${startDate}T11:00:00+05:30`);
  return createTestMembership(server, shop, {
    customer: await addTestCustomer(shop),
    ...options,
  });
};

beforeEach(async () => {
  shop = await createTestShop(server);
});

describe('with unpaid memberships', () => {
  beforeEach(async () => {
    for (const startDate of [
      '2027-01-07',
      '2027-01-08',
      '2026-11-20',
      '2027-01-07',
    ]) {
      await enrolOnDate(startDate);
    }
  });

  test('the unfiltered list has the newest first', async () => {
    expect(await fetchField('passbookNumber')).toEqual(['4', '3', '2', '1']);
  });

  test('dueToday has only those due today', async () => {
    expect(await fetchField('nextDueDate', { dueStatus: 'dueToday' })).toEqual([
      '2027-01-08',
    ]);
  });

  test('overdue has the longest overdue first', async () => {
    expect(
      await fetchField('passbookNumber', { dueStatus: 'overdue' }),
    ).toEqual(['3', '1', '4']);
  });

  test('a search stays within dueStatus', async () => {
    expect(
      await fetchField('passbookNumber', {
        dueStatus: 'dueToday',
        search: 'meena',
      }),
    ).toEqual(['2']);
  });

  test('status selects join requests', async () => {
    await createJoinRequest(server, shop);

    expect(await fetchField('passbookNumber', { status: 'pending' })).toEqual([
      '5',
    ]);
  });

  test("customerId selects that customer's memberships in the shop", async () => {
    const { customer } = await createTestMembership(server, shop);
    await createTestMembership(server, await createTestShop(server), {
      customer,
    });

    expect(
      await fetchField('passbookNumber', { customerId: customer.id }),
    ).toEqual(['5']);
  });
});

test('a pending payment removes a membership from dueToday', async () => {
  await createPendingPayment(shop, await enrolOnDate('2027-01-08'));

  expect(await fetchMemberships({ dueStatus: 'dueToday' })).toEqual([]);
});

describe('matured', () => {
  const terms = { ...FIXED_SCHEME, months: 1 };

  test('has completed memberships from their maturityDate', async () => {
    for (const startDate of ['2026-12-09', '2026-12-08', '2026-12-07']) {
      await createVerifiedPayment(
        shop,
        await enrolOnDate(startDate, { terms }),
      );
    }

    expect(await fetchField('maturityDate', { dueStatus: 'matured' })).toEqual([
      '2027-01-07',
      '2027-01-08',
    ]);
  });

  test('omits an unpaid membership past its maturityDate', async () => {
    await enrolOnDate('2026-11-01', { terms });

    expect(await fetchMemberships({ dueStatus: 'matured' })).toEqual([]);
  });
});

test("an item has the customer's phone and locale", async () => {
  const customer = await createTestUser(server, {
    phone: '+919876501234',
    locale: 'ta',
  });
  await createTestMembership(server, shop, { customer });

  expect(await fetchMemberships()).toMatchObject([
    { customerPhone: '+919876501234', customerLocale: 'ta' },
  ]);
});

test("a customer who never signed in gets the caller's locale", async () => {
  await enrolOnDate('2027-01-08');
  await shop.collector.patch('/me', { locale: 'ta' });

  expect(await fetchField('customerLocale')).toEqual(['ta']);
});

test("a search pages through one customer's memberships, which share a term", async () => {
  const customer = await addTestCustomer(shop);
  for (let count = 0; count < 5; count++) {
    await createTestMembership(server, shop, { customer });
  }

  const passbookNumbers = await fetchField('passbookNumber', {
    search: customer.phone,
  });

  expect(passbookNumbers.sort()).toEqual(['1', '2', '3', '4', '5']);
});
