import { updateUserSchema } from '@ponthuli/domain/schemas/auth.js';
import { parseInput } from '../../validation.js';
import { getAccount, updateAccount } from './account.js';

export const registerUserRoutes = ({ router }, context) => {
  router.get('/me', async (request, response) => {
    response.json(await getAccount(context, request.user.id));
  });

  router.patch('/me', async (request, response) => {
    const changes = parseInput(updateUserSchema, request.body);
    response.json(await updateAccount(context, request.user.id, changes));
  });
};
