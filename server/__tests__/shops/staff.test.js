import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  createTestStaff,
  generatePhone,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listAuditRows } from './listAuditRows.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createTestShop(server);
});

const fetchStaff = (user, page) =>
  fetchBody(user.get('/staff', { shopId: shop.id, ...page }));

const fetchOwner = async () => ({
  staffRoleId: (await fetchStaff(shop.owner)).items[0].id,
});

const patchRole = ({ staffRoleId }, role) =>
  shop.owner.patch(`/staff/${staffRoleId}`, { role });

const postRevoke = ({ staffRoleId }) =>
  shop.owner.post(`/staff/${staffRoleId}/revoke`);

const postTransfer = ({ staffRoleId }) =>
  shop.owner.post(`/staff/${staffRoleId}/transfer-ownership`);

const putGoldRate = user =>
  user.put('/gold-rate', { shopId: shop.id, rate22k: 6800, rate24k: 7418 });

test('the staff list continues from its cursor', async () => {
  const { nextCursor } = await fetchStaff(shop.owner, { limit: 2 });

  expect(await fetchStaff(shop.owner, { cursor: nextCursor })).toMatchObject({
    items: [{ name: 'Selvam', role: 'collector' }],
    nextCursor: null,
  });
});

describe('changing a role', () => {
  test('applies to the next request', async () => {
    await fetchBody(patchRole(shop.manager, 'collector'));

    expect(getOutcome(await putGoldRate(shop.manager))).toBe(
      '403 PERMISSION_DENIED',
    );
  });

  test('is audited with the previous role', async () => {
    await fetchBody(patchRole(shop.collector, 'manager'));

    expect(await listAuditRows(server, shop, 'staff.roleChanged')).toEqual([
      {
        actorId: shop.owner.id,
        details: { role: 'manager', previousRole: 'collector' },
      },
    ]);
  });

  test('cannot create a second owner', async () => {
    expect(getOutcome(await patchRole(shop.manager, 'owner'))).toBe(
      '400 VALIDATION_FAILED',
    );
  });

  test('is refused for the owner', async () => {
    expect(getOutcome(await patchRole(await fetchOwner(), 'manager'))).toBe(
      '409 OWNER_ROLE_PROTECTED',
    );
  });

  test('is refused for a revoked role', async () => {
    await fetchBody(postRevoke(shop.collector));

    expect(getOutcome(await patchRole(shop.collector, 'manager'))).toBe(
      '404 NOT_FOUND',
    );
  });
});

describe('revoking', () => {
  test('ends access on the next request', async () => {
    await fetchBody(postRevoke(shop.manager));

    expect(getOutcome(await putGoldRate(shop.manager))).toBe(
      '403 NO_SHOP_ACCESS',
    );
  });

  test('twice writes one audit row', async () => {
    await fetchBody(postRevoke(shop.manager));
    await fetchBody(postRevoke(shop.manager));

    expect(await listAuditRows(server, shop, 'staff.revoked')).toEqual([
      { actorId: shop.owner.id, details: { role: 'manager' } },
    ]);
  });

  test('is refused for the owner', async () => {
    expect(getOutcome(await postRevoke(await fetchOwner()))).toBe(
      '409 OWNER_ROLE_PROTECTED',
    );
  });
});

describe('after an ownership transfer', () => {
  beforeEach(() => fetchBody(postTransfer(shop.manager)));

  test('the owner and the manager have swapped roles', async () => {
    expect((await fetchStaff(shop.manager)).items).toMatchObject([
      { name: 'Rajan', role: 'manager' },
      { name: 'Divya', role: 'owner' },
      { name: 'Selvam', role: 'collector' },
    ]);
  });

  test('the shop has the new ownerId', async () => {
    expect((await fetchBody(shop.owner.get(`/shops/${shop.id}`))).ownerId).toBe(
      shop.manager.id,
    );
  });

  test('the new owner is notified', async () => {
    expect(
      (await fetchBody(shop.manager.get('/notifications'))).items[0].type,
    ).toBe('ownershipTransferred');
  });

  test('the audit row has the previous owner as its actor', async () => {
    expect(
      await listAuditRows(server, shop, 'staff.ownershipTransferred'),
    ).toMatchObject([{ actorId: shop.owner.id }]);
  });
});

describe('ownership cannot go to', () => {
  test('a collector', async () => {
    expect(getOutcome(await postTransfer(shop.collector))).toBe(
      '409 ACTIVE_MANAGER_REQUIRED',
    );
  });

  test('an invited manager', async () => {
    const { id } = await fetchBody(
      shop.owner.post('/staff', {
        shopId: shop.id,
        phone: generatePhone(),
        role: 'manager',
      }),
    );

    expect(getOutcome(await postTransfer({ staffRoleId: id }))).toBe(
      '409 ACTIVE_MANAGER_REQUIRED',
    );
  });

  test('a manager who requested deletion', async () => {
    await fetchBody(
      shop.manager.post('/me/deletion', { confirmation: 'DELETE' }),
    );

    expect(getOutcome(await postTransfer(shop.manager))).toBe(
      '409 ACTIVE_MANAGER_REQUIRED',
    );
  });

  test('two managers in parallel', async () => {
    const secondManager = await createTestStaff(server, shop, 'manager', 'Uma');

    const responses = await Promise.all(
      [shop.manager, secondManager].map(postTransfer),
    );

    expect(responses.map(getOutcome).sort()).toEqual([
      '200',
      '403 PERMISSION_DENIED',
    ]);
  });
});
