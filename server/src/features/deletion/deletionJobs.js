import { ERASURE_DELAY_DAYS } from '@ponthuli/domain/deletion.js';
import { eraseUser } from './eraseUser.js';
import { listUserIdsToErase } from './erasureQueries.js';

const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * 24 * 60 * 60 * 1000;

const eraseDueUsers = async context => {
  const { pool, clock, logger } = context;
  const requestedBefore = new Date(clock.getNow() - ERASURE_DELAY_MS);
  for (const userId of await listUserIdsToErase(pool, requestedBefore)) {
    try {
      await eraseUser(context, userId, requestedBefore);
    } catch (error) {
      // One failure must not delay the other users. The next run retries it.
      logger.error({ err: error, userId }, 'Erasure failed');
    }
  }
};

export const deletionJobs = [
  { name: 'eraseDueUsers', cron: '10 * * * *', run: eraseDueUsers },
];
