import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import { addTestCustomer } from '../../../dev/testing/enrolmentFixtures.js';
import {
  createTestMembership,
  createTestShop,
  createTestUser,
} from '../../../dev/testing/fixtures.js';
import { fetchAllItems } from '../support/fetchAllItems.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const fetchCustomers = () =>
  fetchAllItems(shop.owner, '/customers', { shopId: shop.id });

const requestCustomer = customerId =>
  shop.owner.get(`/customers/${customerId}`, { shopId: shop.id });

const patchCustomer = (customerId, changes) =>
  shop.owner.patch(`/customers/${customerId}`, { shopId: shop.id, ...changes });

beforeEach(async () => {
  shop = await createTestShop(server);
});

describe('adding a customer', () => {
  test("reveals nothing from an existing account's profile", async () => {
    const { id, phone } = await createTestUser(server, {
      name: 'Private Name',
      city: 'Salem',
      locale: 'ta',
    });

    expect(await addTestCustomer(shop, { phone, name: 'Uma' })).toEqual({
      id,
      shopId: shop.id,
      phone,
      name: 'Uma',
      address: null,
    });
  });

  test("does not overwrite the account's name", async () => {
    const user = await createTestUser(server, { name: 'Private Name' });

    await addTestCustomer(shop, { phone: user.phone, name: 'Uma' });

    expect(await fetchBody(user.get('/me'))).toMatchObject({
      name: 'Private Name',
    });
  });

  test('links the account that later signs in with the number', async () => {
    const customer = await addTestCustomer(shop);

    expect((await createTestUser(server, { phone: customer.phone })).id).toBe(
      customer.id,
    );
  });

  test('a second time returns the existing record', async () => {
    const customer = await addTestCustomer(shop, { name: 'Uma' });

    expect(
      await addTestCustomer(shop, { phone: customer.phone, name: 'Devi' }),
    ).toEqual(customer);
  });
});

describe('editing a customer', () => {
  test.each([
    [{ name: 'Uma V' }, { name: 'Uma V', address: 'Salem' }],
    [{ address: '' }, { name: 'Uma', address: null }],
  ])('with %j changes only that field', async (changes, expectedFields) => {
    const { id } = await addTestCustomer(shop, {
      name: 'Uma',
      address: 'Salem',
    });

    await fetchBody(patchCustomer(id, changes));

    expect(await fetchBody(requestCustomer(id))).toMatchObject(expectedFields);
  });

  test("leaves another shop's record unchanged", async () => {
    const otherShop = await createTestShop(server);
    const { id, phone } = await addTestCustomer(shop);
    await addTestCustomer(otherShop, { phone, name: 'Uma' });

    await fetchBody(patchCustomer(id, { name: 'Devi' }));

    expect(
      await fetchAllItems(otherShop.owner, '/customers', {
        shopId: otherShop.id,
      }),
    ).toMatchObject([{ name: 'Uma' }]);
  });
});

test("another shop's customer is not found", async () => {
  const { id } = await addTestCustomer(await createTestShop(server));

  expect(getOutcome(await requestCustomer(id))).toBe('404 NOT_FOUND');
});

test('a customer embeds only their memberships in the shop', async () => {
  const { id, customer } = await createTestMembership(server, shop);
  await createTestMembership(server, await createTestShop(server), {
    customer,
  });

  expect(
    (await fetchBody(requestCustomer(customer.id))).memberships,
  ).toMatchObject([{ id }]);
});

test('the list is in name order, ignoring case, across pages', async () => {
  for (const name of ['Uma', 'கௌரி', 'devi', 'Anbu', 'devi', 'அன்பு']) {
    await addTestCustomer(shop, { name });
  }

  expect((await fetchCustomers()).map(({ name }) => name)).toEqual([
    'Anbu',
    'devi',
    'devi',
    'Uma',
    'அன்பு',
    'கௌரி',
  ]);
});

test("a list item summarizes the customer's open memberships", async () => {
  const { customer, schemeId } = await createTestMembership(server, shop);
  await fetchBody(customer.post('/memberships', { schemeId }));

  expect(await fetchCustomers()).toMatchObject([
    {
      passbookNumbers: ['1', '2'],
      nextDueDate: '2027-01-08',
      hasJoinRequest: true,
    },
  ]);
});

describe('an erased customer', () => {
  let customerId;

  beforeEach(async () => {
    ({ customerId } = await createTestMembership(server, shop));
    await server.context.pool.query(
      'UPDATE users SET phone = NULL, erased_at = created_at WHERE id = $1',
      [customerId],
    );
  });

  test('is readable with their memberships', async () => {
    expect(await fetchBody(requestCustomer(customerId))).toMatchObject({
      phone: null,
      memberships: [{ passbookNumber: '1' }],
    });
  });

  test('cannot be edited', async () => {
    expect(getOutcome(await patchCustomer(customerId, { name: 'Meena' }))).toBe(
      '404 NOT_FOUND',
    );
  });
});
