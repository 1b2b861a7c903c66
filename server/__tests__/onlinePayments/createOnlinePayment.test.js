import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import { fetchMembership, GOLD_SCHEME } from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  requestOnlinePayment,
  setGatewayReachable,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { fetchProgress } from './support.js';

const server = setUpTestServer();

const payWithFixedKey = membership =>
  fetchBody(requestOnlinePayment(membership).set('Idempotency-Key', 'key-1'));

afterEach(() => setGatewayReachable(server, true));

test('an online payment starts pending, with an order and its checkout URL', async () => {
  const response = await requestOnlinePayment(
    await createPayableMembership(server),
  );

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'pending',
    mode: 'online',
    amount: 1000,
    paymentDate: '2027-01-08',
    checkoutUrl: `/dev/gateway/orders/${response.body.orderId}/checkout`,
  });
});

test('a pending online payment does not move the next due date', async () => {
  const membership = await createPayableMembership(server);

  await startCheckout(membership);

  expect((await fetchMembership(membership.shop, membership)).nextDueDate).toBe(
    '2027-01-08',
  );
});

test('parallel requests with one idempotency key return the same payment and order', async () => {
  const membership = await createPayableMembership(server);

  const [first, second] = await Promise.all([
    payWithFixedKey(membership),
    payWithFixedKey(membership),
  ]);

  expect(second).toEqual(first);
});

test('a gateway timeout leaves the payment pending with no checkout URL', async () => {
  const membership = await createPayableMembership(server);
  await setGatewayReachable(server, false);

  expect(await startCheckout(membership)).toMatchObject({
    status: 'pending',
    orderId: null,
    checkoutUrl: null,
  });
});

test('repeating a request after a gateway timeout gives the same payment an order', async () => {
  const membership = await createPayableMembership(server);
  await setGatewayReachable(server, false);
  const { id } = await payWithFixedKey(membership);
  await setGatewayReachable(server, true);

  expect(await payWithFixedKey(membership)).toMatchObject({
    id,
    orderId: expect.any(String),
  });
});

test('a gold payment with no rate today creates nothing', async () => {
  const membership = await createPayableMembership(server, {
    terms: GOLD_SCHEME,
  });

  expect(getOutcome(await requestOnlinePayment(membership))).toBe(
    '409 GOLD_RATE_REQUIRED',
  );
  expect((await fetchProgress(membership)).statuses).toEqual([]);
});

test('an amount other than the fixed instalment is refused', async () => {
  const membership = await createPayableMembership(server);

  expect(getOutcome(await requestOnlinePayment(membership, 900))).toBe(
    '400 AMOUNT_NOT_INSTALMENT',
  );
});

test('a shop that turned online payments off refuses them', async () => {
  const membership = await createPayableMembership(server);
  const { shop } = membership;
  await fetchBody(
    shop.owner.patch(`/shops/${shop.id}`, { onlinePayEnabled: false }),
  );

  expect(getOutcome(await requestOnlinePayment(membership))).toBe(
    '409 ONLINE_PAY_UNAVAILABLE',
  );
});
