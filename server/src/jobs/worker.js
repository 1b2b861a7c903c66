import { parseCronItems, run, runOnce } from 'graphile-worker';
import { JOBS, SCHEDULED_JOBS } from './jobList.js';
import { createQueueLogger } from './queueLogger.js';

const WORKER_CONCURRENCY = 3;

const createWorkerOptions = context => ({
  pgPool: context.pool,
  logger: createQueueLogger(context.logger),
  noHandleSignals: true,
  taskList: Object.fromEntries(
    JOBS.map(job => [
      job.name,
      async payload => {
        await job.run(context, payload);
      },
    ]),
  ),
});

export const startWorker = context =>
  run({
    ...createWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      SCHEDULED_JOBS.map(job => ({
        task: job.name,
        match: job.cron,
        options: { maxAttempts: 3 },
      })),
    ),
  });

/** Runs every scheduled job, then every queued job that is due. */
export const runJobsOnce = async context => {
  for (const job of SCHEDULED_JOBS) {
    await job.run(context);
  }
  await runOnce(createWorkerOptions(context));
};
