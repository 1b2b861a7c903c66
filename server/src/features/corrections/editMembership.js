import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockFundedMembership } from '../memberships/lockFundedMembership.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import { updateMembershipDetails } from './correctionQueries.js';

export const editMembership = (context, actor, membershipId, changes) =>
  runInTransaction(context.pool, async client => {
    const membership = await lockFundedMembership(client, actor, membershipId);
    const editedMembership = { ...membership, ...changes };
    await updateMembershipDetails(client, editedMembership);
    await recalculateMembership(client, editedMembership);
    await insertAuditEvent(client, context, actor, {
      action: 'membership.edited',
      entityId: membershipId,
      details: {
        changedFields: Object.keys(changes).filter(
          field => changes[field] !== membership[field],
        ),
        dueDay: editedMembership.dueDay,
        previousDueDay: membership.dueDay,
      },
    });
  });
