import { createValidationError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockShop } from '../shops/shopQueries.js';
import { findGoldRate, upsertGoldRate } from './goldRateQueries.js';

export const setGoldRate = (context, actor, input) => {
  const { pool, clock } = context;
  const { shopId, userId } = actor;
  const { rate22k, rate24k, date = clock.getToday() } = input;
  if (date > clock.getToday()) {
    throw createValidationError({ date: 'DATE_IN_FUTURE' });
  }
  return runInTransaction(pool, async client => {
    // Serializes edits, so each audit row has the rate that it replaced.
    await lockShop(client, shopId);
    const previousRate = await findGoldRate(client, shopId, date);
    await insertAuditEvent(client, context, actor, {
      action: 'goldRate.set',
      entityId: shopId,
      details: {
        date,
        rate22k,
        rate24k,
        previousRate22k: previousRate?.rate22k,
        previousRate24k: previousRate?.rate24k,
      },
    });
    return upsertGoldRate(client, {
      shopId,
      date,
      rate22k,
      rate24k,
      setBy: userId,
      setAt: clock.getNow(),
    });
  });
};
