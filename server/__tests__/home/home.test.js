import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let customer;

const fetchHomeShops = async () =>
  (await fetchBody(customer.get('/home'))).shops;

beforeEach(async () => {
  shop = await createTestShop(server);
  customer = await createTestUser(server);
  await fetchBody(customer.post('/me/shops', { shopId: shop.id }));
});

test('adding a shop twice lists it once', async () => {
  await customer.post('/me/shops', { shopId: shop.id });

  expect(await fetchHomeShops()).toMatchObject([
    { name: 'Test Jewels', memberships: [] },
  ]);
});

test('a shop with no rate today has its previous rate', async () => {
  await setTestGoldRate(shop, 6700, '2027-01-05');
  await setTestGoldRate(shop, 6800, '2027-01-06');

  expect(await fetchHomeShops()).toMatchObject([
    { goldRate: { date: '2027-01-06', rate22k: 6800 } },
  ]);
});

test("a shop lists only the customer's own memberships", async () => {
  await createTestMembership(server, shop);
  await createVerifiedPayment(
    shop,
    await createTestMembership(server, shop, { customer }),
  );

  expect(await fetchHomeShops()).toMatchObject([
    { memberships: [{ paidTotal: 1000, nextDueDate: '2027-02-08' }] },
  ]);
});

test('a shop with an open membership cannot be removed', async () => {
  await createTestMembership(server, shop, { customer });

  expect(getOutcome(await customer.delete(`/me/shops/${shop.id}`))).toBe(
    '409 OPEN_MEMBERSHIPS_EXIST',
  );
});

describe('a removed shop', () => {
  beforeEach(() => fetchBody(customer.delete(`/me/shops/${shop.id}`)));

  test('stays off Home when the shop adds the customer', async () => {
    await fetchBody(
      shop.owner.post('/customers', {
        shopId: shop.id,
        phone: customer.phone,
        name: 'Meena',
      }),
    );

    expect(await fetchHomeShops()).toEqual([]);
  });

  test('returns with an open membership', async () => {
    await createTestMembership(server, shop, { customer });

    expect(await fetchHomeShops()).toHaveLength(1);
  });

  test('returns when the customer adds it again', async () => {
    await customer.post('/me/shops', { shopId: shop.id });

    expect(await fetchHomeShops()).toHaveLength(1);
  });
});
