import { fetchBody } from '../../dev/testing/apiClient.js';
import { GOLD_SCHEME, setTestGoldRate } from '../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  requestUpiPayment,
  sendGatewayEvent,
  startCheckout,
} from '../../dev/testing/onlinePaymentFixtures.js';

/** Returns a prepareData for a new gold passbook. createPayment(membership, server) is optional. */
const preparePassbook =
  createPayment =>
  async ({ server }) => {
    const membership = await createPayableMembership(server, {
      terms: GOLD_SCHEME,
    });
    await setTestGoldRate(membership.shop, 12680);
    const payment = await createPayment?.(membership, server);
    return {
      user: membership.customer,
      params: { membershipId: membership.id, paymentId: payment?.id },
    };
  };

const payThroughGateway = (status, amount) => async (membership, server) => {
  const payment = await startCheckout(membership, 125000);
  await sendGatewayEvent(server, payment, status, amount);
  return payment;
};

const payByUpi = membership => fetchBody(requestUpiPayment(membership));

const rejectUpiPayment = async membership => {
  const { id } = await payByUpi(membership);
  return fetchBody(
    membership.shop.owner.post(`/payments/${id}/reject`, {
      reason: 'This reference is not in our bank statement',
    }),
  );
};

const openSheet = async ({ navigateTo, pressButton, params, t }) => {
  if (params) {
    await navigateTo('Membership', params);
  }
  await pressButton(t('pay.payNow'));
};

const openUpiSteps = async actions => {
  await openSheet(actions);
  await actions.pressRadio(actions.t('pay.method.upi'));
};

const defineResultScene = (name, createPayment) => ({
  name: `pay-result-${name}`,
  prepareData: preparePassbook(createPayment),
  openScreen: ({ navigateTo, params }) => navigateTo('PaymentResult', params),
});

export default [
  { name: 'pay-sheet', role: 'customer', openScreen: openSheet },
  { name: 'pay-sheet-upi', role: 'customer', openScreen: openUpiSteps },
  {
    name: 'pay-sheet-flexible',
    prepareData: preparePassbook(),
    openScreen: openSheet,
  },
  {
    name: 'pay-sheet-upi-pending',
    prepareData: preparePassbook(payByUpi),
    openScreen: openUpiSteps,
  },
  {
    name: 'pay-sheet-no-rate',
    prepareData: async ({ server }) => {
      const { customer } = await createPayableMembership(server, {
        terms: GOLD_SCHEME,
      });
      return { user: customer };
    },
    openScreen: openSheet,
  },
  {
    name: 'pay-checkout',
    prepareData: preparePassbook(membership => startCheckout(membership)),
    openScreen: ({ navigateTo, params }) => navigateTo('Checkout', params),
  },
  defineResultScene('verified', payThroughGateway('succeeded')),
  defineResultScene('failed', payThroughGateway('failed')),
  defineResultScene('refund-due', payThroughGateway('succeeded', 900)),
  defineResultScene('pending', membership => startCheckout(membership)),
  defineResultScene('upi', payByUpi),
  defineResultScene('rejected', rejectUpiPayment),
];
