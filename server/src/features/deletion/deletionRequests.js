import { getErasureDate } from '@ponthuli/domain/deletion.js';
import { runInTransaction } from '../../db/transaction.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { clearPushToken, lockUser } from '../users/userQueries.js';
import {
  deleteUserTokens,
  listAffectedStaff,
  listOpenMemberships,
  listOwnedShops,
  setDeletionRequestedAt,
} from './deletionQueries.js';
import { archiveOwnedShops, restoreOwnedShops } from './ownedShops.js';

const notifyAffectedShops = async (
  client,
  context,
  requesterId,
  { type, parameters },
) => {
  const recipients = await listAffectedStaff(client, requesterId);
  const notifications = recipients.map(({ userId, shopId, staffRole }) => {
    const requester = staffRole
      ? { context: 'staff', role: staffRole }
      : { customerId: requesterId };
    return {
      userId,
      shopId,
      type,
      parameters: { ...parameters, ...requester },
    };
  });
  await createNotifications(client, context, notifications);
};

export const previewDeletion = async ({ pool, clock }, userId) => {
  const [memberships, ownedShops] = await Promise.all([
    listOpenMemberships(pool, userId),
    listOwnedShops(pool, userId),
  ]);
  return {
    erasureDate: getErasureDate(clock.getNow()),
    memberships,
    ownedShops,
  };
};

export const requestDeletion = (context, userId) =>
  runInTransaction(context.pool, async client => {
    const user = await lockUser(client, userId);
    if (user.deletionRequestedAt) {
      return;
    }
    const now = context.clock.getNow();
    await archiveOwnedShops(client, context, userId);
    await setDeletionRequestedAt(client, userId, now);
    await clearPushToken(client, userId);
    await deleteUserTokens(client, userId);
    await notifyAffectedShops(client, context, userId, {
      type: 'deletionRequested',
      parameters: { erasureDate: getErasureDate(now) },
    });
  });

export const cancelDeletion = (context, userId) =>
  runInTransaction(context.pool, async client => {
    const user = await lockUser(client, userId);
    if (!user.deletionRequestedAt || user.erasedAt) {
      return;
    }
    await restoreOwnedShops(client, context, userId);
    await setDeletionRequestedAt(client, userId, null);
    await notifyAffectedShops(client, context, userId, {
      type: 'deletionCancelled',
    });
  });
