import { ApiError } from '../../ApiError.js';
import { listActiveSchemes } from '../schemes/schemeQueries.js';
import { listPaymentMethods } from './paymentMethods.js';
import { findShopByCode, getShop } from './shopQueries.js';

const addShopDetail = async (context, shop) => ({
  ...shop,
  paymentMethods: listPaymentMethods(context, shop),
  schemes: shop.archivedAt
    ? []
    : await listActiveSchemes(context.pool, shop.id),
});

export const getShopDetail = async (context, shopId) =>
  addShopDetail(
    context,
    await getShop(context.pool, shopId, context.clock.getToday()),
  );

export const getShopDetailByCode = async (context, code) => {
  const shop = await findShopByCode(
    context.pool,
    code,
    context.clock.getToday(),
  );
  if (!shop) {
    throw new ApiError('SHOP_NOT_FOUND', `No shop has code=${code}`);
  }
  return addShopDetail(context, shop);
};
