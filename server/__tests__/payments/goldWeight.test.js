import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  fetchMembership,
  GOLD_SCHEME,
  setClock,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  requestBatchVerification,
  requestReversal,
  requestVerification,
} from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

const verifyPayment = payment =>
  fetchBody(requestVerification(shop.owner, payment));

const startNextDay = async rate22k => {
  await setClock(server, '2027-01-09T11:00:00+05:30');
  await setTestGoldRate(shop, rate22k);
};

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop, { terms: GOLD_SCHEME });
});

test.each([
  [5000, 4000, 1.25],
  [1050, 12000, 0.088],
])('₹%d at ₹%d/g buys %d g', async (amount, rate22k, expectedGrams) => {
  await setTestGoldRate(shop, rate22k);

  const { grams } = await createVerifiedPayment(shop, membership, { amount });

  expect(grams).toBe(expectedGrams);
});

test('grams are rounded per payment before they are added', async () => {
  await setTestGoldRate(shop, 12000);

  await createVerifiedPayment(shop, membership, { amount: 1050 });
  await createVerifiedPayment(shop, membership, { amount: 1050 });

  expect((await fetchMembership(shop, membership)).gramsAccrued).toBe(0.176);
});

test('a rate edit after recording does not change the payment', async () => {
  await setTestGoldRate(shop, 10000);
  const payment = await createPendingPayment(shop, membership);
  await setTestGoldRate(shop, 12500);

  expect(await verifyPayment(payment)).toMatchObject({
    rateAtPayment: 10000,
    grams: 0.1,
  });
});

test('a backdated payment takes the rate of its paymentDate', async () => {
  await setTestGoldRate(shop, 10000);
  await startNextDay(12500);

  const payment = await createPendingPayment(shop, membership, {
    paymentDate: '2027-01-08',
  });

  expect(payment.rateAtPayment).toBe(10000);
});

test('a reversal subtracts the grams', async () => {
  await setTestGoldRate(shop, 10000);
  await createVerifiedPayment(shop, membership, { amount: 2000 });

  await requestReversal(
    shop.owner,
    await createVerifiedPayment(shop, membership),
  );

  expect((await fetchMembership(shop, membership)).gramsAccrued).toBe(0.2);
});

describe('a payment on a date with no rate', () => {
  let payment;

  beforeEach(async () => {
    await setTestGoldRate(shop, 8000, '2027-01-07');
    payment = await createPendingPayment(shop, membership);
    await startNextDay(12500);
  });

  test("is not verified at another day's rate", async () => {
    const { body } = await requestVerification(shop.owner, payment);

    expect(body.error).toMatchObject({
      code: 'GOLD_RATE_REQUIRED',
      details: { date: '2027-01-08' },
    });
  });

  test('takes the rate that is later set for that date', async () => {
    await setTestGoldRate(shop, 10000, '2027-01-08');

    expect(await verifyPayment(payment)).toMatchObject({
      rateAtPayment: 10000,
      grams: 0.1,
    });
  });

  test('fails its batch without using a bill number', async () => {
    const fixedMembership = await createTestMembership(server, shop);
    await requestBatchVerification(shop, [
      await createPendingPayment(shop, fixedMembership),
      payment,
    ]);

    const { bill } = await createVerifiedPayment(shop, fixedMembership);

    expect(bill.number).toBe(`${shop.code}-2027-0001`);
  });
});
