import { sendDailyNotifications } from './sendDailyNotifications.js';
import { PUSH_JOB_NAME, sendPushes } from './sendPushes.js';

export const notificationJobs = [
  {
    name: 'sendDailyNotifications',
    // Runs all day, so that a server that was down at 10:00 catches up.
    cron: '*/5 * * * *',
    run: sendDailyNotifications,
  },
  { name: PUSH_JOB_NAME, run: sendPushes },
];
