import { FUNDED_STATUSES } from '@ponthuli/domain/schedule.js';
import { ApiError } from '../../ApiError.js';
import { assertNoConflictOfInterest } from '../access/authorize.js';
import { lockMembership } from './membershipQueries.js';

/** Locks an active or completed membership that actor is allowed to change. */
export const lockFundedMembership = async (client, actor, membershipId) => {
  const membership = await lockMembership(client, membershipId);
  const { customerId, status } = membership;
  assertNoConflictOfInterest(actor, customerId);
  if (!FUNDED_STATUSES.includes(status)) {
    const code =
      status === 'closed' ? 'MEMBERSHIP_CLOSED' : 'MEMBERSHIP_NOT_ACTIVE';
    throw new ApiError(
      code,
      `membershipId=${membershipId} has status ${status}`,
    );
  }
  return membership;
};
