import pg from 'pg';
import { createApiClient, fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  fetchMembership,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  requestDeletion,
  runJobsAt,
  signInAgain,
} from '../../../dev/testing/notificationFixtures.js';
import { createTestDesign } from '../support/catalogueFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// Each personal value and free text in these tests contains this marker.
const MARKER = 'Zqx';

const server = setUpTestServer();
let shop;
let customer;
let membership;

beforeEach(async () => {
  shop = await createTestShop(server);
  customer = await createTestUser(server);
  membership = await createTestMembership(server, shop, { customer });
});

const runErasure = () => runJobsAt(server, '2027-01-29', '12:00');

const eraseUser = async user => {
  await requestDeletion(user);
  await runErasure();
};

const listTablesContaining = async (...texts) => {
  const { pool } = server.context;
  const { rows: tables } = await pool.query(
    `SELECT schemaname, tablename FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = [schemaname, tablename].map(pg.escapeIdentifier).join('.');
    const { rowCount } = await pool.query(
      `SELECT FROM ${table} table_row WHERE table_row::text ILIKE ANY($1)`,
      [texts.map(text => `%${text}%`)],
    );
    if (rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
};

const postAsOwner = (path, body) => fetchBody(shop.owner.post(path, body));

const createCustomerWithFreeText = async () => {
  const user = await createTestUser(server, {
    name: `${MARKER} name`,
    city: `${MARKER} city`,
    pushToken: `${MARKER} token`,
  });
  const reason = `${MARKER} called from ${user.phone}`;
  await postAsOwner('/customers', {
    shopId: shop.id,
    phone: user.phone,
    name: `${MARKER} record`,
    address: `${MARKER} street`,
  });

  const closed = await createTestMembership(server, shop, {
    customer: user,
    holderName: `${MARKER} holder`,
    nomineeName: `${MARKER} nominee`,
  });
  const rejectedPayment = await createPendingPayment(shop, closed, {
    reference: `${MARKER} reference`,
  });
  await postAsOwner(`/payments/${rejectedPayment.id}/reject`, { reason });
  const reversedPayment = await createVerifiedPayment(shop, closed);
  await postAsOwner(`/payments/${reversedPayment.id}/reverse`, { reason });
  const settlement = { settlementType: 'refund', note: reason };
  await postAsOwner(`/memberships/${closed.id}/close`, settlement);
  await postAsOwner(`/memberships/${closed.id}/reopen`, { reason });
  await postAsOwner(`/memberships/${closed.id}/close`, settlement);

  const transferred = await createTestMembership(server, shop, {
    customer: user,
    holderName: 'Meena',
  });
  await postAsOwner(`/memberships/${transferred.id}/transfer`, {
    customerId: customer.id,
    reason,
  });

  const joinScheme = holderName =>
    fetchBody(
      user.post('/memberships', { schemeId: closed.schemeId, holderName }),
    );
  const rejected = await joinScheme(`${MARKER} first`);
  await postAsOwner(`/memberships/${rejected.id}/reject`, { reason });
  await joinScheme(`${MARKER} second`);
  await joinScheme(`${MARKER} third`);
  return user;
};

test("no table contains an erased customer's phone number, names or free text", async () => {
  const user = await createCustomerWithFreeText();
  const personalTexts = [MARKER, user.phone.slice(3)];
  await requestDeletion(user);
  // A recent OTP, which the job that deletes expired credentials keeps.
  await setClock(server, '2027-01-29T11:55:00+05:30');
  await fetchBody(
    createApiClient(server).post('/auth/otp/send', { phone: user.phone }),
  );
  expect(await listTablesContaining(...personalTexts)).toEqual(
    expect.arrayContaining([
      'membership_notes',
      'memberships',
      'otp_challenges',
      'otp_sends',
      'payments',
      'settlements',
      'shop_customers',
      'users',
    ]),
  );

  await runErasure();

  expect(await listTablesContaining(...personalTexts)).toEqual([]);
});

test('no table contains the phone number that an erased owner published for the shop', async () => {
  const { phone } = shop.owner;
  const digits = phone.slice(3);
  await fetchBody(
    shop.owner.patch(`/shops/${shop.id}`, {
      phone,
      upiId: `${digits}@example`,
    }),
  );
  await createVerifiedPayment(shop, membership);
  await postAsOwner('/broadcasts', {
    shopId: shop.id,
    title: 'Offer',
    body: `Call ${digits}`,
  });
  await postAsOwner(`/memberships/${membership.id}/close`, {
    settlementType: 'refund',
  });

  await eraseUser(shop.owner);

  expect(await listTablesContaining(digits)).toEqual([]);
});

test.each(['auth_tokens', 'favourites', 'notifications'])(
  "the user's rows in %s are deleted",
  async tableName => {
    const design = await createTestDesign(shop);
    await fetchBody(customer.put(`/favourites/${design.id}`));
    await requestDeletion(customer);
    await signInAgain(server, customer);

    await runErasure();

    const { rowCount } = await server.context.pool.query(
      `SELECT FROM ${tableName} WHERE user_id = $1`,
      [customer.id],
    );
    expect(rowCount).toBe(0);
  },
);

test("the shop's report is unchanged", async () => {
  await createVerifiedPayment(shop, membership);
  await createPendingPayment(shop, membership);
  const fetchReport = () =>
    fetchBody(
      shop.owner.get('/reports', { shopId: shop.id, date: '2027-01-08' }),
    );
  const originalReport = await fetchReport();

  await eraseUser(customer);

  expect(await fetchReport()).toEqual({
    ...originalReport,
    collectedTotal: 1000,
    pendingTotal: 1000,
  });
});

test('the membership, its payment and its bill remain under "Deleted user"', async () => {
  await createVerifiedPayment(shop, membership);

  await eraseUser(customer);

  expect(await fetchMembership(shop, membership)).toMatchObject({
    holderName: 'Deleted user',
    customerPhone: null,
    paidTotal: 1000,
    payments: [{ bill: { number: `${shop.code}-2027-0001` } }],
  });
});

test('nothing is erased before 21 days have passed', async () => {
  await requestDeletion(customer);

  await runJobsAt(server, '2027-01-29', '10:59');

  expect((await fetchMembership(shop, membership)).holderName).toBe('Meena');
});

test("an erased collector's role is revoked", async () => {
  await eraseUser(shop.collector);

  const { rows } = await server.context.pool.query(
    'SELECT status FROM staff_roles WHERE id = $1',
    [shop.collector.staffRoleId],
  );
  expect(rows).toEqual([{ status: 'revoked' }]);
});

test('the phone number signs in to a new, empty account', async () => {
  await eraseUser(customer);

  const user = await signInAgain(server, customer);

  expect(await fetchBody(user.get('/home'))).toEqual({ shops: [] });
});
