import { runInTransaction } from '../../db/transaction.js';
import {
  findUserWithRoles,
  lockUser,
  releasePushToken,
  updateUser,
} from './userQueries.js';

export const getAccount = async ({ pool, pushSender }, userId) => ({
  ...(await findUserWithRoles(pool, userId)),
  isPushEnabled: Boolean(pushSender),
});

export const updateAccount = async (context, userId, changes) => {
  await runInTransaction(context.pool, async client => {
    if (changes.pushToken) {
      await releasePushToken(client, changes.pushToken);
    }
    const user = await lockUser(client, userId);
    await updateUser(client, { ...user, ...changes });
  });
  return getAccount(context, userId);
};
