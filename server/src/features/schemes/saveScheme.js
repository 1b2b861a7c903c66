import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { insertScheme } from './schemeQueries.js';

const buildAuditEvent = (action, scheme) => {
  const { type, instalment, minInstalment, months, bonusPercent, status } =
    scheme;
  return {
    action,
    entityId: scheme.id,
    details: { type, instalment, minInstalment, months, bonusPercent, status },
  };
};

export const createScheme = (context, actor, input) =>
  runInTransaction(context.pool, async client => {
    const scheme = await insertScheme(client, actor.shopId, input);
    await insertAuditEvent(
      client,
      context,
      actor,
      buildAuditEvent('scheme.created', scheme),
    );
    return scheme;
  });
