import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createVerifiedPayment,
  FLEXIBLE_SCHEME,
  GOLD_SCHEME,
  setTestGoldRate,
} from '../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  requestUpiPayment,
  sendGatewayEvent,
  startCheckout,
} from '../../dev/testing/onlinePaymentFixtures.js';
import { signInToNewShop } from '../support/sceneData.js';

const LONG_NAME = 'Meenakshi Sundaram Venkatasubramanian';

const createOwnerScene = async (server, options) => {
  const membership = await createPayableMembership(server, options);
  const { shop } = membership;
  return { user: shop.owner, shop, membership, membershipId: membership.id };
};

const findOverdueMembership = async ({ shop }) => {
  const { items } = await fetchBody(
    shop.owner.get('/memberships', { shopId: shop.id, dueStatus: 'overdue' }),
  );
  return { membershipId: items[0].id };
};

/** Creates one payment of each kind that the queue and the detail screen show. */
const preparePayments = async ({ server }) => {
  const scene = await createOwnerScene(server, {
    terms: GOLD_SCHEME,
    holderName: LONG_NAME,
  });
  const { shop, membership } = scene;
  const fields = {
    amount: 1250000,
    mode: 'cardManual',
    reference: 'TXN 88213',
  };
  const createMembership = holderName =>
    createTestMembership(server, shop, { holderName });

  await setTestGoldRate(shop, 12680);
  const verified = await createVerifiedPayment(shop, membership, fields);
  const refundDue = await startCheckout(await createMembership('Priya K'));
  await sendGatewayEvent(server, refundDue, 'succeeded', 900);
  await fetchBody(requestUpiPayment(await createMembership('கௌரி ச')));
  const flagged = await createPendingPayment(shop, membership, fields);
  await createPendingPayment(shop, await createMembership('Murugan P'));
  await setTestGoldRate(shop, 12700);
  return { ...scene, payments: { verified, refundDue, flagged } };
};

const openRecordPayment = ({ navigateTo, membershipId }) =>
  navigateTo('RecordPayment', { membershipId });

const openQueue = ({ pressTab, t }) => pressTab(t('common.tabs.verify'));

const createDetailScene = (name, paymentName, buttonKey) => ({
  name,
  prepareData: preparePayments,
  openScreen: async ({ navigateTo, pressButton, t, payments }) => {
    await navigateTo('PaymentDetail', { paymentId: payments[paymentName].id });
    if (buttonKey) {
      await pressButton(new RegExp(`^${t(buttonKey)}$`));
    }
  },
});

export default [
  {
    name: 'record-payment',
    role: 'collector',
    prepareData: findOverdueMembership,
    openScreen: openRecordPayment,
  },
  {
    name: 'record-payment-cash-limit',
    prepareData: ({ server }) =>
      createOwnerScene(server, {
        terms: FLEXIBLE_SCHEME,
        holderName: LONG_NAME,
      }),
    openScreen: async actions => {
      await openRecordPayment(actions);
      await actions.fillField(actions.t('payments.amount'), '2,00,000');
      await actions.pressButton(actions.t('payments.record.saveAndVerify'));
      await actions.waitForText(actions.t('errors.CASH_LIMIT_REACHED'));
    },
  },
  {
    name: 'record-payment-upi-qr',
    prepareData: ({ server }) => createOwnerScene(server),
    openScreen: async actions => {
      const { page, pressButton, t } = actions;
      await openRecordPayment(actions);
      await page
        .getByText(t('terms.paymentMode.cash'), { exact: true })
        .click();
      await page.getByText('UPI', { exact: true }).click();
      await pressButton(t('payments.record.showQr'));
    },
  },
  {
    name: 'record-payment-unverified',
    prepareData: ({ server }) =>
      createOwnerScene(server, { terms: GOLD_SCHEME }),
    openScreen: async actions => {
      await openRecordPayment(actions);
      await actions.pressButton(actions.t('payments.record.saveAndVerify'));
      await actions.waitForText(actions.t('payments.unverified.message'));
    },
  },
  {
    name: 'verify-queue',
    role: 'owner',
    openScreen: async actions => {
      await openQueue(actions);
      await actions.pressRadio('Selvam');
    },
  },
  { name: 'verify-queue-collector', role: 'collector', openScreen: openQueue },
  {
    name: 'verify-queue-flags',
    prepareData: preparePayments,
    openScreen: openQueue,
  },
  {
    name: 'verify-queue-empty',
    prepareData: signInToNewShop,
    openScreen: openQueue,
  },
  {
    name: 'verify-queue-new-bills',
    prepareData: signInToNewShop,
    openScreen: async actions => {
      const { server, shop, pressButton, pressRadio, t } = actions;
      for (const holderName of [LONG_NAME, 'கௌரி ச']) {
        await createPendingPayment(
          shop,
          await createTestMembership(server, shop, { holderName }),
        );
      }
      await openQueue(actions);
      await pressRadio('Selvam');
      await pressButton(
        t('payments.queue.verifySelection', { amount: 2000, paymentCount: 2 }),
      );
      await pressButton(t('payments.queue.shareBills', { count: 2 }));
    },
  },
  createDetailScene('payment-detail-flagged', 'flagged'),
  createDetailScene('payment-detail-verified', 'verified'),
  createDetailScene('payment-detail-refund-due', 'refundDue'),
  createDetailScene(
    'payment-detail-reject',
    'flagged',
    'payments.reject.action',
  ),
  createDetailScene(
    'payment-detail-reverse',
    'verified',
    'payments.reverse.action',
  ),
  createDetailScene(
    'payment-detail-bank-reference',
    'refundDue',
    'payments.verify',
  ),
  {
    name: 'payment-list',
    role: 'owner',
    openScreen: ({ pressButton, t }) => pressButton(t('dashboard.allPayments')),
  },
  {
    name: 'payment-list-empty',
    role: 'owner',
    openScreen: ({ navigateTo, t }) =>
      navigateTo('PaymentList', {
        title: t('terms.paymentStatus.failed'),
        filters: { status: 'failed' },
      }),
  },
];
