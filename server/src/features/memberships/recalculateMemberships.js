import { deriveSchedule } from '@ponthuli/domain/schedule.js';
import { sumBalances, updateBalances } from './balanceQueries.js';

/**
 * Rewrites the derived columns (totals, status, nextDueDate, maturityDate) of started
 * memberships, and returns the updated memberships. Call it, with the rows locked,
 * after any change to their payments, opening balance, dueDay or status.
 */
export const recalculateMemberships = async (client, memberships) => {
  const membershipsById = new Map(
    memberships.map(membership => [membership.id, membership]),
  );
  const rows = await sumBalances(client, [...membershipsById.keys()]);
  const balances = rows.map(({ lastPaymentDate, ...totals }) => ({
    ...totals,
    ...deriveSchedule(
      { ...membershipsById.get(totals.id), ...totals },
      lastPaymentDate,
    ),
  }));
  await updateBalances(client, balances);
  return balances.map(balance => ({
    ...membershipsById.get(balance.id),
    ...balance,
  }));
};

export const recalculateMembership = async (client, membership) => {
  const [updatedMembership] = await recalculateMemberships(client, [
    membership,
  ]);
  return updatedMembership;
};
