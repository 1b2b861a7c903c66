import {
  addCustomerSchema,
  customerFilterSchema,
  editCustomerSchema,
} from '@ponthuli/domain/schemas/customers.js';
import { shopScopeSchema } from '@ponthuli/domain/schemas/fields.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { parseSearch } from '../search/parseSearch.js';
import { getCustomerPageSchema, listCustomers } from './customerListQueries.js';
import { getCustomerDetail } from './getCustomerDetail.js';
import { addCustomer, editCustomer } from './saveCustomer.js';

export const registerCustomerRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/customers', async (request, response) => {
    const filter = parseInput(customerFilterSchema, request.query);
    const page = parseInput(getCustomerPageSchema(filter), request.query);
    await requirePermission(pool, request.user, filter.shopId, 'customer:read');
    response.json(
      await listCustomers(pool, {
        ...filter,
        ...page,
        search: parseSearch(filter.search),
      }),
    );
  });

  router.get('/customers/:id', async (request, response) => {
    const { shopId } = parseInput(shopScopeSchema, request.query);
    await requirePermission(pool, request.user, shopId, 'customer:read');
    response.json(await getCustomerDetail(pool, shopId, request.params.id));
  });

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

  router.patch('/customers/:id', async (request, response) => {
    const { shopId, ...changes } = parseInput(editCustomerSchema, request.body);
    const actor = await requirePermission(
      pool,
      request.user,
      shopId,
      'customer:write',
    );
    response.json(
      await editCustomer(context, actor, request.params.id, changes),
    );
  });
};
