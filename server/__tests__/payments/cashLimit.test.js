import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  FLEXIBLE_SCHEME,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  listParallelOutcomes,
  requestPayment,
  requestRejection,
  requestReversal,
} from './paymentRequests.js';

const LIMIT_REACHED = '409 CASH_LIMIT_REACHED';
const NEXT_DAY = '2027-01-09T11:00:00+05:30';

const server = setUpTestServer();
let shop;
let membership;

const createFlexibleMembership = (customer, targetShop = shop) =>
  createTestMembership(server, targetShop, {
    terms: FLEXIBLE_SCHEME,
    customer,
  });

const getPaymentOutcome = async (targetMembership, fields) =>
  getOutcome(await requestPayment(shop.owner, targetMembership, fields));

beforeAll(async () => {
  shop = await createTestShop(server);
});
beforeEach(async () => {
  membership = await createFlexibleMembership();
});

test.each([
  [{ amount: 199999.99 }, '201'],
  [{ amount: 200000 }, LIMIT_REACHED],
  [{ amount: 100000, instalmentCount: 2 }, LIMIT_REACHED],
  [{ amount: 200000, mode: 'upiManual' }, '201'],
])('a payment of %j gets %s', async (fields, expectedOutcome) => {
  expect(await getPaymentOutcome(membership, fields)).toBe(expectedOutcome);
});

test("a membership's verified and pending cash add up across days", async () => {
  await createVerifiedPayment(shop, membership, { amount: 100000 });
  await createPendingPayment(shop, membership, { amount: 99500 });
  await setClock(server, NEXT_DAY);

  expect(await getPaymentOutcome(membership, { amount: 500 })).toBe(
    LIMIT_REACHED,
  );
});

test.each([
  ['rejected', createPendingPayment, requestRejection],
  ['reversed', createVerifiedPayment, requestReversal],
])(
  '%s cash does not count',
  async (_status, createPayment, requestCancellation) => {
    const payment = await createPayment(shop, membership, { amount: 150000 });
    await fetchBody(requestCancellation(shop.owner, payment));

    expect(await getPaymentOutcome(membership, { amount: 150000 })).toBe('201');
  },
);

test('cash in another shop does not count', async () => {
  const otherShop = await createTestShop(server);
  const otherMembership = await createFlexibleMembership(
    membership.customer,
    otherShop,
  );
  await createPendingPayment(otherShop, otherMembership, { amount: 150000 });

  expect(await getPaymentOutcome(membership, { amount: 150000 })).toBe('201');
});

test.each([
  ['2027-01-08', LIMIT_REACHED],
  ['2027-01-09', '201'],
])(
  "after cash on 8 January, cash dated %s on the customer's other membership gets %s",
  async (paymentDate, expectedOutcome) => {
    const secondMembership = await createFlexibleMembership(
      membership.customer,
    );
    await createPendingPayment(shop, membership, { amount: 150000 });
    await setClock(server, NEXT_DAY);

    expect(
      await getPaymentOutcome(secondMembership, { amount: 50000, paymentDate }),
    ).toBe(expectedOutcome);
  },
);

test("parallel entries on a customer's memberships stay below the daily limit", async () => {
  const memberships = await Promise.all(
    Array.from({ length: 4 }, () =>
      createFlexibleMembership(membership.customer),
    ),
  );

  const outcomes = await listParallelOutcomes(
    memberships.map(target =>
      requestPayment(shop.owner, target, { amount: 100000 }),
    ),
  );

  expect(outcomes).toEqual([
    '201',
    LIMIT_REACHED,
    LIMIT_REACHED,
    LIMIT_REACHED,
  ]);
});
