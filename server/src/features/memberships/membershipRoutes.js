import { requireCustomerOrStaff } from '../access/authorize.js';
import { getMembershipDetail } from './getMembershipDetail.js';

export const registerMembershipRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/memberships/:id', async (request, response) => {
    const membership = await getMembershipDetail(context, request.params.id);
    await requireCustomerOrStaff(pool, request.user, membership);
    response.json(membership);
  });
};
