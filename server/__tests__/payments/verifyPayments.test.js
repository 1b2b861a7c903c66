import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createVerifiedPayment,
  fetchMembership,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  fetchPayment,
  recordInstalments,
  requestBatchVerification,
  requestPayment,
  requestRejection,
  requestVerification,
} from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

const getBillSuffix = ({ bill }) => bill.number.replace(`${shop.code}-`, '');

beforeEach(async () => {
  membership = await createPayableMembership(server);
  shop = membership.shop;
});

test('verification credits the membership', async () => {
  await createVerifiedPayment(shop, membership);

  expect(await fetchMembership(shop, membership)).toMatchObject({
    status: 'active',
    paidTotal: 1000,
    instalmentsPaid: 1,
    instalmentsPending: 0,
  });
});

test('a verified payment names its verifier', async () => {
  const payment = await createPendingPayment(shop, membership);

  await requestVerification(shop.manager, payment);

  expect(await fetchPayment(shop.owner, payment)).toMatchObject({
    verifiedByName: 'Divya',
  });
});

test('the last instalment completes the membership', async () => {
  await requestBatchVerification(
    shop,
    await recordInstalments(shop, membership, 11),
  );

  expect(await fetchMembership(shop, membership)).toMatchObject({
    status: 'completed',
    paidTotal: 11000,
    nextDueDate: null,
    maturityDate: '2027-12-08',
  });
});

describe('bill numbers', () => {
  test('parallel verification of one payment gives one bill', async () => {
    const payment = await createPendingPayment(shop, membership);

    const results = await Promise.all(
      Array.from({ length: 15 }, () =>
        fetchBody(requestVerification(shop.owner, payment)),
      ),
    );

    expect(new Set(results.map(getBillSuffix))).toEqual(new Set(['2027-0001']));
  });

  test('parallel overlapping batches leave no gap or repeat', async () => {
    const [first, second, third, fourth] = await Promise.all(
      Array.from({ length: 4 }, async () =>
        createPendingPayment(shop, await createTestMembership(server, shop)),
      ),
    );
    const batches = [
      [first, second],
      [second, first],
      [third, second],
      [fourth],
      [fourth, third],
    ];

    const results = await Promise.all(
      batches.map(batch => fetchBody(requestBatchVerification(shop, batch))),
    );

    expect(
      new Set(results.flatMap(({ items }) => items.map(getBillSuffix))),
    ).toEqual(new Set(['2027-0001', '2027-0002', '2027-0003', '2027-0004']));
  });

  test('the sequence restarts at the new year in India', async () => {
    await createVerifiedPayment(shop, membership);
    await setClock(server, '2027-12-31T18:30:00Z');

    expect(getBillSuffix(await createVerifiedPayment(shop, membership))).toBe(
      '2028-0001',
    );
  });

  test('the sequence grows past four digits', async () => {
    await server.context.pool.query(
      'INSERT INTO bill_counters VALUES ($1, 2027, 9999)',
      [shop.id],
    );

    expect(getBillSuffix(await createVerifiedPayment(shop, membership))).toBe(
      '2027-10000',
    );
  });
});

describe('a batch', () => {
  test('gives each bill its running total', async () => {
    const payments = await recordInstalments(shop, membership, 2);

    const { items } = await fetchBody(requestBatchVerification(shop, payments));

    expect(items).toMatchObject([
      { bill: { instalmentNumber: 1, paidTotal: 1000 } },
      { bill: { instalmentNumber: 2, paidTotal: 2000 } },
    ]);
  });

  test('credits a repeated id once', async () => {
    const payment = await createPendingPayment(shop, membership);

    await fetchBody(requestBatchVerification(shop, [payment, payment]));

    expect((await fetchMembership(shop, membership)).paidTotal).toBe(1000);
  });

  const createRejectedPayment = async () =>
    fetchBody(
      requestRejection(
        shop.owner,
        await createPendingPayment(shop, membership),
      ),
    );

  const createOtherShopPayment = async () => {
    const otherMembership = await createPayableMembership(server);
    return createPendingPayment(otherMembership.shop, otherMembership);
  };

  test.each([
    ['a rejected payment', '409 PAYMENT_NOT_PENDING', createRejectedPayment],
    ["another shop's payment", '404 NOT_FOUND', createOtherShopPayment],
    [
      'an online payment',
      '400 BANK_REFERENCE_REQUIRED',
      () => startCheckout(membership),
    ],
  ])(
    'with %s gets %s and verifies nothing',
    async (_description, expectedOutcome, createInvalidPayment) => {
      const payment = await createPendingPayment(shop, membership);

      const response = await requestBatchVerification(shop, [
        payment,
        await createInvalidPayment(),
      ]);

      expect(getOutcome(response)).toBe(expectedOutcome);
      expect((await fetchPayment(shop.owner, payment)).status).toBe('pending');
    },
  );

  test('of 201 ids is refused', async () => {
    const payment = await createPendingPayment(shop, membership);

    const response = await requestBatchVerification(
      shop,
      Array(201).fill(payment),
    );

    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
  });
});

test.each([
  [undefined, '400 BANK_REFERENCE_REQUIRED'],
  ['BANK-42', '200'],
])(
  'verifying an online payment with reference %s gets %s',
  async (reference, expectedOutcome) => {
    const payment = await startCheckout(membership);

    const response = await requestVerification(shop.owner, payment, {
      reference,
    });

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

test('a manager may verify an entry that they recorded', async () => {
  const payment = await fetchBody(requestPayment(shop.manager, membership));

  expect(getOutcome(await requestVerification(shop.manager, payment))).toBe(
    '200',
  );
});

test.each([
  ['manager', '403 PERMISSION_DENIED'],
  ['owner', '200'],
])(
  'the %s verifying on their own membership gets %s',
  async (role, expectedOutcome) => {
    const ownMembership = await createTestMembership(server, shop, {
      customer: shop[role],
    });
    const payment = await createPendingPayment(shop, ownMembership);

    expect(getOutcome(await requestVerification(shop[role], payment))).toBe(
      expectedOutcome,
    );
  },
);
