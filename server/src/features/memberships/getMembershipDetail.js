import { listMembershipPayments } from '../payments/paymentQueries.js';
import { listPaymentMethods } from '../shops/paymentMethods.js';
import { getShop } from '../shops/shopQueries.js';
import { getMembershipWithSettlement } from './membershipDetailQueries.js';

/** Returns a membership with its shop, settlement, payments and their bills. */
export const getMembershipDetail = async (context, membershipId) => {
  const { pool, clock } = context;
  const [membership, payments] = await Promise.all([
    getMembershipWithSettlement(pool, membershipId),
    listMembershipPayments(pool, membershipId),
  ]);
  const shop = await getShop(pool, membership.shopId, clock.getToday());
  return {
    ...membership,
    payments,
    shop: { ...shop, paymentMethods: listPaymentMethods(context, shop) },
  };
};
