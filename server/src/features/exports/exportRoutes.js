import {
  membershipExportSchema,
  paymentExportSchema,
} from '@ponthuli/domain/schemas/sheets.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { exportMemberships, exportPayments } from './exportWorkbooks.js';

export const registerExportRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/exports/memberships', async ({ query, user }, response) => {
    const input = parseInput(membershipExportSchema, query);
    await requirePermission(pool, user, input.shopId, 'export:read');
    await exportMemberships(context, response, input);
  });

  router.get('/exports/payments', async ({ query, user }, response) => {
    const input = parseInput(paymentExportSchema, query);
    await requirePermission(pool, user, input.shopId, 'export:read');
    await exportPayments(context, response, input);
  });
};
