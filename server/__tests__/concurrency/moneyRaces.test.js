import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import { addTestCustomer } from '../../../dev/testing/enrolmentFixtures.js';
import {
  createPendingPayment,
  createVerifiedPayment,
  fetchMembership,
  FIXED_SCHEME,
} from '../../../dev/testing/fixtures.js';
import { listViolations } from '../../../dev/testing/listViolations.js';
import {
  createPayableMembership,
  sendGatewayEvent,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { buildCsv, uploadRegister } from '../../../dev/testing/registers.js';
import {
  fetchPayment,
  requestPayment,
  requestReversal,
  requestVerification,
} from '../payments/paymentRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { runInterleaved } from './runInterleaved.js';

const server = setUpTestServer();
let membership;
let shop;

/** Pauses firstTask before its audit row, and returns the result of secondTask. */
const runOverlapping = async (firstTask, secondTask) => {
  const [, result] = await runInterleaved(server, 'audit_events', [
    firstTask,
    secondTask,
  ]);
  return result;
};

const requestClosing = expectedPaidTotal =>
  shop.owner.post(`/memberships/${membership.id}/close`, {
    settlementType: 'refund',
    expectedPaidTotal,
  });

beforeEach(async () => {
  membership = await createPayableMembership(server, {
    terms: { ...FIXED_SCHEME, months: 2 },
  });
  shop = membership.shop;
});

test('a closing during a verification sees the new total', async () => {
  const payment = await createPendingPayment(shop, membership);

  const response = await runOverlapping(
    () => requestVerification(shop.manager, payment),
    () => requestClosing(0),
  );

  expect(getOutcome(response)).toBe('409 PAID_TOTAL_CHANGED');
});

test('a reversal during a closing fails', async () => {
  const payment = await createVerifiedPayment(shop, membership);

  const response = await runOverlapping(requestClosing, () =>
    requestReversal(shop.manager, payment),
  );

  expect(getOutcome(response)).toBe('409 MEMBERSHIP_CLOSED');
});

test('a cash entry during a closing fails', async () => {
  const response = await runOverlapping(requestClosing, () =>
    requestPayment(shop.collector, membership),
  );

  expect(getOutcome(response)).toBe('409 MEMBERSHIP_NOT_ACTIVE');
});

test('a gateway success during a closing requires a refund', async () => {
  const payment = await startCheckout(membership);

  await runOverlapping(requestClosing, () =>
    sendGatewayEvent(server, payment, 'succeeded'),
  );

  expect((await fetchPayment(shop.owner, payment)).refundRequired).toBe(true);
});

test('a manager cannot verify during a transfer to that manager', async () => {
  const payment = await createPendingPayment(shop, membership);
  await addTestCustomer(shop, { phone: shop.manager.phone });

  const response = await runOverlapping(
    () =>
      shop.owner.post(`/memberships/${membership.id}/transfer`, {
        customerId: shop.manager.id,
        reason: 'New number',
      }),
    () => requestVerification(shop.manager, payment),
  );

  expect(getOutcome(response)).toBe('403 PERMISSION_DENIED');
});

test('an opening balance corrected during a verification keeps both amounts', async () => {
  const payment = await createPendingPayment(shop, membership);

  await runOverlapping(
    () => requestVerification(shop.manager, payment),
    () =>
      shop.owner.put(`/memberships/${membership.id}/opening-balance`, {
        openingInstalments: 1,
        openingPaidTotal: 1000,
        openingGrams: 0,
        reason: 'Register typo',
      }),
  );

  expect(await fetchMembership(shop, membership)).toMatchObject({
    paidTotal: 2000,
    status: 'completed',
  });
});

test('an enrolment during an import gets the next passbook number', async () => {
  const { schemeId, customerId } = membership;
  const csv = buildCsv(['2,Uma,9000000201,Monthly 11,2026-12-04,1,1000,,']);

  const { passbookNumber } = await runOverlapping(
    () => uploadRegister(shop, csv),
    () => fetchBody(shop.owner.post('/memberships', { schemeId, customerId })),
  );

  expect(passbookNumber).toBe('3');
});

test("a manager's deletion request during an ownership transfer fails", async () => {
  const response = await runOverlapping(
    () =>
      shop.owner.post(`/staff/${shop.manager.staffRoleId}/transfer-ownership`),
    () => shop.manager.post('/me/deletion', { confirmation: 'DELETE' }),
  );

  expect(getOutcome(response)).toBe('409 SHOP_HAS_OPEN_MEMBERSHIPS');
});

test('the overlapping requests keep the invariants', async () => {
  expect(await listViolations(server)).toEqual([]);
});
