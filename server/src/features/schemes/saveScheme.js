import { schemeSchema } from '@ponthuli/domain/schemas/schemes.js';
import { runInTransaction } from '../../db/transaction.js';
import { parseInput } from '../../validation.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { insertScheme, lockScheme, updateScheme } from './schemeQueries.js';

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

// A scheme has one amount, so a new instalment replaces minInstalment, and the reverse.
const applyChanges = (scheme, changes) =>
  changes.instalment || changes.minInstalment
    ? { ...scheme, instalment: null, minInstalment: null, ...changes }
    : { ...scheme, ...changes };

/** Existing memberships keep the terms that they copied. */
export const editScheme = (context, actor, schemeId, changes) =>
  runInTransaction(context.pool, async client => {
    const storedScheme = await lockScheme(client, schemeId);
    const fields = parseInput(
      schemeSchema,
      applyChanges(storedScheme, changes),
    );
    const scheme = await updateScheme(client, schemeId, fields);
    await insertAuditEvent(
      client,
      context,
      actor,
      buildAuditEvent('scheme.updated', scheme),
    );
    return scheme;
  });
