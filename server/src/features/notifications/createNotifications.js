import { listActiveStaffUserIds } from '../access/accessQueries.js';
import { insertNotifications } from './notificationQueries.js';

/**
 * Stores notifications, each { userId, shopId, type, parameters?, deduplicationKey? },
 * in the caller's transaction. Skips users who requested deletion. parameters must
 * not contain a person's name or phone number.
 */
export const createNotifications = (client, { clock }, notifications) =>
  insertNotifications(client, notifications, clock.getNow());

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
