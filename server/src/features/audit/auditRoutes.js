import { AUDIT_CATEGORIES } from '@ponthuli/domain/auditCategories.js';
import { createEnumSchema, idSchema } from '@ponthuli/domain/schemas/fields.js';
import { buildPage, createPageSchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { listAuditEvents } from './auditLogQueries.js';

const auditListSchema = createPageSchema().extend({
  shopId: idSchema,
  category: createEnumSchema(Object.keys(AUDIT_CATEGORIES)).optional(),
});

export const registerAuditRoutes = ({ router }, { pool }) => {
  router.get('/audit-events', async ({ query, user }, response) => {
    const { category, ...page } = parseInput(auditListSchema, query);
    await requirePermission(pool, user, page.shopId, 'audit:read');
    const rows = await listAuditEvents(pool, {
      ...page,
      actions: AUDIT_CATEGORIES[category],
    });
    response.json(buildPage(rows, page.limit));
  });
};
