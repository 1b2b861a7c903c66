import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let membership;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop, {
    nomineeName: 'Ravi',
  });
  await createVerifiedPayment(shop, membership);
});

describe('editing', () => {
  const editMembership = changes =>
    fetchBody(shop.manager.patch(`/memberships/${membership.id}`, changes));

  test('a new dueDay moves nextDueDate', async () => {
    expect((await editMembership({ dueDay: 20 })).nextDueDate).toBe(
      '2027-02-20',
    );
  });

  test('omitted fields keep their values', async () => {
    expect(await editMembership({ holderName: 'Kavya' })).toMatchObject({
      holderName: 'Kavya',
      nomineeName: 'Ravi',
      dueDay: 8,
    });
  });

  test('a manager cannot edit their own membership', async () => {
    const { id } = await createTestMembership(server, shop, {
      customer: shop.manager,
    });

    expect(
      getOutcome(
        await shop.manager.patch(`/memberships/${id}`, { dueDay: 20 }),
      ),
    ).toBe('403 PERMISSION_DENIED');
  });
});

describe('an opening balance', () => {
  const correctBalance = (openingInstalments, openingPaidTotal) =>
    shop.manager.put(`/memberships/${membership.id}/opening-balance`, {
      openingInstalments,
      openingPaidTotal,
      openingGrams: 0,
      reason: 'Register typo',
    });

  test('adds to the verified payments', async () => {
    expect(await fetchBody(correctBalance(3, 3000))).toMatchObject({
      paidTotal: 4000,
      instalmentsPaid: 4,
      nextDueDate: '2027-05-08',
    });
  });

  test('can complete the membership', async () => {
    expect((await fetchBody(correctBalance(10, 10000))).status).toBe(
      'completed',
    );
  });

  test('cannot take instalments that payments cover', async () => {
    await createPendingPayment(shop, membership);

    expect(getOutcome(await correctBalance(10, 10000))).toBe(
      '400 VALIDATION_FAILED',
    );
  });

  test('shows its reason to the customer', async () => {
    await correctBalance(3, 3000);

    const { corrections } = await fetchBody(
      membership.customer.get(`/memberships/${membership.id}`),
    );

    expect(corrections).toMatchObject([
      { action: 'membership.openingBalanceCorrected', reason: 'Register typo' },
    ]);
  });
});

describe('a transfer', () => {
  const transferTo = ({ id }) =>
    shop.manager.post(`/memberships/${membership.id}/transfer`, {
      customerId: id,
      reason: 'New number',
    });

  const createRecipient = async () => {
    const recipient = await createTestUser(server);
    await fetchBody(recipient.post('/me/shops', { shopId: shop.id }));
    return recipient;
  };

  test('moves access from the previous customer to the recipient', async () => {
    const recipient = await createRecipient();

    await transferTo(recipient);

    expect((await recipient.get(`/memberships/${membership.id}`)).status).toBe(
      200,
    );
    expect(
      (await membership.customer.get(`/memberships/${membership.id}`)).status,
    ).toBe(403);
  });

  test('notifies both customers', async () => {
    const recipient = await createRecipient();

    await transferTo(recipient);

    const { rows } = await server.context.pool.query(
      "SELECT user_id, type FROM notifications WHERE shop_id = $1 AND type LIKE '%Transferred%' ORDER BY type",
      [shop.id],
    );
    expect(rows).toEqual([
      { user_id: recipient.id, type: 'membershipTransferredIn' },
      { user_id: membership.customerId, type: 'membershipTransferredOut' },
    ]);
  });

  test('needs a customer of the same shop', async () => {
    expect(getOutcome(await transferTo(await createTestUser(server)))).toBe(
      '404 NOT_FOUND',
    );
  });

  test('to the acting manager is denied', async () => {
    await fetchBody(shop.manager.post('/me/shops', { shopId: shop.id }));

    expect(getOutcome(await transferTo(shop.manager))).toBe(
      '403 PERMISSION_DENIED',
    );
  });
});
