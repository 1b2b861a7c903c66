import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let customer;

const fetchPage = query => fetchBody(customer.get('/notifications', query));

beforeEach(async () => {
  shop = await createTestShop(server);
  const membership = await createTestMembership(server, shop);
  await createVerifiedPayment(shop, membership);
  customer = membership.customer;
});

test('the list is newest first', async () => {
  const { items } = await fetchPage();

  expect(items.map(({ type }) => type)).toEqual([
    'paymentVerified',
    'paymentRecorded',
    'membershipApproved',
  ]);
});

test('the cursor continues after the previous page', async () => {
  const { nextCursor } = await fetchPage({ limit: 2 });

  expect(await fetchPage({ limit: 2, cursor: nextCursor })).toMatchObject({
    items: [{ type: 'membershipApproved' }],
    nextCursor: null,
  });
});

test.each([
  ['en', 'Payment verified'],
  ['ta', 'பணம் வரவானது'],
])(
  'an existing notification is rendered in the current locale %s',
  async (locale, expectedTitle) => {
    await fetchBody(customer.patch('/me', { locale }));

    expect((await fetchPage()).items[0].title).toBe(expectedTitle);
  },
);

test('unreadCount includes notifications beyond the page', async () => {
  expect((await fetchPage({ limit: 1 })).unreadCount).toBe(3);
});

test('marking one notification read leaves the others unread', async () => {
  const { items } = await fetchPage();

  await fetchBody(customer.post(`/notifications/${items[1].id}/read`));

  expect(await fetchPage()).toMatchObject({
    items: [{ read: false }, { read: true }, { read: false }],
    unreadCount: 2,
  });
});

test("another user's notification cannot be marked read", async () => {
  const { items } = await fetchPage();

  const response = await shop.owner.post(`/notifications/${items[0].id}/read`);

  expect(getOutcome(response)).toBe('404 NOT_FOUND');
});

test('marking all read clears unreadCount', async () => {
  await fetchBody(customer.post('/notifications/read'));

  expect((await fetchPage()).unreadCount).toBe(0);
});

test('marking all read does not affect another user', async () => {
  await fetchBody(shop.owner.post('/notifications/read'));

  expect((await fetchPage()).unreadCount).toBe(3);
});
