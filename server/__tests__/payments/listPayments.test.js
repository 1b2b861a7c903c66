import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createVerifiedPayment,
  FLEXIBLE_SCHEME,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  requestUpiPayment,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestPayment } from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let fixedMembership;

const requestList = (query, user = shop.owner) =>
  user.get('/payments', { shopId: shop.id, ...query });

const listAmounts = async (query, user) => {
  const { items } = await fetchBody(requestList(query, user));
  return items.map(payment => payment.amount);
};

// Each payment has its own amount, which identifies it in the expected lists.
beforeAll(async () => {
  const otherMembership = await createPayableMembership(server);
  await createPendingPayment(otherMembership.shop, otherMembership);

  const membership = await createPayableMembership(server, {
    terms: FLEXIBLE_SCHEME,
  });
  shop = membership.shop;
  fixedMembership = await createTestMembership(server, shop);
  await createVerifiedPayment(shop, fixedMembership, { amount: 1000 });
  await setClock(server, '2027-01-09T11:00:00+05:30');
  await createPendingPayment(shop, membership, { amount: 2000 });
  await fetchBody(
    requestPayment(shop.manager, membership, {
      amount: 3000,
      mode: 'cardManual',
    }),
  );
  await fetchBody(requestUpiPayment(membership, { amount: 4000 }));
});

test.each([
  [{}, [4000, 3000, 2000, 1000]],
  [{ status: 'verified' }, [1000]],
  [{ date: '2027-01-09' }, [4000, 3000, 2000]],
  [{ mode: 'cash' }, [2000, 1000]],
  [{ mode: 'cash', status: 'pending' }, [2000]],
  [{ isPaidByCustomer: true }, [4000]],
  [{ isPaidByCustomer: false }, [3000, 2000, 1000]],
])('the filter %j lists %j', async (filters, expectedAmounts) => {
  expect(await listAmounts(filters)).toEqual(expectedAmounts);
});

test("recordedBy lists one staff member's entries", async () => {
  expect(await listAmounts({ recordedBy: shop.manager.id })).toEqual([3000]);
});

test("schemeId lists one scheme's payments", async () => {
  expect(await listAmounts({ schemeId: fixedMembership.schemeId })).toEqual([
    1000,
  ]);
});

test('the cursor continues after the previous page', async () => {
  const { nextCursor } = await fetchBody(requestList({ limit: 2 }));

  expect(await listAmounts({ limit: 2, cursor: nextCursor })).toEqual([
    2000, 1000,
  ]);
});

test('a cursor of another list is refused', async () => {
  const cursor = Buffer.from('42').toString('base64url');

  expect(getOutcome(await requestList({ cursor }))).toBe(
    '400 VALIDATION_FAILED',
  );
});

test("a collector's pending list holds only their own entries", async () => {
  expect(await listAmounts({ status: 'pending' }, shop.collector)).toEqual([
    2000,
  ]);
});

test("recordedBy does not show a collector others' pending entries", async () => {
  expect(
    await listAmounts({ recordedBy: shop.manager.id }, shop.collector),
  ).toEqual([]);
});
