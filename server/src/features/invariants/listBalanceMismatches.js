import { deriveSchedule } from '@ponthuli/domain/schedule.js';

const UNSTARTED_SCHEDULE = { nextDueDate: null, maturityDate: null };

/** Returns a message for each wrong derived column in a row of MEMBERSHIP_TOTALS_QUERY. */
export const listBalanceMismatches = ({
  expectedTotals,
  lastPaymentDate,
  ...membership
}) => {
  const expectedSchedule = membership.startDate
    ? deriveSchedule({ ...membership, ...expectedTotals }, lastPaymentDate)
    : UNSTARTED_SCHEDULE;
  return Object.entries({ ...expectedTotals, ...expectedSchedule })
    .filter(([field, expected]) => membership[field] !== expected)
    .map(
      ([field, expected]) =>
        `membershipId=${membership.id} has ${field} ${membership[field]}, expected ${expected}`,
    );
};
