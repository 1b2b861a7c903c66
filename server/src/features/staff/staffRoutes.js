import { inviteStaffSchema } from '@ponthuli/domain/schemas/staff.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { acceptInvitation, inviteStaff } from './invitations.js';

export const registerStaffRoutes = ({ router }, context) => {
  const { pool } = context;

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

  router.post('/staff/:id/accept', async (request, response) => {
    response.json(
      await acceptInvitation(context, request.user.id, request.params.id),
    );
  });
};
