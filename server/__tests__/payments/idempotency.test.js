import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  fetchMembership,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listParallelOutcomes, requestPayment } from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

const requestWithKey = (fields, user = shop.collector) =>
  requestPayment(user, membership, fields).set('Idempotency-Key', 'key-1');

const countPayments = async () =>
  (await fetchMembership(shop, membership)).payments.length;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop);
});

test('a request with no key is refused', async () => {
  const response = await requestWithKey().unset('Idempotency-Key');

  expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
});

test('a repeated key returns the original payment, also on the next day', async () => {
  const payment = await fetchBody(requestWithKey());
  await setClock(server, '2027-01-09T11:00:00+05:30');

  expect(await fetchBody(requestWithKey())).toEqual(payment);
});

test('a repeated key returns the batch that used the last instalment', async () => {
  const batch = await fetchBody(requestWithKey({ instalmentCount: 11 }));

  expect(await fetchBody(requestWithKey({ instalmentCount: 11 }))).toEqual(
    batch,
  );
});

test('parallel requests with one key all succeed with one payment', async () => {
  const outcomes = await listParallelOutcomes(
    Array.from({ length: 15 }, () => requestWithKey()),
  );

  expect(new Set(outcomes)).toEqual(new Set(['201']));
  expect(await countPayments()).toBe(1);
});

test('a repeated key with another body is refused', async () => {
  await fetchBody(requestWithKey());

  const response = await requestWithKey({ mode: 'upiManual' });

  expect(getOutcome(response)).toBe('409 IDEMPOTENCY_KEY_REUSED');
});

test('a refused request does not use up its key', async () => {
  await requestWithKey({ amount: 900 });

  expect(getOutcome(await requestWithKey())).toBe('201');
});

test('two users may send the same key', async () => {
  await requestWithKey({}, shop.collector);
  await requestWithKey({}, shop.owner);

  expect(await countPayments()).toBe(2);
});

describe('with "Idempotency-Replay: reject"', () => {
  const requestWithoutReplay = () =>
    requestWithKey().set('Idempotency-Replay', 'reject');

  test('an unused key creates the payment', async () => {
    expect(getOutcome(await requestWithoutReplay())).toBe('201');
  });

  test('a used key reports when its payment was saved', async () => {
    await fetchBody(requestWithKey());
    await setClock(server, '2027-02-08T11:00:00+05:30');

    const { body } = await requestWithoutReplay();

    expect(body.error).toMatchObject({
      code: 'IDEMPOTENCY_KEY_REUSED',
      details: { savedAt: expect.stringMatching(/^2027-01-08T/) },
    });
  });
});
