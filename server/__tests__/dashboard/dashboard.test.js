import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  FIXED_SCHEME,
  setClock,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import {
  listIds,
  recordInstalments,
  requestPayment,
  requestReversal,
} from '../payments/paymentRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const fetchDashboard = (user = shop.owner) =>
  fetchBody(user.get('/dashboard', { shopId: shop.id }));

beforeEach(async () => {
  shop = await createTestShop(server);
});

test("a new shop's dashboard is empty", async () => {
  expect(await fetchDashboard()).toEqual({
    collectedToday: 0,
    collectedCount: 0,
    pendingPaymentCount: 0,
    pendingTotal: 0,
    dueTodayCount: 0,
    overdueCount: 0,
    maturedCount: 0,
    joinRequestCount: 0,
    goldRate: null,
    hasSchemes: false,
    hasCustomers: false,
    onlinePayEnabled: false,
    latestPayments: [],
  });
});

test('goldRate is the latest rate', async () => {
  await setTestGoldRate(shop, 6800, '2027-01-06');

  expect((await fetchDashboard()).goldRate).toMatchObject({
    date: '2027-01-06',
    rate22k: 6800,
  });
});

describe('with a membership', () => {
  let membership;

  beforeEach(async () => {
    membership = await createTestMembership(server, shop);
  });

  test('the scheme and customer steps are done', async () => {
    expect(await fetchDashboard()).toMatchObject({
      hasSchemes: true,
      hasCustomers: true,
    });
  });

  test('only verified payments are collected', async () => {
    await createVerifiedPayment(shop, membership);
    await requestReversal(
      shop.owner,
      await createVerifiedPayment(shop, membership),
    );
    await recordInstalments(shop, membership, 2);

    expect(await fetchDashboard()).toMatchObject({
      collectedToday: 1000,
      collectedCount: 1,
      pendingPaymentCount: 2,
      pendingTotal: 2000,
    });
  });

  test("yesterday's payment verified today is not collected today", async () => {
    await setClock(server, '2027-01-09T00:10:00+05:30');

    await createVerifiedPayment(shop, membership, {
      paymentDate: '2027-01-08',
    });

    expect((await fetchDashboard()).collectedToday).toBe(0);
  });

  test("a collector's pending figures match their own queue", async () => {
    await createPendingPayment(shop, membership);
    await fetchBody(requestPayment(shop.manager, membership));

    expect(await fetchDashboard(shop.collector)).toMatchObject({
      pendingPaymentCount: 1,
      latestPayments: [{ recordedByName: 'Selvam' }],
    });
  });

  test('latestPayments has the newest five', async () => {
    const payments = await recordInstalments(shop, membership, 6);

    const { latestPayments } = await fetchDashboard();

    expect(listIds(latestPayments)).toEqual(
      listIds(payments).slice(1).reverse(),
    );
  });

  test('a join request is counted', async () => {
    await fetchBody(
      membership.customer.post('/memberships', {
        schemeId: membership.schemeId,
      }),
    );

    expect((await fetchDashboard()).joinRequestCount).toBe(1);
  });

  test.each([
    ['2027-01-08', { dueTodayCount: 1, overdueCount: 0, maturedCount: 0 }],
    ['2027-02-07', { dueTodayCount: 0, overdueCount: 1, maturedCount: 0 }],
    ['2027-02-08', { dueTodayCount: 0, overdueCount: 1, maturedCount: 1 }],
  ])(
    'on %s, one unpaid and one completed membership give %j',
    async (date, expectedCounts) => {
      const oneMonthMembership = await createTestMembership(server, shop, {
        terms: { ...FIXED_SCHEME, months: 1 },
      });
      await createVerifiedPayment(shop, oneMonthMembership);

      await setClock(server, `${date}T12:00:00+05:30`);

      expect(await fetchDashboard()).toMatchObject(expectedCounts);
    },
  );
});
