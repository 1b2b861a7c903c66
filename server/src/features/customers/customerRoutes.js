import { addCustomerSchema } from '@ponthuli/domain/schemas/customers.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { addCustomer } from './saveCustomer.js';

export const registerCustomerRoutes = ({ router }, context) => {
  const { pool } = context;

  router.post('/customers', async (request, response) => {
    const input = parseInput(addCustomerSchema, request.body);
    const actor = await requirePermission(
      pool,
      request.user,
      input.shopId,
      'customer:write',
    );
    response.status(201).json(await addCustomer(context, actor, input));
  });
};
