import { ApiError } from '../../ApiError.js';
import { pingDatabase } from './healthQueries.js';

export const registerHealthRoutes = ({ publicRouter }, { pool }) => {
  publicRouter.get('/health', async (request, response) => {
    await pingDatabase(pool).catch(() => {
      throw new ApiError('SERVICE_UNAVAILABLE', 'Database is unreachable');
    });
    response.json({ status: 'ok' });
  });
};
