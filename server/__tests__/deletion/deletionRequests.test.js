import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import {
  fetchNotifications,
  requestDeletion,
  runJobsAt,
  signInAgain,
} from '../../../dev/testing/notificationFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let membership;
let customer;
let payment;

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop);
  customer = membership.customer;
  payment = await createVerifiedPayment(shop, membership);
});

const cancelDeletion = async user => {
  const signedInUser = await signInAgain(server, user);
  await fetchBody(signedInUser.delete('/me/deletion'));
  return signedInUser;
};

test('the preview lists open memberships with their passbook numbers and balances', async () => {
  expect(await fetchBody(customer.get('/me/deletion'))).toMatchObject({
    erasureDate: '2027-01-29',
    memberships: [
      { shopName: 'Test Jewels', passbookNumber: '1', paidTotal: 1000 },
    ],
  });
});

test.each(['delete', '', undefined])(
  'the confirmation %p is refused',
  async confirmation => {
    const response = await customer.post('/me/deletion', { confirmation });

    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
  },
);

test("the request revokes the tokens of the user's other phones", async () => {
  await requestDeletion(await signInAgain(server, customer));

  expect(getOutcome(await customer.get('/me'))).toBe('401 UNAUTHENTICATED');
});

test("a staff member's request tells the owner", async () => {
  await requestDeletion(shop.collector);

  expect(
    await fetchNotifications(shop.owner, 'deletionRequested'),
  ).toMatchObject([{ title: 'A staff member is deleting their data' }]);
});

describe("after a customer's request", () => {
  beforeEach(() => requestDeletion(customer));

  test.each(['owner', 'manager'])('the %s is told', async role => {
    expect(
      await fetchNotifications(shop[role], 'deletionRequested'),
    ).toMatchObject([
      { parameters: { customerId: customer.id, erasureDate: '2027-01-29' } },
    ]);
  });

  test('a new sign-in cannot read Home', async () => {
    const user = await signInAgain(server, customer);

    expect(getOutcome(await user.get('/home'))).toBe('403 DELETION_PENDING');
  });

  test('the customer gets no new notifications', async () => {
    await createVerifiedPayment(shop, membership);

    const user = await cancelDeletion(customer);

    expect(await fetchNotifications(user, 'paymentVerified')).toMatchObject([
      { parameters: { paymentId: payment.id } },
    ]);
  });

  test('cancelling prevents the erasure', async () => {
    const user = await cancelDeletion(customer);

    await runJobsAt(server, '2027-02-15');

    expect(await fetchBody(user.get('/me'))).toMatchObject({
      name: 'Meena',
      deletionRequestedAt: null,
    });
  });

  test('cancelling tells the shop', async () => {
    await cancelDeletion(customer);

    expect(
      await fetchNotifications(shop.owner, 'deletionCancelled'),
    ).toHaveLength(1);
  });
});

test('the owner of a shop with an open membership is refused', async () => {
  const response = await shop.owner.post('/me/deletion', {
    confirmation: 'DELETE',
  });

  expect(getOutcome(response)).toBe('409 SHOP_HAS_OPEN_MEMBERSHIPS');
});

describe('after the request of an owner who closed every membership', () => {
  beforeEach(async () => {
    await fetchBody(
      shop.owner.post(`/memberships/${membership.id}/close`, {
        settlementType: 'refund',
      }),
    );
    await requestDeletion(shop.owner);
  });

  test('the shop is not found by its code', async () => {
    expect((await customer.get(`/shops/by-code/${shop.code}`)).status).toBe(
      404,
    );
  });

  test('the shop is read-only', async () => {
    const response = await shop.manager.put('/gold-rate', {
      shopId: shop.id,
      rate22k: 12000,
      rate24k: 13000,
    });

    expect(getOutcome(response)).toBe('409 SHOP_ARCHIVED');
  });

  test("customers keep their bills after the owner's erasure", async () => {
    await runJobsAt(server, '2027-02-15');

    expect(getOutcome(await customer.get(`/bills/${payment.bill.id}`))).toBe(
      '200',
    );
  });

  test('cancelling restores the shop', async () => {
    await cancelDeletion(shop.owner);

    expect((await customer.get(`/shops/by-code/${shop.code}`)).status).toBe(
      200,
    );
  });
});
