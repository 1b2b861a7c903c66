import { requireRow } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { hashText } from '../../hash.js';
import {
  createNotifications,
  NOTIFICATION_BATCH_SIZE,
} from '../notifications/createNotifications.js';
import { splitIntoBatches } from '../notifications/splitIntoBatches.js';
import {
  countRecipients,
  findBroadcastByRequestHash,
  findShopScheme,
  insertBroadcast,
  listRecipientIds,
} from './broadcastQueries.js';

const assertSchemeInShop = async (db, { shopId, schemeId }) => {
  if (schemeId) {
    requireRow(
      await findShopScheme(db, { shopId, schemeId }),
      `schemeId=${schemeId} in shopId=${shopId}`,
    );
  }
};

export const previewBroadcast = async ({ pool }, audience) => {
  await assertSchemeInShop(pool, audience);
  return { recipientCount: await countRecipients(pool, audience) };
};

/** Repeating a call with the same idempotencyKey and input returns the original broadcast. */
export const sendBroadcast = (context, actor, input, idempotencyKey) =>
  runInTransaction(context.pool, async client => {
    const { shopId } = actor;
    const audience = { shopId, schemeId: input.schemeId };
    const requestHash = idempotencyKey
      ? hashText(JSON.stringify([actor.userId, idempotencyKey, input]))
      : null;
    await assertSchemeInShop(client, audience);
    const recipientIds = await listRecipientIds(client, audience);
    const broadcast = await insertBroadcast(client, {
      ...input,
      shopId,
      requestHash,
      recipientCount: recipientIds.length,
      sentBy: actor.userId,
      createdAt: context.clock.getNow(),
    });
    if (!broadcast) {
      return findBroadcastByRequestHash(client, requestHash);
    }
    const notifications = recipientIds.map(userId => ({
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
