import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import { schemeSchema } from '@ponthuli/domain/schemas/schemes.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { createScheme } from './saveScheme.js';

export const registerSchemeRoutes = ({ router }, context) => {
  const { pool } = context;

  router.post('/schemes', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.body);
    const input = parseInput(schemeSchema, request.body);
    const actor = await requirePermission(
      pool,
      request.user,
      shopId,
      'scheme:write',
    );
    response.status(201).json(await createScheme(context, actor, input));
  });
};
