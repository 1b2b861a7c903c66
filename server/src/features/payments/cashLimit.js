import {
  CASH_LIMIT,
  multiplyAmount,
  sumDecimals,
} from '@ponthuli/domain/money.js';
import { ApiError } from '../../ApiError.js';
import { lockCustomerCash, sumCustomerCash } from './recordingQueries.js';

/** Throws if new cash brings a locked membership, or its customer's day, to CASH_LIMIT. */
export const assertBelowCashLimit = async (
  client,
  membership,
  { amount, instalmentCount, paymentDate },
) => {
  await lockCustomerCash(client, membership);
  const { membershipTotal, dailyTotal } = await sumCustomerCash(
    client,
    membership,
    paymentDate,
  );
  const cashTotal = sumDecimals([
    Math.max(membershipTotal, dailyTotal),
    multiplyAmount(amount, instalmentCount),
  ]);
  if (cashTotal >= CASH_LIMIT) {
    throw new ApiError(
      'CASH_LIMIT_REACHED',
      `cash total ${cashTotal} must be below ${CASH_LIMIT} for membershipId=${membership.id}, paymentDate=${paymentDate}`,
    );
  }
};
