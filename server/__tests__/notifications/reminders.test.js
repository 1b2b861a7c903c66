import { addDays, toBusinessDate } from '@ponthuli/domain/dates.js';
import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  FIXED_SCHEME,
  FLEXIBLE_SCHEME,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  fetchNotifications,
  runJobsAt,
} from '../../../dev/testing/notificationFixtures.js';
import { sendDailyNotifications } from '../../src/features/notifications/sendDailyNotifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createTestShop(server);
});

/** Starts on 8 January 2027 with instalment 1 paid, so instalment 2 is due on 8 February. */
const createPaidUpMembership = async options => {
  const membership = await createTestMembership(server, shop, options);
  await createVerifiedPayment(shop, membership);
  return membership;
};

const fetchSendDates = async ({ customer }, type = 'reminder') => {
  const notifications = await fetchNotifications(customer, type);
  return notifications
    .map(({ createdAt }) => toBusinessDate(createdAt))
    .reverse();
};

test('an 11-month scheme paid on each due date gets two reminders for instalments 2 to 11', async () => {
  const membership = await createPaidUpMembership();

  for (let date = '2027-01-09'; date < '2028-01-01'; date = addDays(date, 1)) {
    server.context.clock.setNow(`${date}T10:00:00+05:30`);
    await sendDailyNotifications(server.context);
    if (date.endsWith('-08') && date <= '2027-11-08') {
      await createVerifiedPayment(shop, membership);
    }
  }

  // prettier-ignore
  expect(await fetchSendDates(membership)).toEqual([
    '2027-02-05', '2027-02-08', '2027-03-05', '2027-03-08', '2027-04-05', '2027-04-08',
    '2027-05-05', '2027-05-08', '2027-06-05', '2027-06-08', '2027-07-05', '2027-07-08',
    '2027-08-05', '2027-08-08', '2027-09-05', '2027-09-08', '2027-10-05', '2027-10-08',
    '2027-11-05', '2027-11-08',
  ]);
});

test('no reminder is sent before 10:00 in India', async () => {
  const membership = await createPaidUpMembership();

  await runJobsAt(server, '2027-02-05', '09:59');

  expect(await fetchSendDates(membership)).toEqual([]);
});

test('a server that was down at 10:00 sends the reminder later that day', async () => {
  const membership = await createPaidUpMembership();

  await runJobsAt(server, '2027-02-05', '23:50');

  expect(await fetchSendDates(membership)).toEqual(['2027-02-05']);
});

test('two workers running the job at once send one reminder', async () => {
  const membership = await createPaidUpMembership();
  await setClock(server, '2027-02-08T10:00:00+05:30');

  await Promise.all([
    sendDailyNotifications(server.context),
    sendDailyNotifications(server.context),
  ]);

  expect(await fetchSendDates(membership)).toEqual(['2027-02-08']);
});

test('a later run on the same day sends no second reminder', async () => {
  const membership = await createPaidUpMembership();
  await runJobsAt(server, '2027-02-08');

  await runJobsAt(server, '2027-02-08', '10:05');

  expect(await fetchSendDates(membership)).toEqual(['2027-02-08']);
});

test('no reminder is sent on startDate', async () => {
  const membership = await createTestMembership(server, shop);

  await runJobsAt(server, '2027-01-08', '12:00');

  expect(await fetchSendDates(membership)).toEqual([]);
});

test('a pending manual payment prevents the reminder', async () => {
  const membership = await createPaidUpMembership();
  await createPendingPayment(shop, membership);

  await runJobsAt(server, '2027-02-08');

  expect(await fetchSendDates(membership)).toEqual([]);
});

test('a closed membership gets no reminder', async () => {
  const membership = await createPaidUpMembership();
  await fetchBody(
    shop.owner.post(`/memberships/${membership.id}/close`, {
      settlementType: 'refund',
    }),
  );

  await runJobsAt(server, '2027-02-08');

  expect(await fetchSendDates(membership)).toEqual([]);
});

test('dueDay 1 in January 2028 is reminded on 29 December and 1 January', async () => {
  await setClock(server, '2027-12-01T11:00:00+05:30');
  const membership = await createPaidUpMembership();

  for (let date = '2027-12-27'; date <= '2028-01-03'; date = addDays(date, 1)) {
    await runJobsAt(server, date);
  }

  expect(await fetchSendDates(membership)).toEqual([
    '2027-12-29',
    '2028-01-01',
  ]);
});

test.each([
  [
    'an exact instalment',
    FIXED_SCHEME,
    '2027-02-05',
    'Please pay ₹1,000 for Monthly 11 (No. 1).',
  ],
  [
    'a minimum instalment',
    FLEXIBLE_SCHEME,
    '2027-02-05',
    'Please pay any amount from ₹500 for Flexi 11 (No. 1).',
  ],
  [
    'a missed month',
    FIXED_SCHEME,
    '2027-03-05',
    'Your instalment for Monthly 11 (No. 1) has been due since 8 Feb 2027.',
  ],
])('the reminder states %s', async (_name, terms, date, expectedBody) => {
  const { customer } = await createPaidUpMembership({ terms });

  await runJobsAt(server, date);

  expect(await fetchNotifications(customer, 'reminder')).toMatchObject([
    { body: expectedBody },
  ]);
});

test('a completed membership gets one notice, on its maturityDate', async () => {
  const membership = await createPaidUpMembership({
    terms: { ...FIXED_SCHEME, months: 1 },
  });

  for (const date of ['2027-02-07', '2027-02-08', '2027-02-09']) {
    await runJobsAt(server, date);
  }

  expect(await fetchSendDates(membership, 'membershipMatured')).toEqual([
    '2027-02-08',
  ]);
});

test('a membership with unpaid instalments gets no maturity notice', async () => {
  const membership = await createPaidUpMembership();

  await runJobsAt(server, '2027-12-08');

  expect(await fetchSendDates(membership, 'membershipMatured')).toEqual([]);
});

test('every membership is reminded when there are several batches', async () => {
  const { pool } = server.context;
  const membership = await createPaidUpMembership();
  const copiedColumns = `shop_id, customer_id, scheme_id, status, holder_name, start_date, due_day,
    created_at, scheme_name, type, instalment, months, bonus_percent, next_due_date`;
  await pool.query(
    `INSERT INTO memberships (passbook_number, ${copiedColumns})
     SELECT generate_series(2, 2500), ${copiedColumns} FROM memberships WHERE id = $1`,
    [membership.id],
  );

  await runJobsAt(server, '2027-02-08');

  const { rowCount } = await pool.query(
    "SELECT FROM notifications WHERE shop_id = $1 AND type = 'reminder'",
    [shop.id],
  );
  expect(rowCount).toBe(2500);
});
