import { runInTransaction } from '../../db/transaction.js';
import { clearPushToken } from '../users/userQueries.js';
import { deleteOtherTokens, deleteToken } from './tokenQueries.js';

export const signOutDevice = ({ pool }, userId, tokenHash) =>
  runInTransaction(pool, async client => {
    await clearPushToken(client, userId);
    await deleteToken(client, tokenHash);
  });

/** Also clears the push token, which may belong to a device that is signed out. */
export const signOutOtherDevices = ({ pool }, userId, tokenHash) =>
  runInTransaction(pool, async client => {
    await clearPushToken(client, userId);
    await deleteOtherTokens(client, userId, tokenHash);
  });
