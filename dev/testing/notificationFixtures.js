import { createApiClient, fetchBody } from './apiClient.js';
import { advanceClock, readOtp, runJobs, setClock } from './fixtures.js';

/** Returns user's notifications of one type, newest first. */
export const fetchNotifications = async (user, type) => {
  const { items } = await fetchBody(user.get('/notifications', { limit: 200 }));
  return items.filter(notification => notification.type === type);
};

/** Runs the jobs at a date and an HH:mm time in India. */
export const runJobsAt = async (server, date, time = '10:00') => {
  await setClock(server, `${date}T${time}:00+05:30`);
  await runJobs(server);
};

export const requestDeletion = user =>
  fetchBody(user.post('/me/deletion', { confirmation: 'DELETE' }));

/** Unlike createTestUser, it leaves the profile unchanged, so it works during a deletion. */
export const signInAgain = async (server, { phone }) => {
  const anonymousClient = createApiClient(server);
  await advanceClock(server, 30);
  await fetchBody(anonymousClient.post('/auth/otp/send', { phone }));
  const code = await readOtp(server, phone);
  const { token, user } = await fetchBody(
    anonymousClient.post('/auth/otp/verify', { phone, code }),
  );
  return { ...user, token, ...createApiClient(server, token) };
};
