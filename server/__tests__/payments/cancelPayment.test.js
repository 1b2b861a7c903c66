import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  fetchMembership,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  listParallelOutcomes,
  recordInstalments,
  requestBatchVerification,
  requestRejection,
  requestReversal,
  requestVerification,
} from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop);
});

describe.each([
  ['rejection', createPendingPayment, requestRejection],
  ['reversal', createVerifiedPayment, requestReversal],
])('%s', (_name, createPayment, requestCancellation) => {
  test('needs a reason', async () => {
    const payment = await createPayment(shop, membership);

    expect(
      getOutcome(await requestCancellation(shop.owner, payment, '  ')),
    ).toBe('400 VALIDATION_FAILED');
  });

  test('makes the instalment due again', async () => {
    await requestCancellation(
      shop.owner,
      await createPayment(shop, membership),
    );

    expect(await fetchMembership(shop, membership)).toMatchObject({
      paidTotal: 0,
      instalmentsPaid: 0,
      instalmentsPending: 0,
      nextDueDate: '2027-01-08',
    });
  });

  test('prevents a later verification', async () => {
    const payment = await createPayment(shop, membership);
    await requestCancellation(shop.owner, payment);

    expect(getOutcome(await requestVerification(shop.owner, payment))).toBe(
      '409 PAYMENT_NOT_PENDING',
    );
  });

  test('is denied to a manager on their own membership', async () => {
    const ownMembership = await createTestMembership(server, shop, {
      customer: shop.manager,
    });
    const payment = await createPayment(shop, ownMembership);

    expect(getOutcome(await requestCancellation(shop.manager, payment))).toBe(
      '403 PERMISSION_DENIED',
    );
  });
});

describe('a pending payment', () => {
  let payment;

  beforeEach(async () => {
    payment = await createPendingPayment(shop, membership);
  });

  test('stores the reason for its rejection', async () => {
    expect(
      await fetchBody(requestRejection(shop.owner, payment)),
    ).toMatchObject({
      status: 'rejected',
      rejectReason: 'Cash not received',
      bill: null,
    });
  });

  test('cannot be reversed', async () => {
    expect(getOutcome(await requestReversal(shop.owner, payment))).toBe(
      '409 PAYMENT_NOT_VERIFIED',
    );
  });

  test('accepts only one of a parallel verification and rejection', async () => {
    const outcomes = await listParallelOutcomes([
      requestVerification(shop.owner, payment),
      requestRejection(shop.manager, payment),
    ]);

    expect(outcomes).toEqual(['200', '409 PAYMENT_NOT_PENDING']);
  });
});

describe('a verified payment', () => {
  let payment;

  beforeEach(async () => {
    payment = await createVerifiedPayment(shop, membership);
  });

  test('cannot be rejected', async () => {
    expect(getOutcome(await requestRejection(shop.owner, payment))).toBe(
      '409 PAYMENT_NOT_PENDING',
    );
  });

  test('has a cancelled bill after its reversal', async () => {
    expect(await fetchBody(requestReversal(shop.owner, payment))).toMatchObject(
      {
        status: 'reversed',
        reverseReason: 'Wrong passbook',
        bill: {
          number: `${shop.code}-2027-0001`,
          cancelledAt: expect.stringMatching(/^2027-01-08T/),
        },
      },
    );
  });

  test('does not release its bill number when reversed', async () => {
    await requestReversal(shop.owner, payment);

    const { bill } = await createVerifiedPayment(shop, membership);

    expect(bill.number).toBe(`${shop.code}-2027-0002`);
  });

  test('is reversed once by parallel requests', async () => {
    const outcomes = await listParallelOutcomes(
      [shop.owner, shop.manager].map(user => requestReversal(user, payment)),
    );

    expect(outcomes).toEqual(['200', '409 PAYMENT_NOT_VERIFIED']);
  });

  test('returns a completed membership to active when reversed', async () => {
    await fetchBody(
      requestBatchVerification(
        shop,
        await recordInstalments(shop, membership, 10),
      ),
    );

    await requestReversal(shop.owner, payment);

    expect(await fetchMembership(shop, membership)).toMatchObject({
      status: 'active',
      paidTotal: 10000,
      nextDueDate: '2027-11-08',
    });
  });

  test('cannot be reversed on a closed membership', async () => {
    await fetchBody(
      shop.owner.post(`/memberships/${membership.id}/close`, {
        settlementType: 'refund',
      }),
    );

    expect(getOutcome(await requestReversal(shop.owner, payment))).toBe(
      '409 MEMBERSHIP_CLOSED',
    );
  });
});
