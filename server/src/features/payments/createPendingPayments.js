import { insertAuditEvents } from '../audit/auditQueries.js';
import { findGoldRate } from '../goldRates/goldRateQueries.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import { assertBelowCashLimit } from './cashLimit.js';
import {
  assertAmountAccepted,
  assertInstalmentsPayable,
  createGoldRateRequiredError,
} from './paymentAssertions.js';
import { insertPendingPayments } from './recordingQueries.js';

const findRateAtPayment = async (client, membership, { mode, paymentDate }) => {
  if (membership.type !== 'goldWeight') {
    return null;
  }
  const goldRate = await findGoldRate(client, membership.shopId, paymentDate);
  if (!goldRate && mode === 'online') {
    throw createGoldRateRequiredError(membership.shopId, paymentDate);
  }
  return goldRate?.rate22k ?? null;
};

/**
 * Creates one pending payment per instalment on a locked membership, and returns their
 * ids. input is { amount, mode, paymentDate, instalmentCount, isPaidByCustomer, reference? }.
 */
export const createPendingPayments = async (
  client,
  context,
  actor,
  membership,
  input,
) => {
  const { amount, mode, paymentDate, instalmentCount } = input;
  assertInstalmentsPayable(membership, instalmentCount);
  assertAmountAccepted(membership, amount);
  if (mode === 'cash') {
    await assertBelowCashLimit(client, membership, input);
  }

  const payment = {
    ...input,
    membershipId: membership.id,
    shopId: membership.shopId,
    rateAtPayment: await findRateAtPayment(client, membership, input),
    recordedBy: actor.userId,
    createdAt: context.clock.getNow(),
  };
  const paymentIds = await insertPendingPayments(
    client,
    payment,
    instalmentCount,
  );
  await recalculateMembership(client, membership);
  const auditEvents = paymentIds.map(entityId => ({
    action: 'payment.recorded',
    entityId,
    details: { membershipId: membership.id, amount, mode, paymentDate },
  }));
  await insertAuditEvents(client, context, actor, auditEvents);
  return paymentIds;
};
