import { addTestCustomer } from '../../../dev/testing/enrolmentFixtures.js';
import {
  createTestMembership,
  createTestShop,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let membership;

const runStatement = (text, ...values) =>
  server.context.pool.query(text, values);

const listTerms = async (customerId, field) => {
  const { rows } = await runStatement(
    'SELECT term FROM search_terms WHERE customer_id = $1 AND starts_with(term, $2) ORDER BY term',
    customerId,
    field,
  );
  return rows.map(({ term }) => term);
};

beforeEach(async () => {
  shop = await createTestShop(server);
  membership = await createTestMembership(server, shop, {
    holderName: 'Kavya',
  });
});

test("renaming a customer replaces their name's terms", async () => {
  await runStatement(
    "UPDATE shop_customers SET name = 'Uma V' WHERE user_id = $1",
    membership.customerId,
  );

  expect(await listTerms(membership.customerId, 'name')).toEqual([
    'name: kavya',
    'name: uma v',
    'name: v uma',
  ]);
});

test("renaming a holder replaces the holder's terms", async () => {
  await runStatement(
    "UPDATE memberships SET holder_name = 'Devi' WHERE id = $1",
    membership.id,
  );

  expect(await listTerms(membership.customerId, 'name')).toEqual([
    'name: devi',
    'name: meena',
  ]);
});

test("a transfer moves the membership's terms to the recipient", async () => {
  const recipient = await addTestCustomer(shop);

  await runStatement(
    'UPDATE memberships SET customer_id = $2 WHERE id = $1',
    membership.id,
    recipient.id,
  );

  expect(await listTerms(membership.customerId, 'passbook')).toEqual([]);
  expect(await listTerms(recipient.id, 'passbook')).toEqual(['passbook: 1']);
});

test('erasing a phone deletes its terms', async () => {
  await runStatement(
    'UPDATE users SET phone = NULL, erased_at = created_at WHERE id = $1',
    membership.customerId,
  );

  expect(await listTerms(membership.customerId, 'phone')).toEqual([]);
});

test('deleting a customer deletes their terms', async () => {
  const { id } = await addTestCustomer(shop);

  await runStatement('DELETE FROM shop_customers WHERE user_id = $1', id);

  expect(await listTerms(id, '')).toEqual([]);
});
