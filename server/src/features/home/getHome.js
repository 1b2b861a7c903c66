import { OPEN_STATUSES } from '@ponthuli/domain/schedule.js';
import { listCustomerMemberships } from '../memberships/membershipQueries.js';
import { listPaymentMethods } from '../shops/paymentMethods.js';
import { listCustomerShops } from './homeQueries.js';

export const getHome = async (context, userId) => {
  const { pool, clock } = context;
  const [customerShops, allMemberships] = await Promise.all([
    listCustomerShops(pool, userId, clock.getToday()),
    listCustomerMemberships(pool, userId),
  ]);
  const shops = [];
  for (const { isRemoved, ...shop } of customerShops) {
    const memberships = allMemberships.filter(
      ({ shopId }) => shopId === shop.id,
    );
    if (
      !isRemoved ||
      memberships.some(({ status }) => OPEN_STATUSES.includes(status))
    ) {
      shops.push({
        ...shop,
        paymentMethods: listPaymentMethods(context, shop),
        memberships,
      });
    }
  }
  return { shops };
};
