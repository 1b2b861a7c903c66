import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { assertNoConflictOfInterest } from '../access/authorize.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import {
  cancelBill,
  markPaymentRejected,
  markPaymentReversed,
} from './cancellationQueries.js';
import { assertPaymentPending } from './paymentAssertions.js';
import { getPayment } from './paymentQueries.js';
import {
  lockMembershipsOfPayments,
  lockPayments,
} from './verificationQueries.js';

const lockPaymentWithMembership = async (client, actor, paymentId) => {
  const { shopId } = actor;
  const [membership] = await lockMembershipsOfPayments(client, shopId, [
    paymentId,
  ]);
  const [payment] = await lockPayments(client, shopId, [paymentId]);
  assertNoConflictOfInterest(actor, membership.customerId);
  return { ...payment, membership };
};

const assertReversible = ({ id, status, membership }) => {
  if (status !== 'verified') {
    throw new ApiError(
      'PAYMENT_NOT_VERIFIED',
      `paymentId=${id} has status ${status}`,
    );
  }
  if (membership.status === 'closed') {
    throw new ApiError(
      'MEMBERSHIP_CLOSED',
      `membershipId=${membership.id} is closed`,
    );
  }
};

/** Writes the totals, audit row and notification, and returns the updated payment. */
const completeCancellation = async (
  client,
  context,
  actor,
  { payment, auditAction, notificationType },
) => {
  const { id: paymentId, amount, mode, grams, membership } = payment;
  await recalculateMembership(client, membership);
  await insertAuditEvent(client, context, actor, {
    action: auditAction,
    entityId: paymentId,
    details: { membershipId: membership.id, amount, mode, grams },
  });
  await createNotifications(client, context, [
    buildMembershipNotification(membership, notificationType, {
      paymentId,
      amount,
    }),
  ]);
  return getPayment(client, paymentId);
};

export const rejectPayment = (context, actor, { paymentId, reason }) =>
  runInTransaction(context.pool, async client => {
    const payment = await lockPaymentWithMembership(client, actor, paymentId);
    assertPaymentPending(payment);
    await markPaymentRejected(client, paymentId, reason);
    return completeCancellation(client, context, actor, {
      payment,
      auditAction: 'payment.rejected',
      notificationType: 'paymentRejected',
    });
  });

export const reversePayment = (context, actor, { paymentId, reason }) =>
  runInTransaction(context.pool, async client => {
    const payment = await lockPaymentWithMembership(client, actor, paymentId);
    assertReversible(payment);
    await markPaymentReversed(client, paymentId, reason);
    await cancelBill(client, paymentId, context.clock.getNow());
    return completeCancellation(client, context, actor, {
      payment,
      auditAction: 'payment.reversed',
      notificationType: 'paymentReversed',
    });
  });
