import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  advanceClock,
  createTestUser,
  runJobs,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const DAY_SECONDS = 24 * 60 * 60;
const server = setUpTestServer();

const signInOnSecondDevice = async ({ phone }) => {
  await advanceClock(server, 31);
  return createTestUser(server, { phone });
};

test('sign-out revokes the token', async () => {
  const user = await createTestUser(server);

  await user.post('/auth/sign-out');

  expect(getOutcome(await user.get('/me'))).toBe('401 UNAUTHENTICATED');
});

test('signing out other phones keeps only the current token', async () => {
  const firstDevice = await createTestUser(server);
  const secondDevice = await signInOnSecondDevice(firstDevice);

  await secondDevice.post('/auth/sign-out-others');

  expect(getOutcome(await firstDevice.get('/me'))).toBe('401 UNAUTHENTICATED');
  expect(getOutcome(await secondDevice.get('/me'))).toBe('200');
});

test.each([
  [364, '200'],
  [365, '401 UNAUTHENTICATED'],
])(
  'a token that is %i days old gives %s',
  async (dayCount, expectedOutcome) => {
    const user = await createTestUser(server);

    await advanceClock(server, dayCount * DAY_SECONDS);

    expect(getOutcome(await user.get('/me'))).toBe(expectedOutcome);
  },
);

test('a push token moves to the user who registered it last', async () => {
  const firstUser = await createTestUser(server, {
    pushToken: 'shared-device',
  });

  await createTestUser(server, { pushToken: 'shared-device' });

  expect((await fetchBody(firstUser.get('/me'))).pushToken).toBeNull();
});

test('sign-out clears the push token', async () => {
  const user = await createTestUser(server, { pushToken: 'own-device' });

  await user.post('/auth/sign-out');

  expect((await signInOnSecondDevice(user)).pushToken).toBeNull();
});

test('the clean-up job deletes OTP send records after a day', async () => {
  const { phone } = await createTestUser(server);
  await advanceClock(server, DAY_SECONDS + 60);

  await runJobs(server);

  const { rowCount } = await server.context.pool.query(
    'SELECT FROM otp_sends WHERE phone = $1',
    [phone],
  );
  expect(rowCount).toBe(0);
});
