import { calculateGrams, sumDecimals } from '@ponthuli/domain/money.js';
import {
  assertInstalmentsPayable,
  createGoldRateRequiredError,
} from './paymentAssertions.js';

const convertToGold = (payment, membership) => {
  if (membership.type !== 'goldWeight') {
    return { rateAtPayment: null, grams: null };
  }
  const rateAtPayment = payment.rateAtPayment ?? payment.rateOnPaymentDate;
  if (!rateAtPayment) {
    throw createGoldRateRequiredError(membership.shopId, payment.paymentDate);
  }
  return {
    rateAtPayment,
    grams: calculateGrams(payment.amount, rateAtPayment),
  };
};

/**
 * Returns one credit per payment: its rate and grams, and the membership's running
 * totals after it, which the bill shows. Throws if a payment cannot be credited.
 */
export const calculateCredits = (payments, membershipsById) => {
  const runningMemberships = new Map(membershipsById);
  return payments.map(payment => {
    const { id: paymentId, membershipId, amount, mode } = payment;
    const membership = { ...runningMemberships.get(membershipId) };
    // A manual payment uses the instalment that it reserved. An online one reserved none.
    if (mode !== 'online') {
      membership.instalmentsPending -= 1;
    }
    assertInstalmentsPayable(membership, 1);

    const { rateAtPayment, grams } = convertToGold(payment, membership);
    const totals = {
      instalmentsPaid: membership.instalmentsPaid + 1,
      paidTotal: sumDecimals([membership.paidTotal, amount]),
      gramsAccrued: sumDecimals([membership.gramsAccrued, grams ?? 0]),
    };
    runningMemberships.set(membershipId, { ...membership, ...totals });
    return {
      paymentId,
      membershipId,
      amount,
      mode,
      rateAtPayment,
      grams,
      ...totals,
    };
  });
};
