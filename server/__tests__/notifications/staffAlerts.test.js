import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import {
  fetchNotifications,
  requestDeletion,
  runJobsAt,
} from '../../../dev/testing/notificationFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createTestShop(server);
});

const countAlertsByRole = async type => {
  const counts = {};
  for (const role of ['owner', 'manager', 'collector']) {
    counts[role] = (await fetchNotifications(shop[role], type)).length;
  }
  return counts;
};

describe('the gold rate alert', () => {
  test('goes to the owner and managers once a day', async () => {
    await runJobsAt(server, '2027-01-09');
    await runJobsAt(server, '2027-01-09', '10:05');

    expect(await countAlertsByRole('goldRateMissing')).toEqual({
      owner: 1,
      manager: 1,
      collector: 0,
    });
  });

  test("is not sent when today's rate is set", async () => {
    await setTestGoldRate(shop, 12000);

    await runJobsAt(server, '2027-01-08', '12:00');

    expect(await fetchNotifications(shop.owner, 'goldRateMissing')).toEqual([]);
  });

  test('is not sent for an archived shop', async () => {
    await requestDeletion(shop.owner);

    await runJobsAt(server, '2027-01-09');

    expect(await fetchNotifications(shop.manager, 'goldRateMissing')).toEqual(
      [],
    );
  });
});

describe('a manual payment recorded on 8 January at 11:00', () => {
  beforeEach(async () => {
    await createPendingPayment(shop, await createTestMembership(server, shop));
  });

  test.each(['10:00', '23:00'])(
    'causes no alert on 10 January at %s',
    async time => {
      await runJobsAt(server, '2027-01-10', time);

      expect(
        await fetchNotifications(shop.owner, 'paymentsUnverified'),
      ).toEqual([]);
    },
  );

  test('alerts the owner and managers on 11 January', async () => {
    await runJobsAt(server, '2027-01-11');

    expect(await countAlertsByRole('paymentsUnverified')).toEqual({
      owner: 1,
      manager: 1,
      collector: 0,
    });
  });
});
