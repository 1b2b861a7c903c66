import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { findOrCreateUserId } from '../users/userQueries.js';
import { getCustomer, insertCustomer } from './customerQueries.js';

/** Returns the existing record if phone already belongs to a customer of the shop. */
export const addCustomer = (context, actor, { phone, name, address }) =>
  runInTransaction(context.pool, async client => {
    const { shopId } = actor;
    const createdAt = context.clock.getNow();
    const userId = await findOrCreateUserId(client, phone, createdAt);
    const insertedRow = await insertCustomer(client, {
      shopId,
      userId,
      name,
      address,
      createdAt,
    });
    if (insertedRow) {
      await insertAuditEvent(client, context, actor, {
        action: 'customer.added',
        entityId: userId,
      });
    }
    return getCustomer(client, shopId, userId);
  });
