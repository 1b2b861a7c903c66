import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestScheme,
  createTestShop,
  createVerifiedPayment,
  FIXED_SCHEME,
  GOLD_SCHEME,
  setClock,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const fetchLiability = () =>
  fetchBody(shop.owner.get('/reports/liability', { shopId: shop.id }));

const createPaidMembership = async (terms, amount = 1000) => {
  const membership = await createTestMembership(server, shop, { terms });
  await createVerifiedPayment(shop, membership, { amount });
  return membership;
};

beforeEach(async () => {
  shop = await createTestShop(server);
  await setTestGoldRate(shop, 4000);
});

test('a gold weight membership is owed in grams and not in rupees', async () => {
  await createPaidMembership(GOLD_SCHEME, 5000);

  expect(await fetchLiability()).toMatchObject({
    rupeesOwed: 0,
    gramsOwed: 1.25,
    goldPaidTotal: 5000,
  });
});

test('grams are valued at the latest rate', async () => {
  await createPaidMembership(GOLD_SCHEME, 5000);
  await setClock(server, '2027-01-09T11:00:00+05:30');

  await setTestGoldRate(shop, 4400);

  expect((await fetchLiability()).goldValue).toBe(5500);
});

test('a scheme has one total over memberships that mature in different months', async () => {
  const { schemeId } = await createPaidMembership(FIXED_SCHEME);
  await createPaidMembership(GOLD_SCHEME, 5000);
  await setClock(server, '2027-02-08T11:00:00+05:30');
  await createVerifiedPayment(
    shop,
    await createTestMembership(server, shop, { schemeId }),
  );

  expect((await fetchLiability()).totalsByScheme).toMatchObject([
    { schemeName: 'Monthly 11', membershipCount: 2, rupeesOwed: 2000 },
    { schemeName: 'Gold Weight 11', membershipCount: 1, gramsOwed: 1.25 },
  ]);
});

test('an imported opening balance is owed, though never collected', async () => {
  await createTestScheme(shop);
  const csv = `name,mobile,scheme,start date,instalments paid
Uma,9000200001,Monthly 11,2027-01-08,3`;

  await fetchBody(
    shop.owner
      .post('/imports')
      .field({ shopId: shop.id, dryRun: false })
      .attach('file', Buffer.from(csv), 'register.csv'),
  );

  const report = await fetchBody(
    shop.owner.get('/reports', { shopId: shop.id }),
  );
  expect(report.collectedTotal).toBe(0);
  expect((await fetchLiability()).rupeesOwed).toBe(3000);
});

test('a pending payment is not owed', async () => {
  await createPendingPayment(shop, await createTestMembership(server, shop));

  expect((await fetchLiability()).rupeesOwed).toBe(0);
});

test('a closed membership is not owed', async () => {
  const { id } = await createPaidMembership(FIXED_SCHEME);

  await fetchBody(
    shop.owner.post(`/memberships/${id}/close`, { settlementType: 'refund' }),
  );

  expect(await fetchLiability()).toMatchObject({
    membershipCount: 0,
    rupeesOwed: 0,
  });
});

test('maturities cover the current month and the next three', async () => {
  for (const months of [1, 3, 3, 4]) {
    await createPaidMembership({ ...FIXED_SCHEME, months });
  }

  expect((await fetchLiability()).maturities).toMatchObject([
    { month: '2027-01-01', rupeesOwed: 0 },
    { month: '2027-02-01', rupeesOwed: 1000 },
    { month: '2027-03-01', rupeesOwed: 0 },
    { month: '2027-04-01', rupeesOwed: 2000 },
  ]);
});

test.each([
  ['2027-02-07', { matured: 0, currentMonth: 1000 }],
  ['2027-02-08', { matured: 1000, currentMonth: 0 }],
])('on %s a maturity of 8 February counts as %j', async (today, expected) => {
  await createPaidMembership({ ...FIXED_SCHEME, months: 1 });
  await setClock(server, `${today}T00:30:00+05:30`);

  const { matured, maturities } = await fetchLiability();

  expect({
    matured: matured.rupeesOwed,
    currentMonth: maturities[0].rupeesOwed,
  }).toEqual(expected);
});
