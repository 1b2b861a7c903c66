import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestScheme,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  fetchMembership,
  FIXED_SCHEME,
  FLEXIBLE_SCHEME,
  GOLD_SCHEME,
} from '../../../dev/testing/fixtures.js';
import { fetchAllItems } from '../support/fetchAllItems.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const patchScheme = (schemeId, changes) =>
  shop.owner.patch(`/schemes/${schemeId}`, changes);

beforeEach(async () => {
  shop = await createTestShop(server);
});

describe('creating a scheme', () => {
  test('defaults to active with no bonus', async () => {
    expect(await createTestScheme(shop)).toMatchObject({
      status: 'active',
      bonusPercent: 0,
      bonusRule: null,
    });
  });

  test.each([
    [{ instalment: null }, { instalment: 'REQUIRED' }],
    [{ type: 'flexibleAmount' }, { minInstalment: 'REQUIRED' }],
    [
      { type: 'goldWeight', minInstalment: 500 },
      { instalment: 'ONE_AMOUNT_ONLY', minInstalment: 'ONE_AMOUNT_ONLY' },
    ],
    [{ type: 'lottery' }, { type: 'INVALID_VALUE' }],
    [{ instalment: 10.005 }, { instalment: 'INVALID_AMOUNT' }],
    [{ months: 61 }, { months: 'INVALID_MONTHS' }],
    [{ bonusPercent: 301 }, { bonusPercent: 'INVALID_BONUS_PERCENT' }],
  ])('rejects %j', async (fields, expectedErrors) => {
    const response = await shop.owner.post('/schemes', {
      shopId: shop.id,
      ...FIXED_SCHEME,
      ...fields,
    });

    expect(response.body.error.details.fieldErrors).toEqual(expectedErrors);
  });
});

describe('editing a scheme', () => {
  test('keeps the omitted fields', async () => {
    const scheme = await createTestScheme(shop, {
      ...FIXED_SCHEME,
      bonusPercent: 100,
      bonusRule: '11 + 1',
      status: 'archived',
    });

    expect(await fetchBody(patchScheme(scheme.id, { months: 12 }))).toEqual({
      ...scheme,
      months: 12,
    });
  });

  test('replaces minInstalment with a new instalment', async () => {
    const scheme = await createTestScheme(shop, GOLD_SCHEME);

    expect(
      await fetchBody(patchScheme(scheme.id, { instalment: 2000 })),
    ).toMatchObject({ instalment: 2000, minInstalment: null });
  });

  test('rejects a type that does not allow the stored amount', async () => {
    const scheme = await createTestScheme(shop);

    const response = await patchScheme(scheme.id, { type: 'flexibleAmount' });

    expect(response.body.error.details.fieldErrors).toEqual({
      minInstalment: 'REQUIRED',
    });
  });

  test('leaves the terms of existing memberships unchanged', async () => {
    const membership = await createTestMembership(server, shop);

    await fetchBody(
      patchScheme(membership.schemeId, {
        name: 'Monthly 6',
        instalment: 2000,
        months: 6,
      }),
    );

    expect(await fetchMembership(shop, membership)).toMatchObject({
      schemeName: 'Monthly 11',
      instalment: 1000,
      months: 11,
    });
  });

  test('audits the old and new figures', async () => {
    const scheme = await createTestScheme(shop);

    await fetchBody(patchScheme(scheme.id, { instalment: 2000 }));

    const { rows } = await server.context.pool.query(
      'SELECT action, details FROM audit_events WHERE entity_id = $1 ORDER BY id',
      [scheme.id],
    );
    expect(rows).toMatchObject([
      { action: 'scheme.created', details: { instalment: 1000 } },
      { action: 'scheme.updated', details: { instalment: 2000 } },
    ]);
  });
});

test("an archived scheme's memberships still accept payments", async () => {
  const membership = await createTestMembership(server, shop);

  await fetchBody(patchScheme(membership.schemeId, { status: 'archived' }));

  expect(await createVerifiedPayment(shop, membership)).toMatchObject({
    status: 'verified',
  });
});

describe('the scheme list', () => {
  const fetchNames = async caller =>
    (await fetchAllItems(caller, '/schemes', { shopId: shop.id })).map(
      ({ name }) => name,
    );

  beforeEach(async () => {
    await createTestScheme(shop, { ...FIXED_SCHEME, status: 'archived' });
    await createTestScheme(shop, FLEXIBLE_SCHEME);
    await createTestScheme(shop, GOLD_SCHEME);
  });

  test('gives staff the archived schemes last', async () => {
    expect(await fetchNames(shop.manager)).toEqual([
      'Flexi 11',
      'Gold Weight 11',
      'Monthly 11',
    ]);
  });

  test('gives other users only the active schemes', async () => {
    expect(await fetchNames(await createTestUser(server))).toEqual([
      'Flexi 11',
      'Gold Weight 11',
    ]);
  });
});
