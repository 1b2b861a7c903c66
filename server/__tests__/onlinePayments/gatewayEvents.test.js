import { createEventHeaders } from '../../../dev/fakes/gateway/fakePaymentGateway.js';
import {
  createApiClient,
  fetchBody,
  getOutcome,
} from '../../../dev/testing/apiClient.js';
import { GOLD_SCHEME, setTestGoldRate } from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  fetchOwnPayment,
  sendGatewayEvent,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  fetchProgress,
  listNotifiedUserIds,
  rejectPayment,
} from './support.js';

const CREDITED_ONCE = {
  instalmentsPaid: 1,
  paidTotal: 1000,
  statuses: ['verified'],
};

const server = setUpTestServer();
let membership;
let payment;

const postEvent = (event, headers = createEventHeaders(event)) =>
  createApiClient(server).post('/webhooks/payment-gateway', event).set(headers);

beforeEach(async () => {
  membership = await createPayableMembership(server);
  payment = await startCheckout(membership);
});

test('a success verifies the payment and issues its bill with no staff action', async () => {
  await sendGatewayEvent(server, payment, 'succeeded');

  expect(await fetchOwnPayment(membership, payment)).toMatchObject({
    status: 'verified',
    verifiedBy: null,
    bill: { number: `${membership.shop.code}-2027-0001` },
  });
});

test('a failure fails the payment and leaves the progress unchanged', async () => {
  await sendGatewayEvent(server, payment, 'failed');

  expect(await fetchProgress(membership)).toEqual({
    instalmentsPaid: 0,
    paidTotal: 0,
    statuses: ['failed'],
  });
});

test('a repeated failure notifies the customer once', async () => {
  await sendGatewayEvent(server, payment, 'failed');
  await sendGatewayEvent(server, payment, 'failed');

  expect(await listNotifiedUserIds(server, payment, 'paymentFailed')).toEqual([
    membership.customerId,
  ]);
});

test.each([
  ['succeeded', 'succeeded'],
  ['failed', 'succeeded'],
  ['succeeded', 'failed'],
])(
  'the events %s then %s credit one instalment',
  async (firstStatus, secondStatus) => {
    await sendGatewayEvent(server, payment, firstStatus);
    await sendGatewayEvent(server, payment, secondStatus);

    expect(await fetchProgress(membership)).toEqual(CREDITED_ONCE);
  },
);

test('parallel success events credit one instalment', async () => {
  await Promise.all(
    [1, 2, 3, 4, 5].map(() => sendGatewayEvent(server, payment, 'succeeded')),
  );

  expect(await fetchProgress(membership)).toEqual(CREDITED_ONCE);
});

test('a late success credits a payment that staff rejected', async () => {
  await rejectPayment(membership, payment);

  await sendGatewayEvent(server, payment, 'succeeded');

  expect(await fetchProgress(membership)).toEqual(CREDITED_ONCE);
});

test('a late success does not change a reversed payment', async () => {
  const { owner } = membership.shop;
  await fetchBody(
    owner.post(`/payments/${payment.id}/verify`, { reference: 'BANK-77' }),
  );
  await fetchBody(
    owner.post(`/payments/${payment.id}/reverse`, { reason: 'Wrong passbook' }),
  );

  await sendGatewayEvent(server, payment, 'succeeded');

  expect((await fetchProgress(membership)).statuses).toEqual(['reversed']);
});

test('a gold payment keeps the rate at which its checkout started', async () => {
  const goldMembership = await createPayableMembership(server, {
    terms: GOLD_SCHEME,
  });
  await setTestGoldRate(goldMembership.shop, 4000);
  const goldPayment = await startCheckout(goldMembership, 5000);
  await setTestGoldRate(goldMembership.shop, 4100);

  await sendGatewayEvent(server, goldPayment, 'succeeded');

  expect((await fetchOwnPayment(goldMembership, goldPayment)).grams).toBe(1.25);
});

test.each([
  ['no signature', {}],
  ['the signature of another event', createEventHeaders({ status: 'failed' })],
])('an event with %s is refused and changes nothing', async (_, headers) => {
  const response = await postEvent(
    { orderId: payment.orderId, status: 'succeeded', amount: 1000 },
    headers,
  );

  expect(getOutcome(response)).toBe('400 WEBHOOK_SIGNATURE_INVALID');
  expect((await fetchProgress(membership)).statuses).toEqual(['pending']);
});

test('a request with no body is refused', async () => {
  expect(getOutcome(await postEvent(undefined, {}))).toBe(
    '400 WEBHOOK_SIGNATURE_INVALID',
  );
});

test('a signed event with no result leaves the payment pending', async () => {
  await fetchBody(
    postEvent({ orderId: payment.orderId, status: 'pending', amount: 1000 }),
  );

  expect((await fetchProgress(membership)).statuses).toEqual(['pending']);
});

test('a signed event for an unknown order is acknowledged', async () => {
  const response = await postEvent({
    orderId: 'order_unknown',
    status: 'succeeded',
    amount: 1000,
  });

  expect(response.status).toBe(200);
});
