import { randomUUID } from 'node:crypto';
import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  createTestUser,
  runJobs,
} from '../../../dev/testing/fixtures.js';
import { requestDeletion } from '../../../dev/testing/notificationFixtures.js';
import { sendBroadcast } from '../../src/features/broadcasts/sendBroadcast.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// The queue logs each failed attempt as an error.
const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
let shop;
let pushSender;

beforeEach(async () => {
  shop = await createTestShop(server);
  pushSender = server.context.pushSender;
});
afterEach(() => runJobs(server));

const createCustomer = async (profile = { pushToken: randomUUID() }) => {
  const customer = await createTestUser(server, profile);
  await fetchBody(customer.post('/me/shops', { shopId: shop.id }));
  return customer;
};

const sendOffer = (context = server.context) =>
  sendBroadcast(
    context,
    { userId: shop.owner.id, shopId: shop.id },
    { title: 'Offer', body: 'Visit us' },
  );

const listPushes = ({ pushToken }) =>
  pushSender.messages.filter(({ token }) => token === pushToken);

const countQueuedJobs = async () => {
  const { rowCount } = await server.context.pool.query(
    'SELECT FROM graphile_worker.jobs',
  );
  return rowCount;
};

const retryFailedJobs = async () => {
  await server.context.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())',
  );
  await runJobs(server);
};

test('a push names the shop and carries the data for a tap', async () => {
  const customer = await createCustomer();
  await sendOffer();

  await runJobs(server);

  expect(listPushes(customer)).toMatchObject([
    {
      title: 'Offer · Test Jewels',
      body: 'Visit us',
      data: { type: 'broadcast', userId: customer.id, shopId: shop.id },
    },
  ]);
});

test("a push is in the recipient's language", async () => {
  const user = await createCustomer({ pushToken: randomUUID(), locale: 'ta' });
  await fetchBody(
    shop.owner.post('/staff', {
      shopId: shop.id,
      phone: user.phone,
      role: 'manager',
    }),
  );

  await runJobs(server);

  expect(listPushes(user)[0].body).toBe(
    'Test Jewels உங்களை மேலாளர் பணிக்கு அழைக்கிறது.',
  );
});

test('a retry sends only the push that failed', async () => {
  const customers = [await createCustomer(), await createCustomer()];
  const countPushes = () =>
    customers.map(customer => listPushes(customer).length);
  pushSender.failingTokens.add(customers[0].pushToken);
  await sendOffer();
  await runJobs(server);
  expect(countPushes()).toEqual([0, 1]);

  pushSender.failingTokens.clear();
  await retryFailedJobs();

  expect(countPushes()).toEqual([1, 1]);
});

test('a token that the push service rejects is cleared', async () => {
  const customer = await createCustomer();
  pushSender.invalidTokens.add(customer.pushToken);
  await sendOffer();

  await runJobs(server);

  expect((await fetchBody(customer.get('/me'))).pushToken).toBeNull();
});

test.each([
  ['signs out', customer => fetchBody(customer.post('/auth/sign-out'))],
  ['requests deletion', requestDeletion],
  [
    'loses the token to another user',
    ({ pushToken }) => createTestUser(server, { pushToken }),
  ],
])(
  'a queued push is dropped if the recipient %s',
  async (_name, releaseToken) => {
    const customer = await createCustomer();
    await sendOffer();
    await releaseToken(customer);

    await runJobs(server);

    expect(listPushes(customer)).toEqual([]);
  },
);

test('several recipients share one job', async () => {
  await createCustomer();
  await createCustomer();

  await sendOffer();

  expect(await countQueuedJobs()).toBe(1);
});

test('no job is enqueued when no recipient has a token', async () => {
  await createCustomer({});

  await sendOffer();

  expect(await countQueuedJobs()).toBe(0);
});

test('no job is enqueued without a PushSender', async () => {
  await createCustomer();

  await sendOffer({ ...server.context, pushSender: undefined });

  expect(await countQueuedJobs()).toBe(0);
});
