import { requireRow } from '../../ApiError.js';
import { createPageSchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import { listNotifications } from './listNotifications.js';
import {
  markAllNotificationsRead,
  markNotificationRead,
} from './notificationQueries.js';

const pageSchema = createPageSchema();

export const registerNotificationRoutes = ({ router }, context) => {
  const { pool } = context;

  router.get('/notifications', async (request, response) => {
    const page = parseInput(pageSchema, request.query);
    response.json(await listNotifications(context, request.user, page));
  });

  router.post('/notifications/read', async (request, response) => {
    await markAllNotificationsRead(pool, request.user.id);
    response.status(204).end();
  });

  router.post('/notifications/:id/read', async (request, response) => {
    const { id } = request.params;
    requireRow(
      await markNotificationRead(pool, request.user.id, id),
      `notificationId=${id}`,
    );
    response.status(204).end();
  });
};
