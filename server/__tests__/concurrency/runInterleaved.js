import { setTimeout as delay } from 'node:timers/promises';
import { runInTransaction } from '../../src/db/transaction.js';

const POLL_INTERVAL_MS = 10;

const countBlockedConnections = async pool => {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
};

/**
 * Locks tableName, which pauses the first task in the middle of its transaction. Starts each
 * task once the previous ones are finished or blocked, then unlocks. Returns their results.
 */
export const runInterleaved = async ({ context }, tableName, tasks) => {
  const promises = [];
  let runningCount = 0;
  const runTask = async task => {
    runningCount += 1;
    try {
      return await task();
    } finally {
      runningCount -= 1;
    }
  };

  await runInTransaction(context.pool, async client => {
    await client.query(`LOCK TABLE ${tableName} IN SHARE MODE`);
    for (const task of tasks) {
      promises.push(runTask(task));
      while ((await countBlockedConnections(context.pool)) < runningCount) {
        await delay(POLL_INTERVAL_MS);
      }
    }
  });
  return Promise.all(promises);
};
