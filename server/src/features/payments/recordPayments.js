import { multiplyAmount } from '@ponthuli/domain/money.js';
import { getEarliestPaymentDate } from '@ponthuli/domain/paymentRules.js';
import { ApiError } from '../../ApiError.js';
import { lockMembership } from '../memberships/membershipQueries.js';
import {
  buildMembershipNotification,
  createNotifications,
} from '../notifications/createNotifications.js';
import { createPendingPayments } from './createPendingPayments.js';
import { createPaymentsOnce } from './idempotency.js';
import { listPaymentsByIds } from './paymentQueries.js';

const assertPaymentDateAllowed = (paymentDate, { role, startDate, today }) => {
  const earliestDate = getEarliestPaymentDate({
    role,
    startDate: startDate ?? today,
    today,
  });
  if (paymentDate < earliestDate || paymentDate > today) {
    throw new ApiError(
      'PAYMENT_DATE_OUT_OF_RANGE',
      `paymentDate ${paymentDate} must be from ${earliestDate} to ${today}`,
      { earliestDate },
    );
  }
};

/** Records manual payments that staff received, and returns them as pending. */
export const recordPayments = async (context, actor, input, idempotency) => {
  const today = context.clock.getToday();
  const {
    membershipId,
    amount,
    paymentDate = today,
    instalmentCount = 1,
  } = input;

  const { paymentIds } = await createPaymentsOnce(
    context,
    idempotency,
    async client => {
      const membership = await lockMembership(client, membershipId);
      assertPaymentDateAllowed(paymentDate, {
        role: actor.role,
        startDate: membership.startDate,
        today,
      });
      const createdIds = await createPendingPayments(
        client,
        context,
        actor,
        membership,
        {
          ...input,
          paymentDate,
          instalmentCount,
          isPaidByCustomer: false,
        },
      );
      await createNotifications(client, context, [
        buildMembershipNotification(membership, 'paymentRecorded', {
          amount: multiplyAmount(amount, instalmentCount),
        }),
      ]);
      return createdIds;
    },
  );
  return listPaymentsByIds(context.pool, paymentIds);
};
