import { toBusinessDate } from '@ponthuli/domain/dates.js';
import { formatDate, formatTime } from '@ponthuli/domain/format.js';
import { getToday } from '../../utils/today';

/** Returns the time of a payment that was made and recorded today, else its date. */
export const describePaymentTime = ({ paymentDate, createdAt }, locale) =>
  paymentDate === getToday() && paymentDate === toBusinessDate(createdAt)
    ? formatTime(createdAt, locale)
    : formatDate(paymentDate, locale);

export const describeRecorder = (t, { isPaidByCustomer, recordedByName }) =>
  isPaidByCustomer
    ? t('payments.paidInApp')
    : (recordedByName ?? t('payments.unnamedStaff'));

/** Lists what to check on a pending payment, as keys of the "warnings" translations. */
export const listPaymentWarnings = payment => {
  const { status, mode, refundRequired, isPaidByCustomer, flags } = payment;
  if (status !== 'pending') {
    return [];
  }
  if (mode === 'online') {
    return [refundRequired ? 'refundRequired' : 'unconfirmedOnline', ...flags];
  }
  return isPaidByCustomer ? ['customerUpi', ...flags] : flags;
};
