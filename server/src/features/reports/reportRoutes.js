import {
  dateSchema,
  shopScopeSchema,
} from '@ponthuli/domain/schemas/fields.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { getCollectionReport } from './collectionQueries.js';
import { getLiabilityReport } from './getLiabilityReport.js';

const reportQuerySchema = shopScopeSchema.extend({
  date: dateSchema.optional(),
});

export const registerReportRoutes = ({ router }, context) => {
  const { pool, clock } = context;

  router.get('/reports', async (request, response) => {
    const { shopId, date = clock.getToday() } = parseInput(
      reportQuerySchema,
      request.query,
    );
    await requirePermission(pool, request.user, shopId, 'report:read');
    response.json(await getCollectionReport(pool, shopId, date));
  });

  router.get('/reports/liability', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.query);
    await requirePermission(pool, request.user, shopId, 'liability:read');
    response.json(await getLiabilityReport(context, shopId));
  });
};
