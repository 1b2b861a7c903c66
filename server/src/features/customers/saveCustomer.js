import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { findOrCreateUserId } from '../users/userQueries.js';
import {
  getCustomer,
  insertCustomer,
  lockCustomer,
  updateCustomer,
} from './customerQueries.js';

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

/** Changes the shop's own record. The account and the memberships' holders keep their names. */
export const editCustomer = (context, actor, customerId, changes) =>
  runInTransaction(context.pool, async client => {
    await lockCustomer(client, actor.shopId, customerId);
    const customer = {
      ...(await getCustomer(client, actor.shopId, customerId)),
      ...changes,
    };
    await updateCustomer(client, customer);
    await insertAuditEvent(client, context, actor, {
      action: 'customer.updated',
      entityId: customerId,
    });
    return customer;
  });
