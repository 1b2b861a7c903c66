import { requireRow } from '../../ApiError.js';
import { buildPage } from '../../pagination.js';
import { findShopAccess } from '../access/accessQueries.js';
import { listSchemes } from './schemeQueries.js';

const listVisibleStatuses = ({ role, archivedAt }) => {
  if (role) {
    return ['active', 'archived'];
  }
  return archivedAt ? [] : ['active'];
};

/** Staff get every scheme of the shop. Other users get the schemes that they can join. */
export const listVisibleSchemes = async (pool, user, shopId, page) => {
  const access = requireRow(
    await findShopAccess(pool, user.id, shopId),
    `shopId=${shopId}`,
  );
  const rows = await listSchemes(
    pool,
    shopId,
    listVisibleStatuses(access),
    page,
  );
  return buildPage(rows, page.limit);
};
