import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockMembership } from '../memberships/membershipQueries.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { buildActivation } from './createMembership.js';
import { updateJoinRequest } from './enrolmentQueries.js';

const resolveJoinRequest = async (client, membershipId, fields) => {
  const { status } = await lockMembership(client, membershipId);
  if (status !== 'pending') {
    throw new ApiError(
      'MEMBERSHIP_NOT_PENDING',
      `membershipId=${membershipId} has status ${status}`,
    );
  }
  return updateJoinRequest(client, membershipId, fields);
};

export const approveMembership = (context, actor, membershipId, { dueDay }) =>
  runInTransaction(context.pool, async client => {
    const membership = await resolveJoinRequest(
      client,
      membershipId,
      buildActivation(context.clock.getToday(), dueDay),
    );
    await insertAuditEvent(client, context, actor, {
      action: 'membership.approved',
      entityId: membershipId,
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'membershipApproved'),
    ]);
    return recalculateMembership(client, membership);
  });

export const rejectMembership = (context, actor, membershipId, { reason }) =>
  runInTransaction(context.pool, async client => {
    const membership = await resolveJoinRequest(client, membershipId, {
      status: 'rejected',
      rejectReason: reason,
    });
    await insertAuditEvent(client, context, actor, {
      action: 'membership.rejected',
      entityId: membershipId,
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'membershipRejected'),
    ]);
    return membership;
  });
