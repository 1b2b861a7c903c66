import { ApiError } from '../../ApiError.js';
import { applyOrderResult, hasOrderResult } from './applyOrderResult.js';
import { findPaymentByOrderId } from './onlinePaymentQueries.js';

export const handleGatewayEvent = async (context, rawBody, headers) => {
  const { paymentGateway, pool, logger } = context;
  if (!paymentGateway) {
    throw new ApiError('NOT_FOUND', 'This server has no payment gateway');
  }
  const event = await paymentGateway.parseEvent(rawBody, headers);
  if (!event) {
    throw new ApiError(
      'WEBHOOK_SIGNATURE_INVALID',
      'The signature does not match the request body',
    );
  }
  if (!hasOrderResult(event)) {
    return;
  }
  const payment = await findPaymentByOrderId(pool, event.orderId);
  if (payment) {
    await applyOrderResult(context, payment, event);
  } else {
    // An error status would only make the gateway send the event again.
    logger.warn({ orderId: event.orderId }, 'Gateway event matches no payment');
  }
};
