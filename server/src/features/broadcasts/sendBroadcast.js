import { requireRow } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { hashText } from '../../hash.js';
import {
  createNotifications,
  NOTIFICATION_BATCH_SIZE,
} from '../notifications/createNotifications.js';
import { splitIntoBatches } from '../notifications/splitIntoBatches.js';
import {
  findBroadcastByRequestHash,
  findShopScheme,
  insertBroadcast,
  listCustomerRecipients,
  listSchemeRecipients,
} from './broadcastQueries.js';

const listRecipients = async (db, shopId, schemeId) => {
  if (!schemeId) {
    return listCustomerRecipients(db, shopId);
  }
  requireRow(
    await findShopScheme(db, shopId, schemeId),
    `schemeId=${schemeId} in shopId=${shopId}`,
  );
  return listSchemeRecipients(db, shopId, schemeId);
};

/** Repeating a call with the same idempotencyKey and input returns the original broadcast. */
export const sendBroadcast = (context, actor, input, idempotencyKey) =>
  runInTransaction(context.pool, async client => {
    const { shopId } = actor;
    const requestHash = idempotencyKey
      ? hashText(JSON.stringify([actor.userId, idempotencyKey, input]))
      : null;
    const recipients = await listRecipients(client, shopId, input.schemeId);
    const broadcast = await insertBroadcast(client, {
      ...input,
      shopId,
      requestHash,
      recipientCount: recipients.length,
      sentBy: actor.userId,
      createdAt: context.clock.getNow(),
    });
    if (!broadcast) {
      return findBroadcastByRequestHash(client, requestHash);
    }
    const notifications = recipients.map(({ userId }) => ({
      userId,
      shopId,
      type: 'broadcast',
      broadcastId: broadcast.id,
    }));
    const batches = splitIntoBatches(notifications, NOTIFICATION_BATCH_SIZE);
    for (const batch of batches) {
      await createNotifications(client, context, batch);
    }
    return broadcast;
  });
