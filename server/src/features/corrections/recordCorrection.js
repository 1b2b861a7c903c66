import { insertAuditEvent } from '../audit/auditQueries.js';
import { insertMembershipNote } from './correctionQueries.js';

/** Audits a correction. Its reason goes to membership_notes, where it can be erased. */
export const recordCorrection = async (
  client,
  context,
  actor,
  { action, membershipId, reason, details },
) => {
  await insertAuditEvent(client, context, actor, {
    action,
    entityId: membershipId,
    details,
  });
  await insertMembershipNote(client, {
    membershipId,
    action,
    reason,
    createdBy: actor.userId,
    createdAt: context.clock.getNow(),
  });
};
