import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestScheme,
  createTestShop,
  createTestUser,
} from '../../../dev/testing/fixtures.js';
import {
  fetchNotifications,
  requestDeletion,
} from '../../../dev/testing/notificationFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let schemeId;
let member;
let nonMember;

beforeEach(async () => {
  shop = await createTestShop(server);
  ({ schemeId, customer: member } = await createTestMembership(server, shop));
  nonMember = await createTestUser(server);
  await fetchBody(nonMember.post('/me/shops', { shopId: shop.id }));
});

const postBroadcast = fields =>
  shop.owner.post('/broadcasts', {
    shopId: shop.id,
    title: 'Offer',
    body: 'Visit us',
    ...fields,
  });

const countReceivedBroadcasts = async () => ({
  member: (await fetchNotifications(member, 'broadcast')).length,
  nonMember: (await fetchNotifications(nonMember, 'broadcast')).length,
});

test('a broadcast to all reaches every customer', async () => {
  await postBroadcast();

  expect(await countReceivedBroadcasts()).toEqual({ member: 1, nonMember: 1 });
});

test('a broadcast to a scheme reaches only its approved members', async () => {
  await fetchBody(nonMember.post('/memberships', { schemeId }));

  await postBroadcast({ schemeId });

  expect(await countReceivedBroadcasts()).toEqual({ member: 1, nonMember: 0 });
});

test('a customer with two memberships in the scheme is one recipient', async () => {
  await createTestMembership(server, shop, { schemeId, customer: member });

  expect((await fetchBody(postBroadcast({ schemeId }))).recipientCount).toBe(1);
});

test('a customer who removed the shop gets no broadcast', async () => {
  await fetchBody(nonMember.delete(`/me/shops/${shop.id}`));

  await postBroadcast();

  expect(await countReceivedBroadcasts()).toEqual({ member: 1, nonMember: 0 });
});

test('an open membership resumes the broadcasts of a removed shop', async () => {
  await fetchBody(nonMember.delete(`/me/shops/${shop.id}`));
  await createTestMembership(server, shop, { customer: nonMember });

  expect((await fetchBody(postBroadcast())).recipientCount).toBe(2);
});

test('a customer who requested deletion is not a recipient', async () => {
  await requestDeletion(member);

  expect((await fetchBody(postBroadcast())).recipientCount).toBe(1);
});

test('the audiences give the count for all customers and for each scheme with members', async () => {
  await createTestScheme(shop, {
    name: 'Unused',
    type: 'fixedAmount',
    instalment: 500,
    months: 6,
  });

  const audiences = await fetchBody(
    shop.owner.get('/broadcasts/audiences', { shopId: shop.id }),
  );

  expect(audiences).toEqual({
    recipientCount: 2,
    schemes: [{ id: schemeId, name: 'Monthly 11', recipientCount: 1 }],
  });
});

test('the text is delivered literally', async () => {
  const text = {
    title: '<b>A&B</b> {{shopName}}',
    body: 'சலுகை\n$t(terms.role.owner)',
  };

  await postBroadcast(text);

  expect(await fetchNotifications(member, 'broadcast')).toMatchObject([text]);
});

test('parallel requests with one Idempotency-Key send one broadcast', async () => {
  const sendWithKey = () =>
    fetchBody(postBroadcast().set('Idempotency-Key', 'key-1'));

  await Promise.all([sendWithKey(), sendWithKey()]);

  expect(await countReceivedBroadcasts()).toEqual({ member: 1, nonMember: 1 });
});

test("another shop's scheme is not found", async () => {
  const otherScheme = await createTestScheme(await createTestShop(server));

  expect(getOutcome(await postBroadcast({ schemeId: otherScheme.id }))).toBe(
    '404 NOT_FOUND',
  );
});

test('a body over 500 characters is refused', async () => {
  const response = await postBroadcast({ body: 'a'.repeat(501) });

  expect(response.body.error.details.fieldErrors).toEqual({ body: 'TOO_LONG' });
});
