import Big from 'big.js';
import { addMonths, getDayOfMonth, setDayOfMonth } from './dates.js';

export const MAX_DUE_DAY = 28;
export const MAX_MONTHS = 60;
export const OPEN_STATUSES = ['pending', 'active', 'completed'];
/** Statuses in which the shop holds the customer's money. */
export const FUNDED_STATUSES = ['active', 'completed'];

export const getDefaultDueDay = startDate =>
  Math.min(getDayOfMonth(startDate), MAX_DUE_DAY);

/** instalmentNumber starts at 1. */
export const getDueDate = ({ startDate, dueDay }, instalmentNumber) =>
  instalmentNumber === 1
    ? startDate
    : setDayOfMonth(addMonths(startDate, instalmentNumber - 1), dueDay);

export const listDueDates = membership =>
  Array.from({ length: membership.months }, (_, index) =>
    getDueDate(membership, index + 1),
  );

/** A fixedAmount membership also ends when paidTotal reaches months × instalment. */
export const countUnpaidInstalments = membership => {
  const { type, months, instalment, instalmentsPaid, paidTotal } = membership;
  const unpaidByCount = months - instalmentsPaid;
  if (type !== 'fixedAmount') {
    return unpaidByCount;
  }
  const paidByTotal = Big(paidTotal)
    .div(instalment)
    .round(0, Big.roundDown)
    .toNumber();
  return Math.max(0, Math.min(unpaidByCount, months - paidByTotal));
};

/** Counts the instalments that no verified or pending manual payment covers. */
export const countPayableInstalments = membership =>
  membership.status === 'active'
    ? Math.max(
        0,
        countUnpaidInstalments(membership) - membership.instalmentsPending,
      )
    : 0;

export const countOverdueInstalments = (membership, today) => {
  const firstNumber =
    membership.instalmentsPaid + membership.instalmentsPending + 1;
  return Array.from(
    { length: countPayableInstalments(membership) },
    (_, index) => getDueDate(membership, firstNumber + index),
  ).filter(dueDate => dueDate < today).length;
};

export const isMatured = ({ status, maturityDate }, today) =>
  status === 'completed' && maturityDate <= today;

const getMaturityDate = ({ startDate, months }, finalPaymentDate) => {
  const scheduledDate = addMonths(startDate, months);
  if (!finalPaymentDate) {
    return scheduledDate;
  }
  const delayedDate = addMonths(finalPaymentDate, 1);
  return delayedDate > scheduledDate ? delayedDate : scheduledDate;
};

/**
 * Derives status, nextDueDate and maturityDate of a started membership from its
 * totals. lastPaymentDate is the latest verified paymentDate, or null.
 */
export const deriveSchedule = (membership, lastPaymentDate) => {
  const isFullyPaid = countUnpaidInstalments(membership) <= 0;
  const fundedStatus = isFullyPaid ? 'completed' : 'active';
  const status = membership.status === 'closed' ? 'closed' : fundedStatus;
  const isPayable = countPayableInstalments({ ...membership, status }) > 0;
  const coveredCount =
    membership.instalmentsPaid + membership.instalmentsPending;
  return {
    status,
    nextDueDate: isPayable ? getDueDate(membership, coveredCount + 1) : null,
    maturityDate: getMaturityDate(
      membership,
      isFullyPaid ? lastPaymentDate : null,
    ),
  };
};
