import { ApiError } from '../../ApiError.js';
import { assertShopNotArchived } from '../access/authorize.js';
import { lockShop } from './shopQueries.js';

/**
 * Locks the actor's shop and authorizes the owner again, because a concurrent request may have
 * transferred or archived the shop since the route's check.
 */
export const lockOwnedShop = async (client, { shopId, userId }) => {
  const shop = await lockShop(client, shopId);
  if (shop.ownerId !== userId) {
    throw new ApiError(
      'PERMISSION_DENIED',
      `userId=${userId} does not own shopId=${shopId}`,
    );
  }
  assertShopNotArchived(shop);
  return shop;
};
