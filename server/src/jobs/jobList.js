import { authJobs } from '../features/auth/authJobs.js';
import { deletionJobs } from '../features/deletion/deletionJobs.js';
import { imageJobs } from '../features/images/imageJobs.js';
import { notificationJobs } from '../features/notifications/notificationJobs.js';
import { onlinePaymentJobs } from '../features/onlinePayments/onlinePaymentJobs.js';

/**
 * Each job is { name, run(context, payload), cron? }. `cron` is in UTC; a job
 * without it runs through enqueueJob. A job must be safe to run twice.
 */
export const JOBS = [
  ...authJobs,
  ...deletionJobs,
  ...imageJobs,
  ...onlinePaymentJobs,
  ...notificationJobs,
];

export const SCHEDULED_JOBS = JOBS.filter(job => job.cron);
