import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { getDashboard } from './getDashboard.js';

export const registerDashboardRoutes = ({ router }, context) => {
  router.get('/dashboard', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.query);
    const actor = await requirePermission(
      context.pool,
      request.user,
      shopId,
      'report:read',
    );
    response.json(await getDashboard(context, actor));
  });
};
