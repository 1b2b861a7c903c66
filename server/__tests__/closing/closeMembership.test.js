import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  FIXED_SCHEME,
  GOLD_SCHEME,
  setClock,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const closeMembership = (membership, fields, caller = shop.owner) =>
  caller.post(`/memberships/${membership.id}/close`, {
    settlementType: 'redemption',
    ...fields,
  });

const reopenMembership = membership =>
  shop.owner.post(`/memberships/${membership.id}/reopen`, {
    reason: 'Wrong passbook',
  });

/** Starts on 8 January 2027 and matures on 8 March. */
const createTwoMonthMembership = async paidCount => {
  const terms = { ...FIXED_SCHEME, months: 2, bonusPercent: 100 };
  const membership = await createTestMembership(server, shop, { terms });
  for (let index = 0; index < paidCount; index += 1) {
    await createVerifiedPayment(shop, membership);
  }
  return membership;
};

beforeEach(async () => {
  shop = await createTestShop(server);
});

describe('closing', () => {
  test.each([
    ['redemption', 2, '2027-03-08', 1000],
    ['redemption', 2, '2027-03-07', 0],
    ['redemption', 1, '2027-03-08', 0],
    ['refund', 2, '2027-03-08', 0],
  ])(
    'a %s with %i of 2 paid on %s has a bonus of %i',
    async (settlementType, paidCount, date, expectedBonus) => {
      const membership = await createTwoMonthMembership(paidCount);
      await setClock(server, `${date}T11:00:00+05:30`);

      const { settlement } = await fetchBody(
        closeMembership(membership, { settlementType }),
      );

      expect(settlement.bonusAmount).toBe(expectedBonus);
    },
  );

  test("a gold settlement keeps its grams and records the day's rate", async () => {
    const membership = await createTestMembership(server, shop, {
      terms: GOLD_SCHEME,
    });
    await setTestGoldRate(shop, 4000);
    await createVerifiedPayment(shop, membership, { amount: 5000 });
    await setTestGoldRate(shop, 5000);

    const { settlement } = await fetchBody(closeMembership(membership));

    expect(settlement).toMatchObject({
      paidTotal: 5000,
      gramsAccrued: 1.25,
      rate22k: 5000,
    });
  });

  test('a bonus override needs a note', async () => {
    const response = await closeMembership(await createTwoMonthMembership(1), {
      bonusAmount: 250,
    });

    expect(response.body.error.details.fieldErrors).toEqual({
      note: 'BONUS_NOTE_REQUIRED',
    });
  });

  test('an overridden bonus stays out of paidTotal', async () => {
    const membership = await createTwoMonthMembership(1);

    const body = await fetchBody(
      closeMembership(membership, { bonusAmount: 250, note: 'Goodwill' }),
    );

    expect(body).toMatchObject({
      paidTotal: 1000,
      settlement: { paidTotal: 1000, bonusAmount: 250 },
    });
  });

  test('a pending manual payment blocks it', async () => {
    const membership = await createTwoMonthMembership(0);
    await createPendingPayment(shop, membership);

    expect(getOutcome(await closeMembership(membership))).toBe(
      '409 PENDING_PAYMENTS_EXIST',
    );
  });

  test('a total that differs from the preview blocks it', async () => {
    const response = await closeMembership(await createTwoMonthMembership(2), {
      expectedPaidTotal: 1000,
    });

    expect(getOutcome(response)).toBe('409 PAID_TOTAL_CHANGED');
  });

  test('parallel requests record one settlement', async () => {
    const membership = await createTwoMonthMembership(1);

    const responses = await Promise.all([
      closeMembership(membership),
      closeMembership(membership),
    ]);

    expect(responses.map(getOutcome).sort()).toEqual([
      '200',
      '409 MEMBERSHIP_CLOSED',
    ]);
  });

  test('a closed membership accepts no payment', async () => {
    const membership = await createTwoMonthMembership(1);
    await closeMembership(membership);

    const response = await shop.owner.post('/payments', {
      membershipId: membership.id,
      amount: 1000,
      mode: 'cash',
    });

    expect(getOutcome(response)).toBe('409 MEMBERSHIP_NOT_ACTIVE');
  });

  test('a manager cannot close their own membership', async () => {
    const membership = await createTestMembership(server, shop, {
      customer: shop.manager,
    });

    expect(
      getOutcome(await closeMembership(membership, {}, shop.manager)),
    ).toBe('403 PERMISSION_DENIED');
  });
});

describe('reopening', () => {
  test.each([
    [1, { status: 'active', nextDueDate: '2027-02-08', settlement: null }],
    [2, { status: 'completed', nextDueDate: null, settlement: null }],
  ])(
    'with %i of 2 paid restores the previous state',
    async (paidCount, expected) => {
      const membership = await createTwoMonthMembership(paidCount);
      await closeMembership(membership);

      expect(await fetchBody(reopenMembership(membership))).toMatchObject(
        expected,
      );
    },
  );

  test('allows a second settlement', async () => {
    const membership = await createTwoMonthMembership(1);
    await closeMembership(membership);
    await reopenMembership(membership);

    const { settlement } = await fetchBody(
      closeMembership(membership, { settlementType: 'refund' }),
    );

    expect(settlement.settlementType).toBe('refund');
  });

  test('needs a closed membership', async () => {
    expect(
      getOutcome(await reopenMembership(await createTwoMonthMembership(0))),
    ).toBe('409 MEMBERSHIP_NOT_CLOSED');
  });
});
