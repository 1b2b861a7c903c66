import { startSmsGateway } from '../../../dev/testing/startSmsGateway.js';
import { createHttpSmsSender } from '../../src/adapters/httpSmsSender.js';

let gateway;

const createSender = smsConfig =>
  createHttpSmsSender({
    url: gateway.url,
    headers: {},
    message: '"{{code}}" & {{appHash}}',
    appHash: 'Ab+/0123456',
    successText: '',
    timeoutMs: 20000,
    ...smsConfig,
  });

const sendOtp = smsConfig =>
  createSender(smsConfig).sendOtp({ phone: '+919000000001', code: '123456' });

beforeEach(async () => {
  gateway = await startSmsGateway();
});
afterEach(() => gateway.stopGateway());

test('escapes values in a JSON body', async () => {
  await sendOtp({ body: '{"to":"{{phone}}","text":"{{message}}"}' });

  expect(JSON.parse(gateway.requests[0].body)).toEqual({
    to: '+919000000001',
    text: '"123456" & Ab+/0123456',
  });
});

test('escapes values in a form body', async () => {
  await sendOtp({ body: 'to={{phone}}&text={{message}}' });

  expect(gateway.requests[0].body).toBe(
    'to=%2B919000000001&text=%22123456%22%20%26%20Ab%2B%2F0123456',
  );
});

test('sends a GET request when there is no body', async () => {
  await sendOtp({
    url: `${gateway.url}/send?to={{nationalPhone}}&otp={{code}}`,
  });

  expect(gateway.requests).toMatchObject([
    { method: 'GET', url: '/send?to=9000000001&otp=123456' },
  ]);
});

test('sends the configured headers', async () => {
  await sendOtp({ headers: { authorization: 'Key test' } });

  expect(gateway.requests[0].headers.authorization).toBe('Key test');
});

test('rejects on an error status', async () => {
  gateway.sendResponse = response => response.writeHead(401).end();

  await expect(sendOtp()).rejects.toThrow('status 401');
});

test('rejects a 200 response without the success text', async () => {
  await expect(sendOtp({ successText: '"status":"sent"' })).rejects.toThrow(
    'SMS_SUCCESS_TEXT',
  );
});

test('rejects when the gateway does not respond', async () => {
  gateway.sendResponse = () => {};

  await expect(sendOtp({ timeoutMs: 50 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('an unknown placeholder fails at creation', () => {
  expect(() => createSender({ body: 'to={{mobile}}' })).toThrow('{{mobile}}');
});
