import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  FLEXIBLE_SCHEME,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let membership;

const fetchReport = date =>
  fetchBody(shop.collector.get('/reports', { shopId: shop.id, date }));

const createVerifiedUpiPayment = async ({ id, customer }, reference) => {
  const payment = await fetchBody(
    customer.post('/payments/upi', {
      membershipId: id,
      amount: 1000,
      reference,
    }),
  );
  await fetchBody(shop.owner.post(`/payments/${payment.id}/verify`));
};

beforeEach(async () => {
  shop = await createTestShop(server, {
    upiId: 'test.shop@example',
    onlinePayEnabled: true,
  });
  membership = await createTestMembership(server, shop, {
    terms: FLEXIBLE_SCHEME,
  });
});

test('a day with no payments has zero totals and no rows', async () => {
  expect(await fetchReport()).toMatchObject({
    date: '2027-01-08',
    collectedTotal: 0,
    pendingTotal: 0,
    reversedTotal: 0,
    totalsByMode: [],
    totalsByScheme: [],
    totalsByCollector: [],
  });
});

test('a pending payment is not a collection', async () => {
  await createPendingPayment(shop, membership);

  expect(await fetchReport()).toMatchObject({
    collectedTotal: 0,
    pendingTotal: 1000,
    totalsByMode: [],
  });
});

test('a reversed payment is not a collection', async () => {
  const payment = await createVerifiedPayment(shop, membership);

  await fetchBody(
    shop.owner.post(`/payments/${payment.id}/reverse`, { reason: 'Mistyped' }),
  );

  expect(await fetchReport()).toMatchObject({
    collectedTotal: 0,
    reversedTotal: 1000,
  });
});

test("another shop's payment is not counted", async () => {
  const otherShop = await createTestShop(server);

  await createVerifiedPayment(
    otherShop,
    await createTestMembership(server, otherShop),
  );

  expect((await fetchReport()).collectedTotal).toBe(0);
});

test('totals by mode are exact, the largest first', async () => {
  await createVerifiedPayment(shop, membership, { mode: 'cardManual' });
  await createVerifiedPayment(shop, membership, { amount: 500.1 });
  await createVerifiedPayment(shop, membership, { amount: 600.2 });

  expect((await fetchReport()).totalsByMode).toEqual([
    { mode: 'cash', total: 1100.3, paymentCount: 2 },
    { mode: 'cardManual', total: 1000, paymentCount: 1 },
  ]);
});

test('each scheme has a total', async () => {
  await createVerifiedPayment(shop, membership, { amount: 2500 });
  await createVerifiedPayment(shop, await createTestMembership(server, shop));

  expect((await fetchReport()).totalsByScheme).toMatchObject([
    { schemeName: 'Flexi 11', total: 2500 },
    { schemeName: 'Monthly 11', total: 1000 },
  ]);
});

test('payments that customers made form one collector row', async () => {
  await createVerifiedPayment(shop, membership);
  await createVerifiedUpiPayment(membership, '100000000001');
  await createVerifiedUpiPayment(
    await createTestMembership(server, shop),
    '100000000002',
  );

  expect((await fetchReport()).totalsByCollector).toMatchObject([
    { recordedBy: null, recordedByName: null, total: 2000 },
    { recordedBy: shop.collector.id, recordedByName: 'Selvam', total: 1000 },
  ]);
});

test('dailyTotals has the 7 days up to the date, by paymentDate', async () => {
  await setClock(server, '2027-01-10T11:00:00+05:30');
  await createVerifiedPayment(shop, membership, { paymentDate: '2027-01-08' });
  await createVerifiedPayment(shop, membership, { amount: 700 });

  expect((await fetchReport('2027-01-10')).dailyTotals).toEqual([
    { date: '2027-01-04', total: 0 },
    { date: '2027-01-05', total: 0 },
    { date: '2027-01-06', total: 0 },
    { date: '2027-01-07', total: 0 },
    { date: '2027-01-08', total: 1000 },
    { date: '2027-01-09', total: 0 },
    { date: '2027-01-10', total: 700 },
  ]);
});

test.each([
  ['2027-03-09T18:28:00Z', '2027-03-09'],
  ['2027-03-09T18:30:00Z', '2027-03-10'],
  ['2027-03-09T19:00:00Z', '2027-03-10'],
])('a payment at %s is in the report for %s', async (now, date) => {
  await setClock(server, now);

  await createVerifiedPayment(shop, membership);

  expect((await fetchReport(date)).collectedTotal).toBe(1000);
});
