import {
  createApiClient,
  fetchBody,
  getOutcome,
} from '../../../dev/testing/apiClient.js';
import {
  advanceClock,
  createTestShop,
  createTestUser,
  generatePhone,
  readOtp,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

const requestOtp = async (phone = generatePhone()) => {
  await fetchBody(createApiClient(server).post('/auth/otp/send', { phone }));
  return { phone, code: await readOtp(server, phone) };
};

const verifyOtp = otp => createApiClient(server).post('/auth/otp/verify', otp);

const submitWrongCodes = async ({ phone, code }, attemptCount) => {
  const wrongOtp = { phone, code: code === '000000' ? '000001' : '000000' };
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => verifyOtp(wrongOtp)),
  );
  return responses.map(getOutcome).sort();
};

describe('isNew', () => {
  test('is true for a first sign-in', async () => {
    const { isNew } = await fetchBody(verifyOtp(await requestOtp()));

    expect(isNew).toBe(true);
  });

  test('is true when a shop added the number first', async () => {
    const shop = await createTestShop(server);
    const phone = generatePhone();
    await fetchBody(
      shop.owner.post('/customers', { shopId: shop.id, phone, name: 'Uma' }),
    );

    const { isNew } = await fetchBody(verifyOtp(await requestOtp(phone)));

    expect(isNew).toBe(true);
  });

  test('is false after Profile setup', async () => {
    const user = await createTestUser(server);
    await advanceClock(server, 31);

    const { isNew } = await fetchBody(verifyOtp(await requestOtp(user.phone)));

    expect(isNew).toBe(false);
  });
});

describe('a code', () => {
  test('works once', async () => {
    const otp = await requestOtp();
    await verifyOtp(otp);

    expect(getOutcome(await verifyOtp(otp))).toBe('400 OTP_EXPIRED');
  });

  test('expires after 5 minutes', async () => {
    const otp = await requestOtp();
    await advanceClock(server, 300);

    expect(getOutcome(await verifyOtp(otp))).toBe('400 OTP_EXPIRED');
  });

  test('is replaced by the next one', async () => {
    const firstOtp = await requestOtp();
    await advanceClock(server, 31);
    await requestOtp(firstOtp.phone);

    expect(getOutcome(await verifyOtp(firstOtp))).toBe('400 OTP_INVALID');
  });
});

describe('the lock', () => {
  test('gives parallel wrong codes five attempts in total', async () => {
    const outcomes = await submitWrongCodes(await requestOtp(), 12);

    expect(outcomes).toEqual([
      ...Array(4).fill('400 OTP_INVALID'),
      ...Array(8).fill('429 OTP_LOCKED'),
    ]);
  });

  test('counts wrong codes across resends', async () => {
    const otp = await requestOtp();
    await submitWrongCodes(otp, 4);
    await advanceClock(server, 31);

    expect(await submitWrongCodes(await requestOtp(otp.phone), 1)).toEqual([
      '429 OTP_LOCKED',
    ]);
  });

  test('blocks the correct code', async () => {
    const otp = await requestOtp();
    await submitWrongCodes(otp, 5);

    expect(getOutcome(await verifyOtp(otp))).toBe('429 OTP_LOCKED');
  });

  test('blocks a new send', async () => {
    const otp = await requestOtp();
    await submitWrongCodes(otp, 5);
    await advanceClock(server, 14 * 60);

    const response = await createApiClient(server).post('/auth/otp/send', {
      phone: otp.phone,
    });

    expect(getOutcome(response)).toBe('429 OTP_LOCKED');
  });

  test('resets the count when it ends after 15 minutes', async () => {
    const otp = await requestOtp();
    await submitWrongCodes(otp, 5);
    await advanceClock(server, 15 * 60);

    expect(await submitWrongCodes(await requestOtp(otp.phone), 4)).toEqual(
      Array(4).fill('400 OTP_INVALID'),
    );
  });
});
