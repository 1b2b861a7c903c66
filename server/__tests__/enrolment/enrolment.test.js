import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import { createJoinRequest } from '../../../dev/testing/enrolmentFixtures.js';
import {
  createTestMembership,
  createTestScheme,
  createTestShop,
  createTestUser,
  createVerifiedPayment,
  fetchMembership,
  setClock,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

const listNotificationTypes = async user => {
  const { rows } = await server.context.pool.query(
    'SELECT type FROM notifications WHERE user_id = $1',
    [user.id],
  );
  return rows.map(({ type }) => type);
};

beforeEach(async () => {
  shop = await createTestShop(server);
});

describe('a join request', () => {
  let membership;

  const repeatRequest = fields =>
    membership.customer.post('/memberships', {
      schemeId: membership.schemeId,
      ...fields,
    });

  const reviewRequest = (action, body) =>
    shop.manager.post(`/memberships/${membership.id}/${action}`, body);

  beforeEach(async () => {
    membership = await createJoinRequest(server, shop);
  });

  test("is pending in the customer's name, with no schedule", () => {
    expect(membership).toMatchObject({
      status: 'pending',
      holderName: 'Meena',
      startDate: null,
      nextDueDate: null,
    });
  });

  test("adds the shop to the customer's Home", async () => {
    const { shops } = await fetchBody(membership.customer.get('/home'));

    expect(shops).toMatchObject([{ id: shop.id }]);
  });

  test.each([
    ['owner', true],
    ['manager', true],
    ['collector', false],
  ])('notifies the %s: %s', async (role, isExpected) => {
    expect(
      (await listNotificationTypes(shop[role])).includes('joinRequested'),
    ).toBe(isExpected);
  });

  test('cannot be repeated for the same holder', async () => {
    expect(getOutcome(await repeatRequest({ holderName: ' MEENA ' }))).toBe(
      '409 MEMBERSHIP_ALREADY_PENDING',
    );
  });

  test('can be repeated for another holder', async () => {
    expect(getOutcome(await repeatRequest({ holderName: 'Kavya' }))).toBe(
      '201',
    );
  });

  test('can be repeated after a rejection', async () => {
    await fetchBody(reviewRequest('reject'));

    expect(getOutcome(await repeatRequest())).toBe('201');
  });

  test('is refused for an archived scheme', async () => {
    await fetchBody(
      shop.owner.patch(`/schemes/${membership.schemeId}`, {
        status: 'archived',
      }),
    );

    expect(getOutcome(await repeatRequest({ holderName: 'Kavya' }))).toBe(
      '409 SCHEME_ARCHIVED',
    );
  });

  test('starts on the date of its approval', async () => {
    await setClock(server, '2027-01-11T19:00:00Z');

    expect(await fetchBody(reviewRequest('approve'))).toMatchObject({
      status: 'active',
      startDate: '2027-01-12',
      dueDay: 12,
      nextDueDate: '2027-01-12',
      maturityDate: '2027-12-12',
    });
  });

  test("takes the approval's dueDay", async () => {
    expect(
      await fetchBody(reviewRequest('approve', { dueDay: 5 })),
    ).toMatchObject({ dueDay: 5 });
  });

  test('stores the reason for its rejection', async () => {
    expect(
      await fetchBody(reviewRequest('reject', { reason: 'Visit the shop' })),
    ).toMatchObject({
      status: 'rejected',
      rejectReason: 'Visit the shop',
    });
  });

  test.each([
    ['approve', 'membershipApproved'],
    ['reject', 'membershipRejected'],
  ])('notifies the customer on %s', async (action, expectedType) => {
    await fetchBody(reviewRequest(action));

    expect(await listNotificationTypes(membership.customer)).toEqual([
      expectedType,
    ]);
  });

  test('accepts only one of two parallel reviews', async () => {
    const responses = await Promise.all([
      reviewRequest('approve'),
      reviewRequest('reject'),
    ]);

    expect(responses.map(getOutcome).sort()).toEqual([
      '200',
      '409 MEMBERSHIP_NOT_PENDING',
    ]);
  });

  test('is audited with each actor', async () => {
    await fetchBody(reviewRequest('approve'));

    const { rows } = await server.context.pool.query(
      'SELECT action, actor_id AS "actorId" FROM audit_events WHERE entity_id = $1 ORDER BY id',
      [membership.id],
    );
    expect(rows).toEqual([
      { action: 'membership.requested', actorId: membership.customerId },
      { action: 'membership.approved', actorId: shop.manager.id },
    ]);
  });
});

describe('enrolment by staff', () => {
  test('is active at once, with the first instalment due', async () => {
    expect(
      await createTestMembership(server, shop, { dueDay: 20 }),
    ).toMatchObject({
      status: 'active',
      startDate: '2027-01-08',
      nextDueDate: '2027-01-08',
    });
  });

  test('on 31 January makes instalment 2 due on 28 February', async () => {
    await setClock(server, '2027-01-31T11:00:00+05:30');
    const membership = await createTestMembership(server, shop);

    await createVerifiedPayment(shop, membership);

    expect(await fetchMembership(shop, membership)).toMatchObject({
      dueDay: 28,
      nextDueDate: '2027-02-28',
    });
  });

  test('allocates consecutive passbook numbers to parallel requests', async () => {
    const { schemeId, customerId } = await createTestMembership(server, shop);

    const memberships = await Promise.all(
      Array.from({ length: 3 }, () =>
        fetchBody(shop.owner.post('/memberships', { schemeId, customerId })),
      ),
    );

    expect(
      memberships.map(({ passbookNumber }) => passbookNumber).sort(),
    ).toEqual(['2', '3', '4']);
  });

  test("is refused for a user who is not the shop's customer", async () => {
    const scheme = await createTestScheme(shop);
    const user = await createTestUser(server);

    const response = await shop.owner.post('/memberships', {
      schemeId: scheme.id,
      customerId: user.id,
    });

    expect(getOutcome(response)).toBe('404 NOT_FOUND');
  });
});
