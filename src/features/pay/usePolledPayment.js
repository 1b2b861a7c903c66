import { useGetMembershipQuery } from '../savings/savingsApi';
import { getPaymentOutcome } from './paymentOutcome';
import { usePassbookPayment } from './usePassbookPayment';

const GATEWAY_POLLING_INTERVAL_MS = 3000;
const SHOP_POLLING_INTERVAL_MS = 15000;

/** Like usePassbookPayment, and refetches while the payment is pending. */
export const usePolledPayment = ({ membershipId, paymentId }) => {
  const query = usePassbookPayment({ membershipId, paymentId });
  const payment = query.currentData;
  const isAwaitingGateway =
    payment && getPaymentOutcome(payment) === 'awaitingGateway';

  // A second subscription to the same cache entry, because its options depend on the first.
  useGetMembershipQuery(membershipId, {
    skip: payment?.status !== 'pending',
    pollingInterval: isAwaitingGateway
      ? GATEWAY_POLLING_INTERVAL_MS
      : SHOP_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: false,
  });
  return query;
};
