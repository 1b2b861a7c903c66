import { broadcastSchema } from '@ponthuli/domain/schemas/broadcasts.js';
import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { getAudiences } from './getAudiences.js';
import { sendBroadcast } from './sendBroadcast.js';

export const registerBroadcastRoutes = ({ router }, context) => {
  const authorizeSender = (request, shopId) =>
    requirePermission(context.pool, request.user, shopId, 'broadcast:send');

  router.get('/broadcasts/audiences', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.query);
    await authorizeSender(request, shopId);
    response.json(await getAudiences(context, shopId));
  });

  router.post('/broadcasts', async (request, response) => {
    const input = parseInput(broadcastSchema, request.body);
    const actor = await authorizeSender(request, input.shopId);
    const idempotencyKey = request.get('Idempotency-Key');
    response
      .status(201)
      .json(await sendBroadcast(context, actor, input, idempotencyKey));
  });
};
