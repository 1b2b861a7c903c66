import { createApiClient, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  advanceClock,
  generatePhone,
  readOtp,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const sendOtp = (server, phone) =>
  createApiClient(server).post('/auth/otp/send', { phone });

describe('per phone number', () => {
  const server = setUpTestServer();

  const exhaustSendLimit = async phone => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) {
      await sendOtp(server, phone).expect(200);
      await advanceClock(server, 31);
    }
  };

  test('sends a 6-digit code to the normalized number', async () => {
    await sendOtp(server, '091234-00001');

    expect(await readOtp(server, '+919123400001')).toMatch(/^\d{6}$/);
  });

  test('rejects a number with an extra digit', async () => {
    const response = await sendOtp(server, '+91900000000012');

    expect(response.body.error.details.fieldErrors).toEqual({
      phone: 'INVALID_PHONE',
    });
  });

  test('rejects a resend within 30 seconds', async () => {
    const phone = generatePhone();
    await sendOtp(server, phone);

    expect(getOutcome(await sendOtp(server, phone))).toBe(
      '429 OTP_RESEND_TOO_SOON',
    );
  });

  test('accepts one of several parallel sends', async () => {
    const phone = generatePhone();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => sendOtp(server, phone)),
    );

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  test('rejects the sixth send in an hour', async () => {
    const phone = generatePhone();
    await exhaustSendLimit(phone);

    expect(getOutcome(await sendOtp(server, phone))).toBe(
      '429 OTP_SEND_LIMIT_REACHED',
    );
  });

  test('accepts a send after the Retry-After delay', async () => {
    const phone = generatePhone();
    await exhaustSendLimit(phone);
    const { headers } = await sendOtp(server, phone);

    await advanceClock(server, Number(headers['retry-after']));

    expect(getOutcome(await sendOtp(server, phone))).toBe('200');
  });
});

describe('per client IP', () => {
  const server = setUpTestServer({
    environment: { OTP_SENDS_PER_IP_PER_HOUR: '2' },
  });

  test('accepts only the configured number of parallel sends', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => sendOtp(server, generatePhone())),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 200, 429, 429,
    ]);
  });
});
