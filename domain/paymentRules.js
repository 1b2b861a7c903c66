import { addDays } from './dates.js';
import { sumDecimals } from './money.js';

export const MANUAL_MODES = ['cash', 'upiManual', 'cardManual'];
export const PAYMENT_MODES = [...MANUAL_MODES, 'online'];
export const PAYMENT_STATUSES = [
  'pending',
  'verified',
  'rejected',
  'failed',
  'reversed',
];
export const MAX_VERIFY_BATCH_SIZE = 200;

const COLLECTOR_BACKDATE_DAYS = 7;

/** Returns the error code for an amount that the terms do not accept, or null. */
export const getAmountErrorCode = ({ instalment, minInstalment }, amount) => {
  if (instalment !== null) {
    return amount === instalment ? null : 'AMOUNT_NOT_INSTALMENT';
  }
  return amount >= minInstalment ? null : 'AMOUNT_BELOW_MINIMUM';
};

export const getSuggestedAmount = membership =>
  membership.instalment ??
  membership.lastPaidAmount ??
  membership.minInstalment;

export const getEarliestPaymentDate = ({ role, startDate, today }) => {
  const collectorLimit = addDays(today, -COLLECTOR_BACKDATE_DAYS);
  return role === 'collector' && collectorLimit > startDate
    ? collectorLimit
    : startDate;
};

export const sumPaymentAmounts = payments =>
  sumDecimals(payments.map(payment => payment.amount));
