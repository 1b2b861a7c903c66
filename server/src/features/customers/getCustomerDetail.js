import { requireRow } from '../../ApiError.js';
import { listCustomerMemberships } from '../memberships/membershipQueries.js';
import { findCustomer } from './customerQueries.js';

/** Returns a customer, erased or not, with their memberships in the shop, newest first. */
export const getCustomerDetail = async (pool, shopId, customerId) => {
  const [customer, memberships] = await Promise.all([
    findCustomer(pool, shopId, customerId),
    listCustomerMemberships(pool, customerId),
  ]);
  return {
    ...requireRow(customer, `customerId=${customerId} in shopId=${shopId}`),
    memberships: memberships
      .filter(membership => membership.shopId === shopId)
      .reverse(),
  };
};
