import {
  approveMembershipSchema,
  createMembershipSchema,
  rejectMembershipSchema,
} from '@ponthuli/domain/schemas/enrolment.js';
import { parseInput } from '../../validation.js';
import {
  requireMembershipPermission,
  requirePermission,
} from '../access/authorize.js';
import { getScheme } from '../schemes/schemeQueries.js';
import { enrolCustomer, requestMembership } from './createMembership.js';
import { approveMembership, rejectMembership } from './reviewJoinRequest.js';

export const registerEnrolmentRoutes = ({ router }, context) => {
  const { pool } = context;

  router.post('/memberships', async (request, response) => {
    const input = parseInput(createMembershipSchema, request.body);
    const scheme = await getScheme(pool, input.schemeId);
    if (input.customerId) {
      const actor = await requirePermission(
        pool,
        request.user,
        scheme.shopId,
        'membership:write',
      );
      response
        .status(201)
        .json(await enrolCustomer(context, actor, scheme, input));
    } else {
      response
        .status(201)
        .json(await requestMembership(context, request.user, scheme, input));
    }
  });

  router.post('/memberships/:id/approve', async (request, response) => {
    const { id } = request.params;
    const input = parseInput(approveMembershipSchema, request.body);
    const actor = await requireMembershipPermission(
      pool,
      request.user,
      id,
      'membership:write',
    );
    response.json(await approveMembership(context, actor, id, input));
  });

  router.post('/memberships/:id/reject', async (request, response) => {
    const { id } = request.params;
    const input = parseInput(rejectMembershipSchema, request.body);
    const actor = await requireMembershipPermission(
      pool,
      request.user,
      id,
      'membership:write',
    );
    response.json(await rejectMembership(context, actor, id, input));
  });
};
