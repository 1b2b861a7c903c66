import { ApiError } from '../../ApiError.js';
import { lockMembership } from '../memberships/membershipQueries.js';
import {
  buildMembershipNotification,
  notifyStaff,
} from '../notifications/createNotifications.js';
import { createPendingPayments } from '../payments/createPendingPayments.js';
import { createPaymentsOnce } from '../payments/idempotency.js';
import { getPayment } from '../payments/paymentQueries.js';
import { listPaymentMethods } from '../shops/paymentMethods.js';
import { getShop } from '../shops/shopQueries.js';
import { callGateway } from './callGateway.js';
import {
  findPendingCustomerUpiPayment,
  saveOrder,
} from './onlinePaymentQueries.js';

const assertMethodAvailable = async (client, context, shopId, method) => {
  const shop = await getShop(client, shopId, context.clock.getToday());
  if (!listPaymentMethods(context, shop).includes(method)) {
    throw new ApiError(
      'ONLINE_PAY_UNAVAILABLE',
      `paymentMethods of shopId=${shopId} does not include ${method}`,
    );
  }
};

const assertNoPendingUpiPayment = async (client, membershipId) => {
  const payment = await findPendingCustomerUpiPayment(client, membershipId);
  if (payment) {
    throw new ApiError(
      'UPI_PAYMENT_ALREADY_PENDING',
      `paymentId=${payment.id} is still pending on membershipId=${membershipId}`,
    );
  }
};

const createPendingInstalment = (client, context, actor, membership, input) =>
  createPendingPayments(client, context, actor, membership, {
    ...input,
    paymentDate: context.clock.getToday(),
    instalmentCount: 1,
    isPaidByCustomer: true,
  });

/**
 * Commits a pending online payment, then asks the gateway for its order. If the gateway
 * fails, the payment keeps checkoutUrl null, and a repeat of the request asks again.
 */
export const createOnlinePayment = async (
  context,
  actor,
  input,
  idempotency,
) => {
  const { pool } = context;
  const { membershipId, amount } = input;
  const { paymentIds } = await createPaymentsOnce(
    context,
    idempotency,
    async client => {
      const membership = await lockMembership(client, membershipId);
      await assertMethodAvailable(client, context, actor.shopId, 'gateway');
      return createPendingInstalment(client, context, actor, membership, {
        amount,
        mode: 'online',
      });
    },
  );

  const payment = await getPayment(pool, paymentIds[0]);
  if (payment.status !== 'pending' || payment.orderId !== null) {
    return payment;
  }
  const order = await callGateway(context, gateway =>
    gateway.createOrder(membershipId, amount),
  );
  if (order) {
    await saveOrder(pool, payment.id, order);
  }
  return getPayment(pool, payment.id);
};

/** Records a transfer that the customer made to the shop's UPI ID, for staff to verify. */
export const createUpiPayment = async (context, actor, input, idempotency) => {
  const { membershipId, amount, reference } = input;
  const { paymentIds } = await createPaymentsOnce(
    context,
    idempotency,
    async client => {
      const membership = await lockMembership(client, membershipId);
      await assertMethodAvailable(client, context, actor.shopId, 'upi');
      await assertNoPendingUpiPayment(client, membershipId);
      const [paymentId] = await createPendingInstalment(
        client,
        context,
        actor,
        membership,
        {
          amount,
          reference,
          mode: 'upiManual',
        },
      );
      await notifyStaff(
        client,
        context,
        ['owner', 'manager'],
        buildMembershipNotification(membership, 'upiPaymentSubmitted', {
          paymentId,
          amount,
        }),
      );
      return [paymentId];
    },
  );
  return getPayment(context.pool, paymentIds[0]);
};
