import { toIndiaTime } from '@ponthuli/domain/dates.js';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { assertNoConflictOfInterest } from '../access/authorize.js';
import { insertAuditEvents } from '../audit/auditQueries.js';
import { recalculateMemberships } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { calculateCredits } from './calculateCredits.js';
import { assertPaymentPending } from './paymentAssertions.js';
import { listPaymentsByIds } from './paymentQueries.js';
import {
  insertBills,
  lockMembershipsOfPayments,
  lockPayments,
  markPaymentsVerified,
} from './verificationQueries.js';

const assertAllFound = (paymentIds, payments, shopId) => {
  const foundIds = new Set(payments.map(payment => payment.id));
  const missingId = paymentIds.find(id => !foundIds.has(id));
  if (missingId) {
    throw new ApiError(
      'NOT_FOUND',
      `paymentId=${missingId} does not exist in shopId=${shopId}`,
    );
  }
};

const assertVerifiable = (payment, actor, reference) => {
  assertPaymentPending(payment);
  const isStaffActor = actor.userId !== null;
  if (payment.mode === 'online' && isStaffActor && !reference) {
    throw new ApiError(
      'BANK_REFERENCE_REQUIRED',
      `online paymentId=${payment.id} must be verified alone, with a reference`,
    );
  }
};

const buildAuditEvent = ({
  paymentId,
  membershipId,
  amount,
  mode,
  rateAtPayment,
  grams,
}) => ({
  action: 'payment.verified',
  entityId: paymentId,
  details: { membershipId, amount, mode, rateAtPayment, grams },
});

/**
 * Credits pending payments of actor.shopId in the caller's transaction, and skips verified
 * ones. Single, batch and gateway verification all call it; actor.userId is null for the
 * gateway. It throws any ApiError before its first write.
 *
 * Lock order: memberships, payments, bill counter.
 */
export const verifyPayments = async (
  client,
  context,
  actor,
  { paymentIds, reference },
) => {
  const { shopId, userId } = actor;
  const memberships = await lockMembershipsOfPayments(
    client,
    shopId,
    paymentIds,
  );
  const payments = await lockPayments(client, shopId, paymentIds);
  assertAllFound(paymentIds, payments, shopId);
  memberships.forEach(({ customerId }) =>
    assertNoConflictOfInterest(actor, customerId),
  );

  const unverifiedPayments = payments.filter(
    payment => payment.status !== 'verified',
  );
  if (unverifiedPayments.length === 0) {
    return;
  }
  unverifiedPayments.forEach(payment =>
    assertVerifiable(payment, actor, reference),
  );
  const membershipsById = new Map(
    memberships.map(membership => [membership.id, membership]),
  );
  const credits = calculateCredits(unverifiedPayments, membershipsById);
  const notifications = credits.map(({ membershipId, paymentId, amount }) =>
    buildMembershipNotification(
      membershipsById.get(membershipId),
      'paymentVerified',
      { paymentId, amount },
    ),
  );

  const now = context.clock.getNow();
  await markPaymentsVerified(client, credits, {
    verifiedBy: userId,
    verifiedAt: now,
    reference,
  });
  await recalculateMemberships(client, memberships);
  await insertAuditEvents(client, context, actor, credits.map(buildAuditEvent));
  await createNotifications(client, context, notifications);
  await insertBills(client, credits, {
    shopId,
    year: toIndiaTime(now).year(),
    issuedAt: now,
  });
};

/** Verifies all of input.paymentIds or none, and returns the payments with their bills. */
export const verifyPaymentsAsStaff = async (context, actor, input) => {
  await runInTransaction(context.pool, client =>
    verifyPayments(client, context, actor, input),
  );
  return listPaymentsByIds(context.pool, input.paymentIds);
};

export const verifyPaymentAsStaff = async (
  context,
  actor,
  { paymentId, reference },
) => {
  const [payment] = await verifyPaymentsAsStaff(context, actor, {
    paymentIds: [paymentId],
    reference,
  });
  return payment;
};
