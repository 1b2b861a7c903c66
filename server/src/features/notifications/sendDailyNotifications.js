import { addDays } from '@ponthuli/domain/dates.js';
import { runInTransaction } from '../../db/transaction.js';
import {
  buildMembershipNotification,
  createNotifications,
  NOTIFICATION_BATCH_SIZE,
} from './createNotifications.js';
import {
  listDueMemberships,
  listMaturedMemberships,
  listStaffWithoutGoldRate,
  listStaffWithStalePayments,
} from './dailyNotificationQueries.js';

const REMINDER_DAYS_AHEAD = [0, 3];
const MAX_PENDING_DAYS = 2;

const getSendTime = date => new Date(`${date}T10:00:00+05:30`);

/** Commits each batch separately, so that no transaction or result set grows with the data. */
const notifyInBatches = async (context, listRows, buildNotification) => {
  const limit = NOTIFICATION_BATCH_SIZE;
  let rows = await listRows({ cursor: 0, limit });
  while (rows.length > 0) {
    const notifications = rows.map(row => ({
      ...buildNotification(row),
      deduplicationKey: row.deduplicationKey,
    }));
    await runInTransaction(context.pool, client =>
      createNotifications(client, context, notifications),
    );
    rows = await listRows({ cursor: rows.at(-1).cursor, limit });
  }
};

const getReminderContext = ({ instalment, nextDueDate }, dueDate) => {
  if (nextDueDate < dueDate) {
    return 'overdue';
  }
  return instalment === null ? 'minimum' : undefined;
};

const sendReminders = (context, { today, dueDate }) =>
  notifyInBatches(
    context,
    page => listDueMemberships(context.pool, page, { today, dueDate }),
    membership =>
      buildMembershipNotification(membership, 'reminder', {
        context: getReminderContext(membership, dueDate),
        amount: membership.instalment ?? membership.minInstalment,
        dueDate: membership.nextDueDate,
      }),
  );

const sendMaturityNotices = (context, today) =>
  notifyInBatches(
    context,
    page => listMaturedMemberships(context.pool, page, today),
    membership => buildMembershipNotification(membership, 'membershipMatured'),
  );

const sendGoldRateAlerts = (context, today) =>
  notifyInBatches(
    context,
    page => listStaffWithoutGoldRate(context.pool, page, today),
    ({ userId, shopId }) => ({
      userId,
      shopId,
      type: 'goldRateMissing',
      parameters: { date: today },
    }),
  );

const sendStalePaymentAlerts = (context, today) => {
  // Measured from the send time, not from now, so that no alert becomes due at night.
  const createdBefore = getSendTime(addDays(today, -MAX_PENDING_DAYS));
  return notifyInBatches(
    context,
    page =>
      listStaffWithStalePayments(context.pool, page, { today, createdBefore }),
    ({ userId, shopId, paymentCount }) => ({
      userId,
      shopId,
      type: 'paymentsUnverified',
      parameters: { paymentCount },
    }),
  );
};

/**
 * From 10:00 in India, creates those of today's notifications that do not exist yet. A unique
 * deduplication key makes repeated and parallel runs safe.
 */
export const sendDailyNotifications = async context => {
  const today = context.clock.getToday();
  if (context.clock.getNow() < getSendTime(today)) {
    return;
  }
  for (const dayCount of REMINDER_DAYS_AHEAD) {
    await sendReminders(context, { today, dueDate: addDays(today, dayCount) });
  }
  await sendMaturityNotices(context, today);
  await sendGoldRateAlerts(context, today);
  await sendStalePaymentAlerts(context, today);
};
