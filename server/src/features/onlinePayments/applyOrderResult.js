import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockMembership } from '../memberships/membershipQueries.js';
import {
  buildMembershipNotification,
  createNotifications,
  notifyStaff,
} from '../notifications/createNotifications.js';
import { verifyPayments } from '../payments/verifyPayments.js';
import {
  lockOnlinePayment,
  markOrderSucceeded,
  markPaymentFailed,
} from './onlinePaymentQueries.js';

const getGatewayActor = ({ shopId }) => ({ userId: null, shopId });

const isSettled = ({ status, orderSucceededAt }) =>
  orderSucceededAt !== null || ['verified', 'reversed'].includes(status);

const applySuccess = async (
  client,
  context,
  { membership, payment, chargedAmount },
) => {
  const { id: paymentId, amount } = payment;
  const actor = getGatewayActor(membership);
  const canCredit =
    chargedAmount === amount && countPayableInstalments(membership) > 0;
  await markOrderSucceeded(client, paymentId, {
    succeededAt: context.clock.getNow(),
    refundRequired: !canCredit,
  });
  if (canCredit) {
    await verifyPayments(client, context, actor, { paymentIds: [paymentId] });
    return;
  }
  await insertAuditEvent(client, context, actor, {
    action: 'payment.refundRequired',
    entityId: paymentId,
    details: { membershipId: membership.id, amount, chargedAmount },
  });
  await notifyStaff(
    client,
    context,
    ['owner'],
    buildMembershipNotification(membership, 'refundRequired', {
      paymentId,
      amount: chargedAmount,
    }),
  );
};

const applyFailure = async (client, context, { membership, payment }) => {
  const { id: paymentId, amount } = payment;
  await markPaymentFailed(client, paymentId);
  await insertAuditEvent(client, context, getGatewayActor(membership), {
    action: 'payment.failed',
    entityId: paymentId,
    details: { membershipId: membership.id, amount },
  });
  await createNotifications(client, context, [
    buildMembershipNotification(membership, 'paymentFailed', {
      paymentId,
      amount,
    }),
  ]);
};

export const hasOrderResult = ({ status }) =>
  ['succeeded', 'failed'].includes(status);

/**
 * Applies an order's { status, amount } to its online payment. Results may arrive twice,
 * late or out of order: only the first success counts, and a failure affects only a
 * pending payment.
 */
export const applyOrderResult = (context, { id, membershipId }, order) =>
  runInTransaction(context.pool, async client => {
    const membership = await lockMembership(client, membershipId);
    const payment = await lockOnlinePayment(client, id);
    if (isSettled(payment)) {
      return;
    }
    if (order.status === 'succeeded') {
      await applySuccess(client, context, {
        membership,
        payment,
        chargedAmount: order.amount,
      });
    } else if (payment.status === 'pending') {
      await applyFailure(client, context, { membership, payment });
    }
  });
