import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestRejection, requestReversal } from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

const recordPayment = () => createPendingPayment(shop, membership);
const verifyPayment = () => createVerifiedPayment(shop, membership);
const rejectPayment = async () =>
  fetchBody(requestRejection(shop.manager, await recordPayment()));
const reversePayment = async () =>
  fetchBody(requestReversal(shop.manager, await verifyPayment()));

beforeAll(async () => {
  shop = await createTestShop(server);
});
beforeEach(async () => {
  membership = await createTestMembership(server, shop);
});

test.each([
  ['paymentRecorded', recordPayment],
  ['paymentVerified', verifyPayment],
  ['paymentRejected', rejectPayment],
  ['paymentReversed', reversePayment],
])('the customer gets a %s notification', async (expectedType, runAction) => {
  await runAction();

  const { items } = await fetchBody(membership.customer.get('/notifications'));
  expect(items[0]).toMatchObject({
    type: expectedType,
    parameters: { amount: 1000 },
  });
});

test.each([
  ['payment.recorded', 'collector', recordPayment],
  ['payment.verified', 'owner', verifyPayment],
  ['payment.rejected', 'manager', rejectPayment],
  ['payment.reversed', 'manager', reversePayment],
])(
  'the audit log has one %s row by the %s',
  async (action, role, runAction) => {
    const payment = await runAction();

    const { rows } = await server.context.pool.query(
      'SELECT actor_id, details FROM audit_events WHERE entity_id = $1 AND action = $2',
      [payment.id, action],
    );
    expect(rows).toMatchObject([
      { actor_id: shop[role].id, details: { amount: 1000 } },
    ]);
  },
);
