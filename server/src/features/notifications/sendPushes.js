import { buildSystemNotification } from '@ponthuli/domain/notifications.js';
import { releasePushToken } from '../users/userQueries.js';
import { listPendingPushes, markPushesSent } from './pushQueries.js';
import { splitIntoBatches } from './splitIntoBatches.js';

export const PUSH_JOB_NAME = 'sendPushes';

const MAX_PARALLEL_PUSHES = 25;

/**
 * A PushSender has sendPush({ token, id, title, body, data }). It resolves to { isTokenValid },
 * and rejects if a retry may succeed.
 */
const sendPush = async ({ pool, pushSender }, notification) => {
  const { pushToken, locale } = notification;
  const { isTokenValid } = await pushSender.sendPush({
    token: pushToken,
    ...buildSystemNotification(notification, locale),
  });
  if (!isTokenValid) {
    await releasePushToken(pool, pushToken);
  }
};

/** Tries every unsent push, then throws if any failed, so that the queue retries those. */
export const sendPushes = async (context, { notificationIds }) => {
  const notifications = await listPendingPushes(context.pool, notificationIds);
  const errors = [];
  for (const batch of splitIntoBatches(notifications, MAX_PARALLEL_PUSHES)) {
    const sentIds = [];
    await Promise.all(
      batch.map(async notification => {
        try {
          await sendPush(context, notification);
          sentIds.push(notification.id);
        } catch (error) {
          errors.push(error);
        }
      }),
    );
    await markPushesSent(context.pool, sentIds);
  }
  if (errors.length > 0) {
    throw new Error(
      `${errors.length} of ${notifications.length} pushes failed: ${errors[0].message}`,
    );
  }
};
