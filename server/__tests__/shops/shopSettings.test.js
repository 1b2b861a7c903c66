import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import { createTestShop } from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listAuditRows } from './listAuditRows.js';

const UPI_SETTINGS = { upiId: 'shop@example', onlinePayEnabled: true };

const patchShop = (shop, changes) =>
  shop.owner.patch(`/shops/${shop.id}`, changes);

describe('with a payment gateway', () => {
  const server = setUpTestServer();

  test('an omitted field keeps its value', async () => {
    const shop = await createTestShop(server, UPI_SETTINGS);

    expect(await fetchBody(patchShop(shop, { name: 'Kaveri' }))).toMatchObject({
      name: 'Kaveri',
      upiId: 'shop@example',
      onlinePayEnabled: true,
    });
  });

  test('blank text clears an optional field', async () => {
    const shop = await createTestShop(server, { address: 'Madurai' });

    expect(
      (await fetchBody(patchShop(shop, { address: ' ' }))).address,
    ).toBeNull();
  });

  test('the audit row names the changed fields without their values', async () => {
    const shop = await createTestShop(server);

    await fetchBody(
      patchShop(shop, { name: shop.name, upiId: 'shop@example' }),
    );

    expect(await listAuditRows(server, shop, 'shop.edited')).toEqual([
      { actorId: shop.owner.id, details: { changedFields: ['upiId'] } },
    ]);
  });

  test.each([
    [{ onlinePayEnabled: true }, ['gateway']],
    [UPI_SETTINGS, ['gateway', 'upi']],
    [{ upiId: 'shop@example' }, []],
  ])('%j gives the payment methods %j', async (changes, expectedMethods) => {
    const shop = await createTestShop(server);

    expect((await fetchBody(patchShop(shop, changes))).paymentMethods).toEqual(
      expectedMethods,
    );
  });
});

describe('without a payment gateway', () => {
  const server = setUpTestServer({ paymentGateway: null });

  test('a UPI ID is sufficient for online payment', async () => {
    expect((await createTestShop(server, UPI_SETTINGS)).paymentMethods).toEqual(
      ['upi'],
    );
  });

  test('online payment cannot be enabled without a UPI ID', async () => {
    const response = await patchShop(await createTestShop(server), {
      onlinePayEnabled: true,
    });

    expect(getOutcome(response)).toBe('409 ONLINE_PAY_UNAVAILABLE');
  });

  test('the UPI ID cannot be removed while online payment is enabled', async () => {
    const response = await patchShop(
      await createTestShop(server, UPI_SETTINGS),
      { upiId: null },
    );

    expect(getOutcome(response)).toBe('409 ONLINE_PAY_UNAVAILABLE');
  });
});
