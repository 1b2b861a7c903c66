import { assertShopNotArchived } from '../access/authorize.js';
import { lockShopKey } from './shopQueries.js';

/**
 * Keeps the shop unarchived until the transaction ends. Call it before opening a membership:
 * an archived shop is read-only, so it could never pay that membership out.
 */
export const lockUnarchivedShop = async (client, shopId) =>
  assertShopNotArchived(await lockShopKey(client, shopId));
