import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createTestScheme,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  fetchMembership,
  GOLD_SCHEME,
  setClock,
  setTestGoldRate,
} from '../../dev/testing/fixtures.js';
import { listViolations } from '../../dev/testing/listViolations.js';
import { buildCsv, uploadRegister } from '../../dev/testing/registers.js';
import {
  requestBatchVerification,
  requestPayment,
  requestReversal,
} from './payments/paymentRequests.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

test('an imported passbook settles correctly after a missed month, a catch-up, a reversal and a rate change', async () => {
  const shop = await createTestShop(server);
  const fetchForShop = path =>
    fetchBody(shop.owner.get(path, { shopId: shop.id }));
  const startDay = async (date, rate22k) => {
    await setClock(server, `${date}T11:00:00+05:30`);
    await setTestGoldRate(shop, rate22k);
  };

  // Import: 3 of 11 instalments are paid.
  await createTestScheme(shop, { ...GOLD_SCHEME, bonusPercent: 50 });
  await fetchBody(
    uploadRegister(
      shop,
      buildCsv([
        '42,Lakshmi R,9000000201,Gold Weight 11,2026-10-10,3,15000,1.271,',
      ]),
    ),
  );
  const [membership] = (await fetchForShop('/memberships')).items;
  const payInstalment = (amount, paymentDate) =>
    createVerifiedPayment(shop, membership, { amount, paymentDate });
  expect(membership.nextDueDate).toBe('2027-01-10');

  // January is paid on time: 0.417 g.
  await startDay('2027-01-10', 12000);
  await payInstalment(5000);

  // February is missed.
  await startDay('2027-03-10', 12500);
  expect((await fetchForShop('/dashboard')).overdueCount).toBe(1);

  // The catch-up covers February and March at the March rate: 0.400 g each.
  const { items } = await fetchBody(
    requestPayment(shop.collector, membership, {
      amount: 5000,
      instalmentCount: 2,
    }),
  );
  await fetchBody(requestBatchVerification(shop, items));
  const totalsAfterMarch = {
    paidTotal: 30000,
    gramsAccrued: 2.488,
    nextDueDate: '2027-04-10',
  };
  expect(await fetchMembership(shop, membership)).toMatchObject(
    totalsAfterMarch,
  );

  // April is entered as ₹40,000 instead of ₹4,000, and reversed two days later.
  await startDay('2027-04-10', 12800);
  const wrongPayment = await payInstalment(40000);
  await startDay('2027-04-12', 13500);
  await fetchBody(requestReversal(shop.manager, wrongPayment));
  expect(await fetchMembership(shop, membership)).toMatchObject(
    totalsAfterMarch,
  );

  // The backdated entry gets the rate of 10 April: 0.3125 g, rounded up.
  expect((await payInstalment(4000, '2027-04-10')).grams).toBe(0.313);

  // A corrected March rate does not reprice the catch-up.
  await setTestGoldRate(shop, 12400, '2027-03-10');
  expect((await fetchMembership(shop, membership)).gramsAccrued).toBe(2.801);

  // 0.385, 0.379, 0.368 and 0.357 g. The final instalment is late, which delays maturity.
  for (const [date, rate22k] of [
    ['2027-05-10', 13000],
    ['2027-06-10', 13200],
    ['2027-07-10', 13600],
    ['2027-08-25', 14000],
  ]) {
    await startDay(date, rate22k);
    await payInstalment(5000);
  }
  expect(await fetchMembership(shop, membership)).toMatchObject({
    status: 'completed',
    maturityDate: '2027-09-25',
  });

  // Redemption. The bonus is 50% of the smallest instalment, ₹4,000.
  await startDay('2027-09-25', 14200);
  expect((await fetchForShop('/reports/liability')).gramsOwed).toBe(4.29);
  await fetchBody(
    shop.manager.post(`/memberships/${membership.id}/close`, {
      settlementType: 'redemption',
      expectedPaidTotal: 54000,
      invoiceNumber: 'S-1042',
    }),
  );

  const customer = await createTestUser(server, { phone: '9000000201' });
  const { settlement, payments } = await fetchBody(
    customer.get(`/memberships/${membership.id}`),
  );
  expect(settlement).toMatchObject({
    settlementType: 'redemption',
    paidTotal: 54000,
    gramsAccrued: 4.29,
    rate22k: 14200,
    bonusAmount: 2000,
    invoiceNumber: 'S-1042',
  });
  expect(payments[0].bill).toMatchObject({
    number: `${shop.code}-2027-0009`,
    instalmentNumber: 11,
  });
  expect((await fetchForShop('/reports/liability')).gramsOwed).toBe(0);
  expect(await listViolations(server)).toEqual([]);
});
