import {
  shopCodeSchema,
  shopSchema,
  updateShopSchema,
} from '@ponthuli/domain/schemas/shops.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { createShop, editShop } from './saveShop.js';
import { getShopDetail, getShopDetailByCode } from './shopDetail.js';
import { getStaffShops } from './staffShops.js';

export const registerShopRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/me/staff-shops', async (request, response) => {
    response.json(await getStaffShops(context, request.user.id));
  });

  router.post('/shops', async (request, response) => {
    const settings = parseInput(shopSchema, request.body);
    response
      .status(201)
      .json(await createShop(context, request.user.id, settings));
  });

  router.get('/shops/by-code/:code', async (request, response) => {
    const { code } = parseInput(shopCodeSchema, request.params);
    response.json(await getShopDetailByCode(context, code));
  });

  router.get('/shops/:id', async (request, response) => {
    response.json(await getShopDetail(context, request.params.id));
  });

  router.patch('/shops/:id', async (request, response) => {
    const changes = parseInput(updateShopSchema, request.body);
    const actor = await requirePermission(
      pool,
      request.user,
      request.params.id,
      'shop:write',
    );
    response.json(await editShop(context, actor, changes));
  });
};
