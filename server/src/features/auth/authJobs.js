import { addSeconds } from './otpPolicy.js';
import { deleteOtpRowsBefore } from './otpQueries.js';
import { deleteExpiredTokens } from './tokenQueries.js';

const OTP_RETENTION_SECONDS = 24 * 60 * 60;

const deleteExpiredCredentials = async ({ pool, clock }) => {
  const now = clock.getNow();
  await deleteOtpRowsBefore(pool, addSeconds(now, -OTP_RETENTION_SECONDS));
  await deleteExpiredTokens(pool, now);
};

export const authJobs = [
  {
    name: 'deleteExpiredCredentials',
    cron: '0 21 * * *',
    run: deleteExpiredCredentials,
  },
];
