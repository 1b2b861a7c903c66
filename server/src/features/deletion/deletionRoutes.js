import { deletionRequestSchema } from '@ponthuli/domain/schemas/deletion.js';
import { parseInput } from '../../validation.js';
import { getAccount } from '../users/account.js';
import {
  cancelDeletion,
  previewDeletion,
  requestDeletion,
} from './deletionRequests.js';

export const registerDeletionRoutes = ({ router }, context) => {
  router.get('/me/deletion', async (request, response) => {
    response.json(await previewDeletion(context, request.user.id));
  });

  router.post('/me/deletion', async (request, response) => {
    parseInput(deletionRequestSchema, request.body);
    await requestDeletion(context, request.user.id);
    response.status(204).end();
  });

  router.delete('/me/deletion', async (request, response) => {
    await cancelDeletion(context, request.user.id);
    response.json(await getAccount(context, request.user.id));
  });
};
