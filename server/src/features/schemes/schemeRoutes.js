import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import {
  schemeChangesSchema,
  schemeSchema,
  schemeStatusSchema,
} from '@ponthuli/domain/schemas/schemes.js';
import { z } from 'zod';
import { createPageSchema, sortKeySchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { listVisibleSchemes } from './listVisibleSchemes.js';
import { createScheme, editScheme } from './saveScheme.js';
import { getScheme } from './schemeQueries.js';

const pageSchema = createPageSchema(
  z.tuple([schemeStatusSchema, sortKeySchema]),
);

export const registerSchemeRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/schemes', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.query);
    const page = parseInput(pageSchema, request.query);
    response.json(await listVisibleSchemes(pool, request.user, shopId, page));
  });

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

  router.patch('/schemes/:id', async (request, response) => {
    const changes = parseInput(schemeChangesSchema, request.body);
    const { id, shopId } = await getScheme(pool, request.params.id);
    const actor = await requirePermission(
      pool,
      request.user,
      shopId,
      'scheme:write',
    );
    response.json(await editScheme(context, actor, id, changes));
  });
};
