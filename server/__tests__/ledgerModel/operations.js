import fc from 'fast-check';
import { createApiClient } from '../../../dev/testing/apiClient.js';
import { requestOnlinePayment } from '../../../dev/testing/onlinePaymentFixtures.js';
import { requestPayment } from '../payments/paymentRequests.js';
import * as ledger from './ledgerModel.js';

export const START_DATE = '2027-01-07';
const TODAY = '2027-01-08';

const amountArbitrary = fc.integer({ min: 50000, max: 5000000 });
const dateArbitrary = fc.constantFrom(TODAY, TODAY, START_DATE);

/** Prefers a payment that has status, so that most operations change the state. */
const selectByStatus = (payments, status, index) => {
  const matches = payments.filter(payment => payment.status === status);
  const candidates = matches.length > 0 ? matches : payments;
  return candidates[index % candidates.length];
};

const createReviewOperation = (action, status, applyToModel, body) => ({
  arbitraries: { index: fc.nat(20) },
  selectPayment: (payments, { index }) =>
    selectByStatus(payments, status, index),
  applyToModel: (model, { payment }) => applyToModel(model, payment),
  sendRequest: ({ shop }, { payment }) =>
    shop.owner.post(`/payments/${payment.id}/${action}`, body),
});

const createMembershipOperation = (action, applyToModel, body) => ({
  applyToModel,
  sendRequest: ({ shop, membership }) =>
    shop.owner.post(`/memberships/${membership.id}/${action}`, body),
});

/**
 * applyToModel(model, input) returns the outcome that sendRequest(scenario, input) must have.
 * input holds a value of each of `arbitraries`, and the model payment from selectPayment.
 */
export const OPERATIONS = {
  record: {
    arbitraries: {
      paise: amountArbitrary,
      date: dateArbitrary,
      instalmentCount: fc.constantFrom(1, 1, 2),
    },
    applyToModel: (model, { paise, date, instalmentCount }) =>
      ledger.addPayments(model, { paise, date }, instalmentCount),
    sendRequest: ({ shop, membership }, { paise, date, instalmentCount }) =>
      requestPayment(shop.owner, membership, {
        amount: paise / 100,
        paymentDate: date,
        instalmentCount,
      }),
  },
  checkout: {
    arbitraries: { paise: amountArbitrary },
    applyToModel: (model, { paise }) =>
      ledger.addPayments(model, { paise, date: TODAY, isOnline: true }, 1),
    sendRequest: ({ membership }, { paise }) =>
      requestOnlinePayment(membership, paise / 100),
  },
  gatewayEvent: {
    arbitraries: {
      index: fc.nat(20),
      paymentStatus: fc.constantFrom('pending', 'failed', 'rejected'),
      status: fc.constantFrom('succeeded', 'failed'),
      excessPaise: fc.constantFrom(0, 0, 0, 1),
    },
    selectPayment: (payments, { paymentStatus, index }) =>
      selectByStatus(
        payments.filter(payment => payment.isOnline),
        paymentStatus,
        index,
      ),
    applyToModel: (model, { payment, status, excessPaise }) =>
      ledger.applyGatewayEvent(model, payment, {
        status,
        paise: payment.paise + excessPaise,
      }),
    sendRequest: ({ server }, { payment, status, excessPaise }) =>
      createApiClient(server).post(
        `/dev/gateway/orders/${payment.orderId}/events`,
        { status, amount: (payment.paise + excessPaise) / 100 },
      ),
  },
  rateEdit: {
    arbitraries: {
      date: dateArbitrary,
      ratePaise: fc.integer({ min: 400000, max: 1500000 }),
    },
    applyToModel: (model, { date, ratePaise }) =>
      ledger.setGoldRate(model, date, ratePaise),
    sendRequest: ({ shop }, { date, ratePaise }) =>
      shop.owner.put('/gold-rate', {
        shopId: shop.id,
        date,
        rate22k: ratePaise / 100,
        rate24k: 20000,
      }),
  },
  verify: createReviewOperation('verify', 'pending', ledger.verifyPayment, {
    reference: 'Bank 42',
  }),
  reject: createReviewOperation('reject', 'pending', ledger.rejectPayment, {
    reason: 'Not received',
  }),
  reverse: createReviewOperation('reverse', 'verified', ledger.reversePayment, {
    reason: 'Wrong passbook',
  }),
  close: createMembershipOperation('close', ledger.closeMembership, {
    settlementType: 'redemption',
  }),
  reopen: createMembershipOperation('reopen', ledger.reopenMembership, {
    reason: 'Wrong passbook',
  }),
};

const WEIGHTS = {
  record: 3,
  checkout: 7,
  gatewayEvent: 7,
  rateEdit: 4,
  verify: 5,
  reject: 2,
  reverse: 3,
  close: 2,
  reopen: 4,
};

export const stepArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { arbitraries }]) => ({
    weight: WEIGHTS[name],
    arbitrary: fc.record({ name: fc.constant(name), ...arbitraries }),
  })),
);
