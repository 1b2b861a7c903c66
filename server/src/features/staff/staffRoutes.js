import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import {
  inviteStaffSchema,
  staffRoleSchema,
} from '@ponthuli/domain/schemas/staff.js';
import { buildPage, createPageSchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { changeStaffRole, revokeStaffRole } from './editStaff.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
} from './invitations.js';
import { getStaffRole, listStaff } from './staffQueries.js';
import { transferOwnership } from './transferOwnership.js';

const staffListSchema = createPageSchema().extend(shopScopeSchema.shape);

export const registerStaffRoutes = ({ router }, context) => {
  const { pool } = context;

  const requireStaffRolePermission = async ({ user, params }) => {
    const { shopId } = await getStaffRole(pool, params.id);
    return requirePermission(pool, user, shopId, 'staff:write');
  };

  router.get('/staff', async (request, response) => {
    const filter = parseInput(staffListSchema, request.query);
    await requirePermission(pool, request.user, filter.shopId, 'staff:read');
    response.json(buildPage(await listStaff(pool, filter), filter.limit));
  });

  router.post('/staff', async (request, response) => {
    const input = parseInput(inviteStaffSchema, request.body);
    const actor = await requirePermission(
      pool,
      request.user,
      input.shopId,
      'staff:write',
    );
    response.status(201).json(await inviteStaff(context, actor, input));
  });

  router.patch('/staff/:id', async (request, response) => {
    const { role } = parseInput(staffRoleSchema, request.body);
    const actor = await requireStaffRolePermission(request);
    response.json(
      await changeStaffRole(context, actor, request.params.id, role),
    );
  });

  router.post('/staff/:id/accept', async (request, response) => {
    response.json(
      await acceptInvitation(context, request.user.id, request.params.id),
    );
  });

  router.post('/staff/:id/decline', async (request, response) => {
    response.json(
      await declineInvitation(context, request.user.id, request.params.id),
    );
  });

  router.post('/staff/:id/revoke', async (request, response) => {
    const actor = await requireStaffRolePermission(request);
    response.json(await revokeStaffRole(context, actor, request.params.id));
  });

  router.post('/staff/:id/transfer-ownership', async (request, response) => {
    const actor = await requireStaffRolePermission(request);
    response.json(await transferOwnership(context, actor, request.params.id));
  });
};
