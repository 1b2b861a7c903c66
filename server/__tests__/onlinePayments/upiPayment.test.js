import {
  createApiClient,
  fetchBody,
  getOutcome,
} from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  GOLD_SCHEME,
} from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  requestOnlinePayment,
  requestUpiPayment,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listNotifiedUserIds, rejectPayment } from './support.js';

const server = setUpTestServer({ paymentGateway: undefined });
let membership;

beforeEach(async () => {
  membership = await createPayableMembership(server);
});

test('a UPI reference creates a pending upiManual payment on a server with no gateway', async () => {
  const payment = await fetchBody(
    requestUpiPayment(membership, { reference: ' 0008 1234 5678' }),
  );

  expect(payment).toMatchObject({
    status: 'pending',
    mode: 'upiManual',
    reference: '000812345678',
    isPaidByCustomer: true,
  });
});

test('the owner and the manager are told of a UPI payment', async () => {
  const { owner, manager } = membership.shop;

  const payment = await fetchBody(requestUpiPayment(membership));

  expect(
    await listNotifiedUserIds(server, payment, 'upiPaymentSubmitted'),
  ).toEqual([owner.id, manager.id].sort());
});

test.each(['', '70081234567', '7008123456789', '70081234567A'])(
  'the reference "%s" is refused',
  async reference => {
    const response = await requestUpiPayment(membership, { reference });

    expect(response.body.error.details.fieldErrors).toEqual({
      reference: 'INVALID_UPI_REFERENCE',
    });
  },
);

test('of two parallel UPI payments only one is accepted', async () => {
  const responses = await Promise.all([
    requestUpiPayment(membership),
    requestUpiPayment(membership),
  ]);

  expect(responses.map(getOutcome).sort()).toEqual([
    '201',
    '409 UPI_PAYMENT_ALREADY_PENDING',
  ]);
});

test('a retry with the same idempotency key returns the first payment', async () => {
  const sendPayment = () =>
    fetchBody(requestUpiPayment(membership).set('Idempotency-Key', 'key-1'));
  const { id } = await sendPayment();

  expect((await sendPayment()).id).toBe(id);
});

test('the customer can submit again after a rejection', async () => {
  await rejectPayment(
    membership,
    await fetchBody(requestUpiPayment(membership)),
  );

  expect(getOutcome(await requestUpiPayment(membership))).toBe('201');
});

test('a pending UPI entry by staff does not block the customer', async () => {
  await createPendingPayment(membership.shop, membership, {
    mode: 'upiManual',
  });

  expect(getOutcome(await requestUpiPayment(membership))).toBe('201');
});

test('a UPI payment for gold is accepted before the rate is set', async () => {
  const goldMembership = await createPayableMembership(server, {
    terms: GOLD_SCHEME,
  });

  expect(
    (await fetchBody(requestUpiPayment(goldMembership))).rateAtPayment,
  ).toBeNull();
});

test('a shop with no UPI ID refuses a UPI payment', async () => {
  const otherMembership = await createTestMembership(
    server,
    await createTestShop(server),
  );

  expect(getOutcome(await requestUpiPayment(otherMembership))).toBe(
    '409 ONLINE_PAY_UNAVAILABLE',
  );
});

test('a server with no gateway refuses a gateway payment', async () => {
  expect(getOutcome(await requestOnlinePayment(membership))).toBe(
    '409 ONLINE_PAY_UNAVAILABLE',
  );
});

test('a server with no gateway has no webhook', async () => {
  const response = await createApiClient(server).post(
    '/webhooks/payment-gateway',
    {},
  );

  expect(getOutcome(response)).toBe('404 NOT_FOUND');
});
