import {
  broadcastAudienceSchema,
  broadcastSchema,
} from '@ponthuli/domain/schemas/broadcasts.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { previewBroadcast, sendBroadcast } from './sendBroadcast.js';

export const registerBroadcastRoutes = ({ router }, context) => {
  const authorizeSender = (request, { shopId }) =>
    requirePermission(context.pool, request.user, shopId, 'broadcast:send');

  router.get('/broadcasts/preview', async (request, response) => {
    const audience = parseInput(broadcastAudienceSchema, request.query);
    await authorizeSender(request, audience);
    response.json(await previewBroadcast(context, audience));
  });

  router.post('/broadcasts', async (request, response) => {
    const input = parseInput(broadcastSchema, request.body);
    const actor = await authorizeSender(request, input);
    const idempotencyKey = request.get('Idempotency-Key');
    response
      .status(201)
      .json(await sendBroadcast(context, actor, input, idempotencyKey));
  });
};
