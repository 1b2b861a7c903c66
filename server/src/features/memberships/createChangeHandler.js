import { parseInput } from '../../validation.js';
import { requireMembershipPermission } from '../access/authorize.js';
import { getMembershipDetail } from './getMembershipDetail.js';

/** Creates the handler of a staff route that changes membership :id and responds with it. */
export const createChangeHandler =
  (context, { permission, schema, applyChange }) =>
  async (request, response) => {
    const { id } = request.params;
    const input = parseInput(schema, request.body);
    const actor = await requireMembershipPermission(
      context.pool,
      request.user,
      id,
      permission,
    );
    await applyChange(context, actor, id, input);
    response.json(await getMembershipDetail(context, id));
  };
