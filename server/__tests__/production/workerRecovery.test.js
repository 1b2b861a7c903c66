import { setTimeout as delay } from 'node:timers/promises';
import { startProductionServer } from '../../../dev/testing/startProductionServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const APPLICATION_NAME = 'ponthuli-worker-test';
const TERMINATION_COUNT = 15;
const INTERVAL_MS = 150;

const server = setUpTestServer();
let instance;
let hasExited = false;

const runQuery = (text, values) => server.context.pool.query(text, values);

const enqueueCleanupJobs = () =>
  runQuery(
    "SELECT graphile_worker.add_job('deleteExpiredCredentials') FROM generate_series(1, 50)",
  );

const terminateConnections = () =>
  runQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );

/** Resolves when a new job has deleted an expired row, or when the instance exits. */
const waitForCleanupJob = async () => {
  await runQuery(
    "INSERT INTO otp_sends (phone, client_ip, sent_at) VALUES ('+919000000001', '127.0.0.1', '2000-01-01')",
  );
  await enqueueCleanupJobs();
  while (!hasExited && (await runQuery('SELECT FROM otp_sends')).rowCount > 0) {
    await delay(INTERVAL_MS);
  }
};

beforeEach(async () => {
  instance = await startProductionServer({
    DATABASE_URL: server.context.config.databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
    SMS_URL: 'https://sms.invalid',
  });
  instance.logLines.once('close', () => {
    hasExited = true;
  });
});

afterEach(() => instance.stopServer('SIGKILL'));

test('the server keeps running jobs after losing its connections during jobs', async () => {
  for (let count = 0; count < TERMINATION_COUNT; count += 1) {
    await enqueueCleanupJobs();
    await delay(INTERVAL_MS);
    await terminateConnections();
  }

  await waitForCleanupJob();

  expect(await instance.stopServer()).toBe(0);
});
