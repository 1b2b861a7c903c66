import { createValidationError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { lockFundedMembership } from '../memberships/lockFundedMembership.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { updateOpeningBalance } from './correctionQueries.js';
import { recordCorrection } from './recordCorrection.js';

const assertBalanceFitsTerms = (
  membership,
  { openingInstalments, openingPaidTotal, openingGrams },
) => {
  const paymentCount =
    membership.instalmentsPaid -
    membership.openingInstalments +
    membership.instalmentsPending;
  const exceedsMonths = openingInstalments + paymentCount > membership.months;
  const isOnlyOneZero = (openingInstalments === 0) !== (openingPaidTotal === 0);
  if (exceedsMonths || isOnlyOneZero) {
    throw createValidationError({
      openingInstalments: 'INVALID_INSTALMENT_COUNT',
    });
  }
  if (membership.type !== 'goldWeight' && openingGrams > 0) {
    throw createValidationError({ openingGrams: 'INVALID_VALUE' });
  }
};

export const correctOpeningBalance = (
  context,
  actor,
  membershipId,
  { reason, ...balance },
) =>
  runInTransaction(context.pool, async client => {
    const membership = await lockFundedMembership(client, actor, membershipId);
    assertBalanceFitsTerms(membership, balance);
    await updateOpeningBalance(client, membershipId, balance);
    const { paidTotal } = await recalculateMembership(client, membership);
    await recordCorrection(client, context, actor, {
      action: 'membership.openingBalanceCorrected',
      membershipId,
      reason,
      details: {
        ...balance,
        previousOpeningPaidTotal: membership.openingPaidTotal,
        previousOpeningGrams: membership.openingGrams,
        previousOpeningInstalments: membership.openingInstalments,
      },
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'openingBalanceCorrected', {
        amount: paidTotal,
      }),
    ]);
  });
