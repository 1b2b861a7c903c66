import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  createTestUser,
  generatePhone,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listAuditRows } from './listAuditRows.js';

const server = setUpTestServer();
let shop;
let invitee;
let invitation;

const postInvitation = (phone, role = 'collector') =>
  shop.owner.post('/staff', { shopId: shop.id, phone, role });

const postAction = (user, action) =>
  user.post(`/staff/${invitation.id}/${action}`);

const getShopPath = (user, path) => user.get(path, { shopId: shop.id });

const findListedInvitee = async () => {
  const { items } = await fetchBody(getShopPath(shop.owner, '/staff'));
  return items.find(({ id }) => id === invitation.id);
};

beforeEach(async () => {
  shop = await createTestShop(server);
  invitee = await createTestUser(server, { name: 'Kavya' });
  invitation = await fetchBody(postInvitation(invitee.phone));
});

test('an invitation grants no access', async () => {
  expect(getOutcome(await getShopPath(invitee, '/dashboard'))).toBe(
    '403 NO_SHOP_ACCESS',
  );
});

test('accepting grants access', async () => {
  await fetchBody(postAction(invitee, 'accept'));

  expect(getOutcome(await getShopPath(invitee, '/dashboard'))).toBe('200');
});

test('the invitee is notified', async () => {
  const { items } = await fetchBody(invitee.get('/notifications'));

  expect(items).toMatchObject([{ type: 'staffInvited', shopId: shop.id }]);
});

test("the staff list withholds the account's name before acceptance", async () => {
  expect(await findListedInvitee()).toMatchObject({
    name: null,
    phone: invitee.phone,
    status: 'invited',
  });
});

test("the staff list has the account's name after acceptance", async () => {
  await fetchBody(postAction(invitee, 'accept'));

  expect(await findListedInvitee()).toMatchObject({
    name: 'Kavya',
    status: 'active',
  });
});

test('the audit log withholds the name of a user who declined', async () => {
  await fetchBody(postAction(invitee, 'decline'));

  const auditLog = await fetchBody(getShopPath(shop.owner, '/audit-events'));

  expect(JSON.stringify(auditLog)).not.toContain('Kavya');
});

test('a number with no account has the invitation after its first sign-in', async () => {
  const phone = generatePhone();
  await fetchBody(postInvitation(phone));

  const { staffRoles } = await createTestUser(server, { phone });

  expect(staffRoles).toMatchObject([
    { shopName: 'Test Jewels', status: 'invited' },
  ]);
});

test.each(['owner', 'manager'])(
  "the %s's number cannot be invited",
  async role => {
    expect(getOutcome(await postInvitation(shop[role].phone))).toBe(
      '409 STAFF_ALREADY_EXISTS',
    );
  },
);

test('a declined invitation leaves the staff list', async () => {
  await fetchBody(postAction(invitee, 'decline'));

  expect(await findListedInvitee()).toBeUndefined();
});

test('a user who declined can be invited again in another role', async () => {
  await fetchBody(postAction(invitee, 'decline'));

  expect(
    await fetchBody(postInvitation(invitee.phone, 'manager')),
  ).toMatchObject({ role: 'manager', status: 'invited' });
});

test('a withdrawn invitation cannot be accepted', async () => {
  await fetchBody(postAction(shop.owner, 'revoke'));

  expect(getOutcome(await postAction(invitee, 'accept'))).toBe(
    '409 INVITATION_NOT_PENDING',
  );
});

test('an invitation to an archived shop cannot be accepted', async () => {
  await fetchBody(shop.owner.post('/me/deletion', { confirmation: 'DELETE' }));

  expect(getOutcome(await postAction(invitee, 'accept'))).toBe(
    '409 SHOP_ARCHIVED',
  );
});

test.each([
  ['accept', 'staff.accepted'],
  ['decline', 'staff.declined'],
])('%s is audited as %s', async (action, auditAction) => {
  await fetchBody(postAction(invitee, action));

  expect(await listAuditRows(server, shop, auditAction)).toContainEqual({
    actorId: invitee.id,
    details: { role: 'collector' },
  });
});
