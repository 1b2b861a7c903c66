import { randomUUID } from 'node:crypto';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createTestShop(server);
});

const postShop = settings =>
  shop.owner.post('/shops', { name: 'Kaveri', ...settings });

describe('POST /shops', () => {
  test('the code has 6 characters and none of 0, O, 1 and I', async () => {
    const shops = await Promise.all(
      Array.from({ length: 30 }, () => fetchBody(postShop())),
    );

    expect(
      shops.filter(({ code }) => !/^[A-HJ-NP-Z2-9]{6}$/.test(code)),
    ).toEqual([]);
  });

  test('the creator is the active owner', async () => {
    const { staffRoles } = await fetchBody(shop.owner.get('/me'));

    expect(staffRoles).toMatchObject([
      { shopId: shop.id, role: 'owner', status: 'active' },
    ]);
  });

  test('online payment starts disabled', () => {
    expect(shop).toMatchObject({ onlinePayEnabled: false, paymentMethods: [] });
  });

  test.each(['27AAPFU0939F1ZV', ' 27 aapfu0939f 1zv '])(
    'accepts GSTIN "%s"',
    async gstin => {
      expect((await fetchBody(postShop({ gstin }))).gstin).toBe(
        '27AAPFU0939F1ZV',
      );
    },
  );

  test.each([
    '27AAPFU0939F1ZO',
    '27AAPFU9039F1ZV',
    '27AAPFU0939F1Z',
    'AAAAAAAAAAAAAAA',
  ])('rejects GSTIN %s', async gstin => {
    const { body } = await postShop({ gstin });

    expect(body.error.details.fieldErrors).toEqual({ gstin: 'INVALID_GSTIN' });
  });

  test('a landline is stored in E.164 form', async () => {
    expect((await fetchBody(postShop({ phone: '0452-2345678' }))).phone).toBe(
      '+914522345678',
    );
  });

  test('a logo that was never uploaded is rejected', async () => {
    const { body } = await postShop({ logoUrl: `/images/${randomUUID()}` });

    expect(body.error.details.fieldErrors).toEqual({
      logoUrl: 'INVALID_VALUE',
    });
  });
});

describe('GET /shops/by-code/:code', () => {
  const getByCode = code =>
    shop.collector.get(`/shops/by-code/${encodeURIComponent(code)}`);

  test('ignores case and spaces', async () => {
    const typedCode = [...shop.code.toLowerCase()].join(' ');

    expect((await fetchBody(getByCode(typedCode))).id).toBe(shop.id);
  });

  test('an unknown code is not found', async () => {
    expect(getOutcome(await getByCode('000000'))).toBe('404 SHOP_NOT_FOUND');
  });

  test('an archived shop is not found', async () => {
    await fetchBody(
      shop.owner.post('/me/deletion', { confirmation: 'DELETE' }),
    );

    expect(getOutcome(await getByCode(shop.code))).toBe('404 SHOP_NOT_FOUND');
  });
});

describe('GET /me/staff-shops', () => {
  const fetchStaffShops = (user = shop.owner) =>
    fetchBody(user.get('/me/staff-shops'));

  test("returns each shop's collection and their sum", async () => {
    const secondShop = {
      ...(await fetchBody(postShop())),
      owner: shop.owner,
      collector: shop.owner,
    };
    for (const payee of [shop, shop, secondShop]) {
      await createVerifiedPayment(
        payee,
        await createTestMembership(server, payee),
      );
    }

    expect(await fetchStaffShops()).toMatchObject({
      collectedToday: 3000,
      shops: [
        { name: 'Test Jewels', collectedToday: 2000 },
        { name: 'Kaveri', collectedToday: 1000 },
      ],
    });
  });

  test('a pending payment is not a collection', async () => {
    await createPendingPayment(shop, await createTestMembership(server, shop));

    expect((await fetchStaffShops()).collectedToday).toBe(0);
  });

  test('the collection resets at midnight in India', async () => {
    await createVerifiedPayment(shop, await createTestMembership(server, shop));

    await setClock(server, '2027-01-08T18:30:00Z');

    expect((await fetchStaffShops()).collectedToday).toBe(0);
  });

  test('omits a shop whose invitation is not accepted', async () => {
    const invitee = await createTestUser(server);
    await fetchBody(
      shop.owner.post('/staff', {
        shopId: shop.id,
        phone: invitee.phone,
        role: 'manager',
      }),
    );

    expect((await fetchStaffShops(invitee)).shops).toEqual([]);
  });

  test('omits a shop that revoked the role', async () => {
    await fetchBody(
      shop.owner.post(`/staff/${shop.manager.staffRoleId}/revoke`),
    );

    expect((await fetchStaffShops(shop.manager)).shops).toEqual([]);
  });
});
