import { useState } from 'react';
import { useGetMembershipQuery } from '../savings/savingsApi';

const NOT_FOUND_ERROR = { status: 404, code: 'NOT_FOUND' };

/**
 * Returns a query result whose currentData is one payment. It reads, and adds, the
 * membership, which is in the offline cache. With requiresBill, a payment that has no bill
 * counts as missing.
 */
export const usePassbookPayment = (
  { membershipId, paymentId },
  { requiresBill = false } = {},
) => {
  const [mountedAt] = useState(() => Date.now());
  const query = useGetMembershipQuery(membershipId);
  const payment = query.currentData?.payments.find(
    ({ id, bill }) => id === paymentId && (bill !== null || !requiresBill),
  );
  // A cached membership can predate the payment, so only a new response proves it missing.
  const isMissing = !payment && query.fulfilledTimeStamp >= mountedAt;
  return {
    ...query,
    membership: query.currentData,
    currentData: payment,
    error: isMissing ? NOT_FOUND_ERROR : query.error,
  };
};
