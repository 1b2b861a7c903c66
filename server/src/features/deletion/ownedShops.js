import { ApiError } from '../../ApiError.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import {
  listOwnedShops,
  lockOwnedShops,
  setOwnedShopsArchivedAt,
} from './deletionQueries.js';

const updateOwnedShops = async (
  client,
  context,
  userId,
  { archivedAt, action },
) => {
  const shops = await setOwnedShopsArchivedAt(client, userId, archivedAt);
  for (const { id: shopId } of shops) {
    await insertAuditEvent(
      client,
      context,
      { userId, shopId },
      { action, entityId: shopId },
    );
  }
};

/** Archives all of userId's shops, or throws if one has open memberships. */
export const archiveOwnedShops = async (client, context, userId) => {
  await lockOwnedShops(client, userId);
  const shops = await listOwnedShops(client, userId);
  const blockingShop = shops.find(shop => shop.openMembershipCount > 0);
  if (blockingShop) {
    throw new ApiError(
      'SHOP_HAS_OPEN_MEMBERSHIPS',
      `shopId=${blockingShop.id} has ${blockingShop.openMembershipCount} open memberships`,
      { shopId: blockingShop.id },
    );
  }
  await updateOwnedShops(client, context, userId, {
    archivedAt: context.clock.getNow(),
    action: 'shop.archived',
  });
};

export const restoreOwnedShops = (client, context, userId) =>
  updateOwnedShops(client, context, userId, {
    archivedAt: null,
    action: 'shop.restored',
  });
