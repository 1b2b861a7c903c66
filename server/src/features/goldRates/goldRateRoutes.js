import { dateSchema } from '@ponthuli/domain/schemas/fields.js';
import {
  goldRateFilterSchema,
  goldRateSchema,
} from '@ponthuli/domain/schemas/goldRates.js';
import { createPageSchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { getRateHistory } from './getRateHistory.js';
import { setGoldRate } from './setGoldRate.js';

const rateHistorySchema = createPageSchema(dateSchema).extend(
  goldRateFilterSchema.shape,
);

export const registerGoldRateRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/gold-rates', async (request, response) => {
    const filter = parseInput(rateHistorySchema, request.query);
    response.json(await getRateHistory(context, filter));
  });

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
