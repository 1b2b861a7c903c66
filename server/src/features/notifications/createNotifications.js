import { enqueueJob } from '../../jobs/jobQueries.js';
import { listActiveStaffUserIds } from '../access/accessQueries.js';
import { insertNotifications } from './notificationQueries.js';
import { PUSH_JOB_NAME } from './sendPushes.js';

/** The most notifications to pass to one createNotifications call. */
export const NOTIFICATION_BATCH_SIZE = 1000;

/**
 * Stores notifications, each { userId, shopId, type, parameters?, deduplicationKey?,
 * broadcastId? }, and enqueues their pushes, in the caller's transaction. Skips users who
 * requested deletion. parameters must not contain a person's name or phone number.
 */
export const createNotifications = async (
  client,
  { clock, pushSender },
  notifications,
) => {
  const rows = await insertNotifications(client, notifications, {
    createdAt: clock.getNow(),
    isPushEnabled: Boolean(pushSender),
  });
  const notificationIds = rows
    .filter(row => row.isPushPending)
    .map(row => row.id);
  if (notificationIds.length > 0) {
    await enqueueJob(client, PUSH_JOB_NAME, { notificationIds });
  }
};

/** Builds a notification about membership, addressed to its customer. */
export const buildMembershipNotification = (membership, type, parameters) => ({
  userId: membership.customerId,
  shopId: membership.shopId,
  type,
  parameters: {
    membershipId: membership.id,
    schemeName: membership.schemeName,
    passbookNumber: membership.passbookNumber,
    ...parameters,
  },
});

/** Addresses notification to each active staff member of its shop who has one of roles. */
export const notifyStaff = async (client, context, roles, notification) => {
  const userIds = await listActiveStaffUserIds(
    client,
    notification.shopId,
    roles,
  );
  await createNotifications(
    client,
    context,
    userIds.map(userId => ({ ...notification, userId })),
  );
};
