import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import { parseInput } from '../../validation.js';
import { getHome } from './getHome.js';
import { addShopToHome, removeShopFromHome } from './homeShops.js';

export const registerHomeRoutes = ({ router }, context) => {
  router.get('/home', async (request, response) => {
    response.json(await getHome(context, request.user.id));
  });

  router.post('/me/shops', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.body);
    await addShopToHome(context.pool, context, request.user, shopId);
    response.status(204).end();
  });

  router.delete('/me/shops/:shopId', async (request, response) => {
    await removeShopFromHome(context, request.user.id, request.params.shopId);
    response.status(204).end();
  });
};
