import {
  designKindSchema,
  designSchema,
  updateDesignSchema,
} from '@ponthuli/domain/schemas/designs.js';
import { idSchema, shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import { z } from 'zod';
import { buildPage, createPageSchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import {
  addFavourite,
  createReader,
  getPublishedDesign,
} from './browseDesigns.js';
import { deleteDesign, getDesign, listDesigns } from './designQueries.js';
import { deleteFavourite, listFavourites } from './favouriteQueries.js';
import { createDesign, editDesign } from './saveDesign.js';

const pageSchema = createPageSchema();

const designFiltersSchema = pageSchema.extend({
  shopId: idSchema,
  kind: designKindSchema.optional(),
  includeUnpublished: z.stringbool().default(false),
});

export const registerDesignRoutes = ({ router }, context) => {
  const { pool } = context;

  const requireEditor = ({ user }, shopId) =>
    requirePermission(pool, user, shopId, 'design:write');

  const requireDesignEditor = async request => {
    const reader = createReader(context, request.user.id);
    const { shopId } = await getDesign(pool, reader, request.params.id);
    return requireEditor(request, shopId);
  };

  router.get('/designs', async (request, response) => {
    const filters = parseInput(designFiltersSchema, request.query);
    if (filters.includeUnpublished) {
      await requireEditor(request, filters.shopId);
    }
    const reader = createReader(context, request.user.id);
    const rows = await listDesigns(pool, reader, filters);
    response.json(buildPage(rows, filters.limit));
  });

  router.post('/designs', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.body);
    const design = parseInput(designSchema, request.body);
    const actor = await requireEditor(request, shopId);
    response.status(201).json(await createDesign(context, actor, design));
  });

  router.get('/designs/:id', async ({ user, params }, response) => {
    response.json(await getPublishedDesign(context, user.id, params.id));
  });

  router.patch('/designs/:id', async (request, response) => {
    const changes = parseInput(updateDesignSchema, request.body);
    const actor = await requireDesignEditor(request);
    response.json(await editDesign(context, actor, request.params.id, changes));
  });

  router.delete('/designs/:id', async (request, response) => {
    await requireDesignEditor(request);
    await deleteDesign(pool, request.params.id);
    response.status(204).end();
  });

  router.get('/favourites', async ({ user, query }, response) => {
    const page = parseInput(pageSchema, query);
    const reader = createReader(context, user.id);
    const rows = await listFavourites(pool, reader, page);
    response.json(buildPage(rows, page.limit));
  });

  router.put('/favourites/:id', async ({ user, params }, response) => {
    await addFavourite(context, user.id, params.id);
    response.status(204).end();
  });

  router.delete('/favourites/:id', async ({ user, params }, response) => {
    await deleteFavourite(pool, user.id, params.id);
    response.status(204).end();
  });
};
