import pg from 'pg';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/database.js';
import { createApiClient, getOutcome } from '../../../dev/testing/apiClient.js';
import { generatePhone } from '../../../dev/testing/fixtures.js';
import { startProductionServer } from '../../../dev/testing/startProductionServer.js';
import { startSmsGateway } from '../../../dev/testing/startSmsGateway.js';

let databaseUrl;
let gateway;
let servers;

const startInstance = async environment => {
  const server = await startProductionServer({
    DATABASE_URL: databaseUrl,
    SMS_URL: gateway.url,
    SMS_BODY: '{"code":"{{code}}"}',
    ...environment,
  });
  servers.push(server);
  return server;
};

const postThroughProxy = (server, path, body) =>
  createApiClient(server).post(path, body).set('X-Forwarded-Proto', 'https');

const sendOtp = (server, phone = generatePhone()) =>
  postThroughProxy(server, '/auth/otp/send', { phone });

const terminateConnections = async () => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);
  await client.end();
};

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
  gateway = await startSmsGateway();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map(server => server.stopServer('SIGKILL')));
  gateway.stopGateway();
  await dropDatabase(databaseUrl);
});

test('start-up names every missing variable', async () => {
  await expect(
    startProductionServer({ OTP_SECRET: undefined }),
  ).rejects.toThrow(
    'DATABASE_URL: is required; OTP_SECRET: is required; SMS_URL: is required',
  );
});

test('a user signs in with the code that the SMS gateway received', async () => {
  const server = await startInstance();
  await sendOtp(server, '9000000001');
  const { code } = JSON.parse(gateway.requests[0].body);

  const response = await postThroughProxy(server, '/auth/otp/verify', {
    phone: '9000000001',
    code,
  });

  expect(response.body).toMatchObject({
    isNew: true,
    user: { isPushEnabled: false },
  });
});

test("failed sends do not use up the user's quota", async () => {
  const server = await startInstance();
  gateway.sendResponse = response => response.writeHead(500).end();

  const outcomes = [];
  for (let sendCount = 0; sendCount < 6; sendCount += 1) {
    outcomes.push(getOutcome(await sendOtp(server, '9000000001')));
  }

  expect(outcomes).toEqual(Array(6).fill('502 SMS_SEND_FAILED'));
});

test('plain HTTP is refused', async () => {
  const response = await createApiClient(await startInstance()).get('/me');

  expect(getOutcome(response)).toBe('403 HTTPS_REQUIRED');
});

test('responses carry HSTS', async () => {
  const { headers } = await sendOtp(await startInstance());

  expect(headers['strict-transport-security']).toContain('max-age=31536000');
});

test('the client IP is the address that the proxy appended', async () => {
  const server = await startInstance({ OTP_SENDS_PER_IP_PER_HOUR: '1' });
  const sendFrom = async forwardedFor =>
    (await sendOtp(server).set('X-Forwarded-For', forwardedFor)).status;
  await sendFrom('192.0.2.1');

  expect(await sendFrom('192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await sendFrom('192.0.2.2')).toBe(200);
});

test('the /dev routes do not exist', async () => {
  const response = await postThroughProxy(
    await startInstance(),
    '/dev/jobs/run',
  );

  expect(getOutcome(response)).toBe('404 NOT_FOUND');
});

test('two instances that start together on an empty database both serve', async () => {
  const instances = await Promise.all([startInstance(), startInstance()]);

  const responses = await Promise.all(instances.map(server => sendOtp(server)));

  expect(responses.map(getOutcome)).toEqual(['200', '200']);
});

test('the server recovers after losing every database connection', async () => {
  const server = await startInstance();
  await sendOtp(server);

  await terminateConnections();

  expect(getOutcome(await sendOtp(server))).toBe('200');
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await startInstance();
  let exitCodePromise;
  gateway.sendResponse = response => {
    exitCodePromise = server.stopServer();
    setTimeout(() => response.end(), 200);
  };

  expect(getOutcome(await sendOtp(server))).toBe('200');
  expect(await exitCodePromise).toBe(0);
});
