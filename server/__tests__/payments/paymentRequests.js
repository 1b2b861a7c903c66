import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';

/** Returns the request that records ₹1,000 in cash, as a batch if fields has instalmentCount. */
export const requestPayment = (user, membership, fields = {}) =>
  user.post('instalmentCount' in fields ? '/payments/batch' : '/payments', {
    membershipId: membership.id,
    amount: 1000,
    mode: 'cash',
    ...fields,
  });

export const recordInstalments = async (shop, membership, instalmentCount) => {
  const { items } = await fetchBody(
    requestPayment(shop.collector, membership, { instalmentCount }),
  );
  return items;
};

export const requestVerification = (user, payment, body) =>
  user.post(`/payments/${payment.id}/verify`, body);

export const requestBatchVerification = (shop, payments) =>
  shop.owner.post('/payments/verify', {
    shopId: shop.id,
    paymentIds: listIds(payments),
  });

export const requestRejection = (user, payment, reason = 'Cash not received') =>
  user.post(`/payments/${payment.id}/reject`, { reason });

export const requestReversal = (user, payment, reason = 'Wrong passbook') =>
  user.post(`/payments/${payment.id}/reverse`, { reason });

export const fetchPayment = (user, payment) =>
  fetchBody(user.get(`/payments/${payment.id}`));

export const listIds = payments => payments.map(payment => payment.id);

/** Sends requests in parallel and returns their sorted outcomes. */
export const listParallelOutcomes = async requests =>
  (await Promise.all(requests)).map(getOutcome).sort();
