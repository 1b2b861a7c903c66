import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestScheme,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createTestShop(server);
});

const fetchAuditPage = query =>
  fetchBody(shop.owner.get('/audit-events', { shopId: shop.id, ...query }));

test('lists who recorded and verified a payment, newest first', async () => {
  const membership = await createTestMembership(server, shop);
  await createVerifiedPayment(shop, membership);

  const { items } = await fetchAuditPage({ limit: 2 });

  expect(items).toMatchObject([
    {
      action: 'payment.verified',
      actorName: 'Rajan',
      membershipId: membership.id,
      passbookNumber: '1',
      details: { amount: 1000 },
    },
    { action: 'payment.recorded', actorName: 'Selvam' },
  ]);
});

test.each([undefined, 'shop'])(
  'continues from the cursor with category %s',
  async category => {
    const { nextCursor } = await fetchAuditPage({ category, limit: 4 });

    expect(
      await fetchAuditPage({ category, cursor: nextCursor }),
    ).toMatchObject({
      items: [{ action: 'shop.created' }],
      nextCursor: null,
    });
  },
);

test('the corrections category omits routine events', async () => {
  const payment = await createVerifiedPayment(
    shop,
    await createTestMembership(server, shop),
  );
  await fetchBody(
    shop.owner.post(`/payments/${payment.id}/reverse`, {
      reason: 'Wrong passbook',
    }),
  );

  const { items } = await fetchAuditPage({ category: 'corrections' });

  expect(items).toMatchObject([{ action: 'payment.reversed' }]);
});

test("a customer appears under the shop's name for them", async () => {
  const customer = await createTestUser(server, { name: 'Account name' });
  const { id: schemeId } = await createTestScheme(shop);
  await fetchBody(
    shop.owner.post('/customers', {
      shopId: shop.id,
      phone: customer.phone,
      name: 'Uma',
    }),
  );
  await fetchBody(customer.post('/memberships', { schemeId }));

  const { items } = await fetchAuditPage();

  expect(items[0]).toMatchObject({
    action: 'membership.requested',
    actorName: 'Uma',
  });
});

test('a person who declines an invitation appears only by phone number', async () => {
  const user = await createTestUser(server, { name: 'Account name' });
  const invitation = await fetchBody(
    shop.owner.post('/staff', {
      shopId: shop.id,
      phone: user.phone,
      role: 'manager',
    }),
  );
  await fetchBody(user.post(`/staff/${invitation.id}/decline`));

  const { items } = await fetchAuditPage();

  expect(items[0]).toMatchObject({
    actorName: null,
    subjectName: null,
    staffPhone: user.phone,
  });
});

test.each([
  "UPDATE audit_events SET details = '{}'",
  'DELETE FROM audit_events',
  'TRUNCATE audit_events',
])('the database refuses %s', async statement => {
  await expect(server.context.pool.query(statement)).rejects.toThrow(
    'audit_events is append-only',
  );
});
