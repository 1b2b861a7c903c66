import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createVerifiedPayment,
  GOLD_SCHEME,
  setClock,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  requestUpiPayment,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  fetchPayment,
  requestPayment,
  requestRejection,
} from './paymentRequests.js';

const server = setUpTestServer();
let shop;
let membership;

const fetchQueue = (user, query) =>
  fetchBody(user.get('/verify-queue', { shopId: shop.id, ...query }));

const fetchNewestFlags = async () =>
  (await fetchQueue(shop.owner)).items[0].flags;

beforeEach(async () => {
  membership = await createPayableMembership(server, { terms: GOLD_SCHEME });
  shop = membership.shop;
  await setTestGoldRate(shop, 12000);
});

describe('the summary', () => {
  beforeEach(async () => {
    await createVerifiedPayment(shop, membership);
    await createPendingPayment(shop, membership, { amount: 500.1 });
    await createPendingPayment(shop, membership, { mode: 'cardManual' });
    await fetchBody(
      requestPayment(shop.manager, membership, { amount: 600.2 }),
    );
    await fetchBody(requestUpiPayment(membership));
  });

  test('has a row per collector, then one for customers', async () => {
    const { summary } = await fetchQueue(shop.owner);

    expect(summary.collectors).toMatchObject([
      { recordedByName: 'Divya', paymentCount: 1, cashTotal: 600.2 },
      { recordedByName: 'Selvam', paymentCount: 2, cashTotal: 500.1 },
      {
        recordedByName: null,
        isPaidByCustomer: true,
        paymentCount: 1,
        cashTotal: 0,
      },
    ]);
  });

  test('covers the whole queue whatever the filter and page size', async () => {
    const { summary } = await fetchQueue(shop.owner, {
      recordedBy: shop.collector.id,
      limit: 1,
    });

    expect(summary).toMatchObject({
      paymentCount: 4,
      total: 3100.3,
      cashTotal: 1100.3,
    });
  });

  test('is null after the first page', async () => {
    const { nextCursor } = await fetchQueue(shop.owner, { limit: 1 });

    const { summary } = await fetchQueue(shop.owner, { cursor: nextCursor });

    expect(summary).toBeNull();
  });

  test("covers only a collector's own entries", async () => {
    expect(await fetchQueue(shop.collector)).toMatchObject({
      items: [{ mode: 'cardManual' }, { amount: 500.1 }],
      summary: { paymentCount: 2, cashTotal: 500.1 },
    });
  });
});

describe('flags', () => {
  test.each([
    ['2027-01-08', ['backdated']],
    ['2027-01-09', []],
  ])(
    'just after midnight on 9 January, an entry dated %s has %j',
    async (paymentDate, expectedFlags) => {
      await setClock(server, '2027-01-09T00:10:00+05:30');
      await createPendingPayment(shop, membership, { paymentDate });
      await setClock(server, '2027-01-12T11:00:00+05:30');

      expect(await fetchNewestFlags()).toEqual(expectedFlags);
    },
  );

  test('a reference that a verified payment has is flagged, ignoring case', async () => {
    await createVerifiedPayment(
      shop,
      await createTestMembership(server, shop),
      { reference: 'ab12' },
    );
    await createPendingPayment(shop, membership, { reference: 'AB12' });

    expect(await fetchNewestFlags()).toEqual(['repeatedReference']);
  });

  test('a reference that another shop has is not flagged', async () => {
    const otherMembership = await createPayableMembership(server);
    await createPendingPayment(otherMembership.shop, otherMembership, {
      reference: '17',
    });
    await createPendingPayment(shop, membership, { reference: '17' });

    expect(await fetchNewestFlags()).toEqual([]);
  });

  test('only the second entry on a membership in a day is flagged', async () => {
    await createPendingPayment(shop, membership);
    await createPendingPayment(shop, membership);

    expect((await fetchQueue(shop.owner)).items).toMatchObject([
      { flags: ['secondEntry'] },
      { flags: [] },
    ]);
  });

  test('instalments recorded together are one entry', async () => {
    await fetchBody(
      requestPayment(shop.collector, membership, {
        instalmentCount: 2,
        reference: '17',
      }),
    );

    expect(await fetchNewestFlags()).toEqual([]);
  });

  test('an entry that replaces a rejected one is not flagged', async () => {
    await requestRejection(
      shop.owner,
      await createPendingPayment(shop, membership, { reference: '17' }),
    );
    await createPendingPayment(shop, membership, { reference: '17' });

    expect(await fetchNewestFlags()).toEqual([]);
  });

  test('cash after an abandoned checkout is not flagged', async () => {
    await startCheckout(membership);
    await createPendingPayment(shop, membership);

    expect(await fetchNewestFlags()).toEqual([]);
  });

  describe('after a rate edit', () => {
    let payment;

    beforeEach(async () => {
      payment = await createPendingPayment(shop, membership);
      await setTestGoldRate(shop, 12100);
    });

    test('the queue flags the entry', async () => {
      expect(await fetchNewestFlags()).toEqual(['rateChanged']);
    });

    test('staff see the flag on the payment', async () => {
      expect((await fetchPayment(shop.owner, payment)).flags).toEqual([
        'rateChanged',
      ]);
    });

    test('the customer sees no flag', async () => {
      expect((await fetchPayment(membership.customer, payment)).flags).toEqual(
        [],
      );
    });
  });
});
