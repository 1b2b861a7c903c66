import { jest } from '@jest/globals';
import { advanceClock, runJobs } from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { fetchProgress } from './support.js';

const server = setUpTestServer();
let membership;

const failGatewayMethod = methodName =>
  jest
    .spyOn(server.context.paymentGateway, methodName)
    .mockRejectedValue(new Error('ECONNRESET'));

const reconcileAfterHours = async hourCount => {
  await advanceClock(server, hourCount * 3600);
  await runJobs(server);
  return (await fetchProgress(membership)).statuses;
};

beforeEach(async () => {
  membership = await createPayableMembership(server);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['succeeded', 1, 'verified'],
  ['succeeded', 25, 'verified'],
  ['failed', 1, 'failed'],
  ['pending', 23, 'pending'],
  ['pending', 25, 'failed'],
])(
  'an order that is %s with no event after %i hours makes the payment %s',
  async (orderStatus, hourCount, expectedStatus) => {
    const { orderId } = await startCheckout(membership);
    server.context.paymentGateway.setOrderStatus(orderId, orderStatus);

    expect(await reconcileAfterHours(hourCount)).toEqual([expectedStatus]);
  },
);

test('a payment that never got an order fails after 24 hours', async () => {
  failGatewayMethod('createOrder');
  await startCheckout(membership);

  expect(await reconcileAfterHours(25)).toEqual(['failed']);
});

test('a gateway error leaves a recent payment pending', async () => {
  await startCheckout(membership);
  failGatewayMethod('getOrderStatus');

  expect(await reconcileAfterHours(1)).toEqual(['pending']);
});

test('a full batch of abandoned checkouts does not hide a newer success', async () => {
  await Promise.all(
    Array.from({ length: 25 }, () => startCheckout(membership)),
  );
  const { orderId } = await startCheckout(membership);
  server.context.paymentGateway.setOrderStatus(orderId, 'succeeded');

  expect(await reconcileAfterHours(1)).toContain('verified');
});
