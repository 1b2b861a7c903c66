import { goldRateSchema } from '@ponthuli/domain/schemas/goldRates.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { setGoldRate } from './setGoldRate.js';

export const registerGoldRateRoutes = ({ router }, context) => {
  const { pool } = context;

  router.put('/gold-rate', async (request, response) => {
    const input = parseInput(goldRateSchema, request.body);
    const actor = await requirePermission(
      pool,
      request.user,
      input.shopId,
      'goldRate:write',
    );
    response.json(await setGoldRate(context, actor, input));
  });
};
