import { calculateSettlementBonus } from '@ponthuli/domain/settlement.js';
import { ApiError, createValidationError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { findGoldRate } from '../goldRates/goldRateQueries.js';
import { lockFundedMembership } from '../memberships/lockFundedMembership.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { listMembershipPayments } from '../payments/paymentQueries.js';
import { insertSettlement } from './closingQueries.js';

const assertReadyToClose = (
  { id, instalmentsPending, paidTotal },
  { expectedPaidTotal = paidTotal },
) => {
  if (instalmentsPending > 0) {
    throw new ApiError(
      'PENDING_PAYMENTS_EXIST',
      `membershipId=${id} has ${instalmentsPending} pending manual payments`,
    );
  }
  if (paidTotal !== expectedPaidTotal) {
    throw new ApiError(
      'PAID_TOTAL_CHANGED',
      `expectedPaidTotal ${expectedPaidTotal} differs from paidTotal ${paidTotal}`,
      { paidTotal },
    );
  }
};

const calculateSettlement = async (client, membership, input, today) => {
  const { id, shopId, type, paidTotal, gramsAccrued } = membership;
  const payments = await listMembershipPayments(client, id);
  const standardBonus = calculateSettlementBonus(
    { ...membership, payments },
    input.settlementType,
    today,
  );
  const { settlementType, bonusAmount = standardBonus, note } = input;
  if (bonusAmount !== standardBonus && !note) {
    throw createValidationError({ note: 'BONUS_NOTE_REQUIRED' });
  }
  const goldRate =
    type === 'goldWeight' ? await findGoldRate(client, shopId, today) : null;
  return {
    settlementType,
    paidTotal,
    gramsAccrued,
    rate22k: goldRate?.rate22k,
    bonusAmount,
    standardBonus,
  };
};

export const closeMembership = (context, actor, membershipId, input) =>
  runInTransaction(context.pool, async client => {
    const membership = await lockFundedMembership(client, actor, membershipId);
    assertReadyToClose(membership, input);
    const figures = await calculateSettlement(
      client,
      membership,
      input,
      context.clock.getToday(),
    );

    await insertSettlement(client, {
      ...figures,
      membershipId,
      invoiceNumber: input.invoiceNumber,
      note: input.note,
      closedBy: actor.userId,
      closedAt: context.clock.getNow(),
    });
    await recalculateMembership(client, { ...membership, status: 'closed' });
    await insertAuditEvent(client, context, actor, {
      action: 'membership.closed',
      entityId: membershipId,
      details: figures,
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'membershipClosed'),
    ]);
  });
