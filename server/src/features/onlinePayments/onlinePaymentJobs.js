import { applyOrderResult, hasOrderResult } from './applyOrderResult.js';
import { callGateway } from './callGateway.js';
import { listUnsettledPayments } from './onlinePaymentQueries.js';

const PENDING_TIMEOUT_MS = 24 * 60 * 60 * 1000;
// Also the maximum number of concurrent gateway requests.
const BATCH_SIZE = 25;

const fetchOrder = (context, { orderId }) =>
  orderId && context.paymentGateway
    ? callGateway(context, gateway => gateway.getOrderStatus(orderId))
    : null;

const reconcilePayment = async (context, payment, order) => {
  const isExpired =
    context.clock.getNow() - payment.createdAt >= PENDING_TIMEOUT_MS;
  if (order && hasOrderResult(order)) {
    await applyOrderResult(context, payment, order);
  } else if (isExpired) {
    await applyOrderResult(context, payment, { status: 'failed' });
  }
};

const reconcileBatch = async (context, payments) => {
  const orders = await Promise.all(
    payments.map(payment => fetchOrder(context, payment)),
  );
  for (const [index, payment] of payments.entries()) {
    // An error on one payment must not block the later ones. The next run retries it.
    await reconcilePayment(context, payment, orders[index]).catch(error =>
      context.logger.error(
        { err: error, paymentId: payment.id },
        'Payment reconciliation failed',
      ),
    );
  }
};

/** Applies the results of orders whose event was lost, and fails expired payments. */
const reconcileOnlinePayments = async context => {
  const listBatch = afterSortKey =>
    listUnsettledPayments(context.pool, { afterSortKey, limit: BATCH_SIZE });

  let payments = await listBatch(0);
  while (payments.length > 0) {
    await reconcileBatch(context, payments);
    payments = await listBatch(payments.at(-1).sortKey);
  }
};

export const onlinePaymentJobs = [
  {
    name: 'reconcileOnlinePayments',
    cron: '*/5 * * * *',
    run: reconcileOnlinePayments,
  },
];
