import { formatPhone } from '@ponthuli/domain/phone.js';
import { OPEN_STATUSES } from '@ponthuli/domain/schedule.js';
import { ApiError } from '../../ApiError.js';
import { assertShopNotArchived } from '../access/authorize.js';
import {
  insertCustomer,
  setShopRemoved,
} from '../customers/customerQueries.js';
import { listCustomerMemberships } from '../memberships/membershipQueries.js';
import { getShop } from '../shops/shopQueries.js';

export const addShopToHome = async (db, { clock }, user, shopId) => {
  assertShopNotArchived(await getShop(db, shopId, clock.getToday()));
  const name = user.name ?? formatPhone(user.phone);
  await insertCustomer(db, {
    shopId,
    userId: user.id,
    name,
    createdAt: clock.getNow(),
  });
  await setShopRemoved(db, { shopId, userId: user.id, isRemoved: false });
};

export const removeShopFromHome = async ({ pool }, userId, shopId) => {
  const memberships = await listCustomerMemberships(pool, userId);
  const hasOpenMembership = memberships.some(
    membership =>
      membership.shopId === shopId && OPEN_STATUSES.includes(membership.status),
  );
  if (hasOpenMembership) {
    throw new ApiError(
      'OPEN_MEMBERSHIPS_EXIST',
      `userId=${userId} has an open membership in shopId=${shopId}`,
    );
  }
  await setShopRemoved(pool, { shopId, userId, isRemoved: true });
};
