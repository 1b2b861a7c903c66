import { createTestUser, readOtp } from '../../dev/testing/fixtures.js';
import { createLogger } from '../src/logger.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const logLines = [];
const logger = createLogger('debug', { write: line => logLines.push(line) });
const server = setUpTestServer({ logger });

test('a request is logged with its route and status', async () => {
  await createTestUser(server);

  expect(logLines.map(line => JSON.parse(line).res)).toContainEqual({
    route: '/auth/otp/verify',
    statusCode: 200,
  });
});

test('request logs contain no token, OTP or phone number', async () => {
  const user = await createTestUser(server, { phone: '9000000777' });
  await user.get('/home', { search: '9000000777' });
  const code = await readOtp(server, user.phone);

  expect(logLines.join('')).not.toMatch(
    new RegExp(`${user.token}|9000000777|"${code}"`),
  );
});

test('a logged database error omits the row values', async () => {
  const { phone } = await createTestUser(server);
  const error = await server.context.pool
    .query('INSERT INTO users (phone, created_at) VALUES ($1, now())', [phone])
    .catch(cause => cause);

  logger.error({ err: error }, 'Request failed');

  expect(error.detail).toContain(phone);
  expect(logLines.at(-1)).not.toContain(phone);
});
