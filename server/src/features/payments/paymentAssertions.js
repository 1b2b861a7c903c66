import { getAmountErrorCode } from '@ponthuli/domain/paymentRules.js';
import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { ApiError } from '../../ApiError.js';

export const assertInstalmentsPayable = (membership, instalmentCount) => {
  const { id, status } = membership;
  if (status !== 'active') {
    throw new ApiError(
      'MEMBERSHIP_NOT_ACTIVE',
      `membershipId=${id} has status ${status}`,
    );
  }
  const payableCount = countPayableInstalments(membership);
  if (instalmentCount > payableCount) {
    throw new ApiError(
      'INSTALMENT_LIMIT_REACHED',
      `instalmentCount ${instalmentCount} exceeds the ${payableCount} payable on membershipId=${id}`,
      { payableCount },
    );
  }
};

export const assertAmountAccepted = (membership, amount) => {
  const { id, instalment, minInstalment } = membership;
  const errorCode = getAmountErrorCode(membership, amount);
  if (errorCode) {
    throw new ApiError(
      errorCode,
      `amount ${amount} does not fit instalment=${instalment}, minInstalment=${minInstalment} of membershipId=${id}`,
      { instalment, minInstalment },
    );
  }
};

export const assertPaymentPending = ({ id, status }) => {
  if (status !== 'pending') {
    throw new ApiError(
      'PAYMENT_NOT_PENDING',
      `paymentId=${id} has status ${status}`,
      { paymentId: id },
    );
  }
};

export const createGoldRateRequiredError = (shopId, date) =>
  new ApiError(
    'GOLD_RATE_REQUIRED',
    `shopId=${shopId} has no gold rate for date=${date}`,
    { date },
  );
