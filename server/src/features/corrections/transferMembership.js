import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { assertNoConflictOfInterest } from '../access/authorize.js';
import { getCustomer } from '../customers/customerQueries.js';
import { lockFundedMembership } from '../memberships/lockFundedMembership.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { lockUsersAwaitingErasure } from '../users/userQueries.js';
import { updateMembershipCustomer } from './correctionQueries.js';
import { recordCorrection } from './recordCorrection.js';

export const transferMembership = (
  context,
  actor,
  membershipId,
  { customerId, reason },
) =>
  runInTransaction(context.pool, async client => {
    assertNoConflictOfInterest(actor, customerId);
    await lockUsersAwaitingErasure(client, { userIds: [customerId] });
    const membership = await lockFundedMembership(client, actor, membershipId);
    const recipient = await getCustomer(client, actor.shopId, customerId);
    if (recipient.id === membership.customerId) {
      throw new ApiError(
        'SAME_CUSTOMER',
        `membershipId=${membershipId} already belongs to customerId=${customerId}`,
      );
    }
    await updateMembershipCustomer(client, membershipId, customerId);
    await recordCorrection(client, context, actor, {
      action: 'membership.transferred',
      membershipId,
      reason,
      details: { customerId, previousCustomerId: membership.customerId },
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'membershipTransferredOut'),
      buildMembershipNotification(
        { ...membership, customerId },
        'membershipTransferredIn',
      ),
    ]);
  });
