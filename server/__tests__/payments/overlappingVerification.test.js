import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
} from '../../../dev/testing/fixtures.js';
import { createSingleVerifier } from '../../src/features/payments/createSingleVerifier.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

let shop;
let paymentIds;

beforeEach(async () => {
  shop = await createTestShop(server);
  const membership = await createTestMembership(server, shop);
  paymentIds = [];
  while (paymentIds.length < 3) {
    paymentIds.push((await createPendingPayment(shop, membership)).id);
  }
});

/** Starts three verifications in one tick, so the last two can share a transaction. */
const verifyAll = async ({ lastRole = 'owner', lastReference } = {}) => {
  const verifyPayment = createSingleVerifier();
  const verifyAs = (role, paymentId, reference) =>
    verifyPayment(
      server.context,
      { userId: shop[role].id, shopId: shop.id, role },
      { paymentId, reference },
    ).catch(error => error);
  return Promise.all([
    verifyAs('owner', paymentIds[0]),
    verifyAs('owner', paymentIds[1]),
    verifyAs(lastRole, paymentIds[2], lastReference),
  ]);
};

test('each overlapping verification returns its own payment and bill', async () => {
  const payments = await verifyAll();

  expect(payments.map(({ id }) => id)).toEqual(paymentIds);
  expect(payments.map(({ bill }) => bill.paidTotal)).toEqual([
    1000, 2000, 3000,
  ]);
});

test('a refused payment does not fail the verification that it overlaps', async () => {
  await shop.owner.post(`/payments/${paymentIds[1]}/reject`, {
    reason: 'Duplicate',
  });

  const [, error, payment] = await verifyAll();

  expect(error.code).toBe('PAYMENT_NOT_PENDING');
  expect(payment.status).toBe('verified');
});

test('each overlapping verification records its own actor', async () => {
  const payments = await verifyAll({ lastRole: 'manager' });

  expect(payments.map(({ verifiedBy }) => verifiedBy)).toEqual([
    shop.owner.id,
    shop.owner.id,
    shop.manager.id,
  ]);
});

test('a reference is saved only on its own payment', async () => {
  const payments = await verifyAll({ lastReference: 'Bank 42' });

  expect(payments.map(({ reference }) => reference)).toEqual([
    null,
    null,
    'Bank 42',
  ]);
});
