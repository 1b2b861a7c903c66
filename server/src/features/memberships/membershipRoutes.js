import { membershipFilterSchema } from '@ponthuli/domain/schemas/enrolment.js';
import { parseInput } from '../../validation.js';
import {
  requireCustomerOrStaff,
  requirePermission,
} from '../access/authorize.js';
import { parseSearch } from '../search/parseSearch.js';
import { getMembershipDetail } from './getMembershipDetail.js';
import {
  getMembershipPageSchema,
  listMemberships,
} from './membershipListQueries.js';

export const registerMembershipRoutes = ({ router }, context) => {
  const { pool, clock } = context;

  router.get('/memberships', async (request, response) => {
    const filter = parseInput(membershipFilterSchema, request.query);
    const page = parseInput(getMembershipPageSchema(filter), request.query);
    await requirePermission(pool, request.user, filter.shopId, 'customer:read');
    response.json(
      await listMemberships(pool, {
        ...filter,
        ...page,
        search: parseSearch(filter.search),
        today: clock.getToday(),
        defaultLocale: request.user.locale,
      }),
    );
  });

  router.get('/memberships/:id', async (request, response) => {
    const membership = await getMembershipDetail(context, request.params.id);
    await requireCustomerOrStaff(pool, request.user, membership);
    response.json(membership);
  });
};
