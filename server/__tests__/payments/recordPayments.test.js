import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  fetchMembership,
  FLEXIBLE_SCHEME,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  fetchPayment,
  listParallelOutcomes,
  recordInstalments,
  requestPayment,
} from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop);
});

test('a recorded payment is pending and has no bill', async () => {
  const response = await requestPayment(shop.collector, membership);

  expect(response).toMatchObject({
    status: 201,
    body: {
      status: 'pending',
      paymentDate: '2027-01-08',
      recordedByName: 'Selvam',
      bill: null,
    },
  });
});

test('a pending payment moves nextDueDate but not the totals', async () => {
  await createPendingPayment(shop, membership);

  expect(await fetchMembership(shop, membership)).toMatchObject({
    nextDueDate: '2027-02-08',
    paidTotal: 0,
    instalmentsPaid: 0,
  });
});

test.each([999, 1000.01, 2000])(
  'a fixed scheme refuses amount %d',
  async amount => {
    const response = await requestPayment(shop.owner, membership, { amount });

    expect(getOutcome(response)).toBe('400 AMOUNT_NOT_INSTALMENT');
  },
);

test.each([
  [499.99, '400 AMOUNT_BELOW_MINIMUM'],
  [500, '201'],
  [500.005, '400 VALIDATION_FAILED'],
])(
  'a flexible scheme answers amount %d with %s',
  async (amount, expectedOutcome) => {
    const flexibleMembership = await createTestMembership(server, shop, {
      terms: FLEXIBLE_SCHEME,
    });

    const response = await requestPayment(shop.owner, flexibleMembership, {
      amount,
    });

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

test('staff cannot record an online payment', async () => {
  const response = await requestPayment(shop.owner, membership, {
    mode: 'online',
  });

  expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
});

test('a join request accepts no payment', async () => {
  const joinRequest = await fetchBody(
    membership.customer.post('/memberships', { schemeId: membership.schemeId }),
  );

  const response = await requestPayment(shop.owner, joinRequest);

  expect(getOutcome(response)).toBe('409 MEMBERSHIP_NOT_ACTIVE');
});

test('a batch creates one payment per instalment', async () => {
  const payments = await recordInstalments(shop, membership, 3);

  expect(payments.map(payment => payment.amount)).toEqual([1000, 1000, 1000]);
});

test('a batch past the instalment limit creates nothing', async () => {
  const response = await requestPayment(shop.owner, membership, {
    instalmentCount: 12,
  });

  expect(getOutcome(response)).toBe('409 INSTALMENT_LIMIT_REACHED');
  expect((await fetchMembership(shop, membership)).payments).toEqual([]);
});

test('parallel entries for the last instalment create one payment', async () => {
  await recordInstalments(shop, membership, 10);

  const outcomes = await listParallelOutcomes(
    [shop.owner, shop.collector].map(user => requestPayment(user, membership)),
  );

  expect(outcomes).toEqual(['201', '409 INSTALMENT_LIMIT_REACHED']);
});

test('the default paymentDate is the date in India', async () => {
  await setClock(server, '2027-03-09T19:00:00Z');

  const { paymentDate } = await createPendingPayment(shop, membership);

  expect(paymentDate).toBe('2027-03-10');
});

test.each([
  ['collector', '2027-01-13', '201'],
  ['collector', '2027-01-12', '400 PAYMENT_DATE_OUT_OF_RANGE'],
  ['manager', '2027-01-08', '201'],
  ['owner', '2027-01-08', '201'],
  ['owner', '2027-01-07', '400 PAYMENT_DATE_OUT_OF_RANGE'],
  ['owner', '2027-01-21', '400 PAYMENT_DATE_OUT_OF_RANGE'],
])(
  'on 20 January, the %s dating a payment %s gets %s',
  async (role, paymentDate, expectedOutcome) => {
    await setClock(server, '2027-01-20T11:00:00+05:30');

    const response = await requestPayment(shop[role], membership, {
      paymentDate,
    });

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

test('a collector cannot backdate to before startDate', async () => {
  const response = await requestPayment(shop.collector, membership, {
    paymentDate: '2027-01-07',
  });

  expect(response.body.error.details).toEqual({ earliestDate: '2027-01-08' });
});

describe("a revoked collector's entry", () => {
  const expectedEntry = {
    amount: 1000,
    status: 'pending',
    recordedByName: 'Selvam',
  };
  let payment;

  beforeEach(async () => {
    payment = await createPendingPayment(shop, membership);
    await fetchBody(
      shop.owner.post(`/staff/${shop.collector.staffRoleId}/revoke`),
    );
  });

  test('is still visible to the customer', async () => {
    expect(await fetchPayment(membership.customer, payment)).toMatchObject(
      expectedEntry,
    );
  });

  test("is still in the owner's queue", async () => {
    const { items } = await fetchBody(
      shop.owner.get('/verify-queue', { shopId: shop.id }),
    );

    expect(items).toMatchObject([expectedEntry]);
  });
});
