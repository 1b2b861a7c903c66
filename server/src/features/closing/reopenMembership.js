import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { recordCorrection } from '../corrections/recordCorrection.js';
import { lockMembership } from '../memberships/membershipQueries.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { lockUnarchivedShop } from '../shops/lockUnarchivedShop.js';
import { cancelSettlement } from './closingQueries.js';

export const reopenMembership = (context, actor, membershipId, { reason }) =>
  runInTransaction(context.pool, async client => {
    await lockUnarchivedShop(client, actor.shopId);
    const membership = await lockMembership(client, membershipId);
    if (membership.status !== 'closed') {
      throw new ApiError(
        'MEMBERSHIP_NOT_CLOSED',
        `membershipId=${membershipId} has status ${membership.status}`,
      );
    }
    await cancelSettlement(client, membershipId, context.clock.getNow());
    await recalculateMembership(client, { ...membership, status: 'active' });
    await recordCorrection(client, context, actor, {
      action: 'membership.reopened',
      membershipId,
      reason,
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'membershipReopened'),
    ]);
  });
