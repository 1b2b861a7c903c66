import { randomInt } from 'node:crypto';
import { OTP_LENGTH } from '@ponthuli/domain/schemas/auth.js';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import {
  addSeconds,
  assertNotLocked,
  createRateLimitError,
  hashOtp,
  MAX_SENDS_PER_PHONE,
  OTP_LIFETIME_SECONDS,
  RESEND_INTERVAL_SECONDS,
  SEND_WINDOW_SECONDS,
} from './otpPolicy.js';
import {
  deleteSend,
  insertSend,
  listSendsSince,
  lockClientIp,
  lockOrCreateChallenge,
  updateChallenge,
} from './otpQueries.js';

const generateOtp = () =>
  String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');

const assertBelowSendLimit = (sends, limit, now) => {
  if (sends.length >= limit) {
    const retryAt = addSeconds(sends.at(-limit).sentAt, SEND_WINDOW_SECONDS);
    throw createRateLimitError('OTP_SEND_LIMIT_REACHED', retryAt, now);
  }
};

const assertResendIntervalElapsed = (lastSend, now) => {
  const retryAt = addSeconds(lastSend.sentAt, RESEND_INTERVAL_SECONDS);
  if (retryAt > now) {
    throw createRateLimitError('OTP_RESEND_TOO_SOON', retryAt, now);
  }
};

/** Checks the limits, stores the code, and returns the id of the otp_sends row. */
const reserveSend = ({ pool, clock, config }, { phone, clientIp, code }) =>
  runInTransaction(pool, async client => {
    await lockClientIp(client, clientIp);
    const challenge = await lockOrCreateChallenge(client, phone);
    const now = clock.getNow();
    assertNotLocked(challenge, now);

    const since = addSeconds(now, -SEND_WINDOW_SECONDS);
    const sends = await listSendsSince(client, { phone, clientIp, since });
    const phoneSends = sends.filter(send => send.phone === phone);
    const clientIpSends = sends.filter(send => send.clientIp === clientIp);
    assertBelowSendLimit(phoneSends, MAX_SENDS_PER_PHONE, now);
    assertBelowSendLimit(clientIpSends, config.otpSendsPerIpPerHour, now);
    if (phoneSends.length > 0) {
      assertResendIntervalElapsed(phoneSends.at(-1), now);
    }

    await updateChallenge(client, {
      ...challenge,
      codeHash: hashOtp(config.otpSecret, phone, code),
      expiresAt: addSeconds(now, OTP_LIFETIME_SECONDS),
    });
    return insertSend(client, { phone, clientIp, sentAt: now });
  });

export const sendOtp = async (context, { phone, clientIp }) => {
  const code = generateOtp();
  const sendId = await reserveSend(context, { phone, clientIp, code });
  try {
    await context.smsSender.sendOtp({ phone, code });
  } catch (error) {
    context.logger.error({ err: error }, 'smsSender.sendOtp failed');
    await deleteSend(context.pool, sendId);
    throw new ApiError(
      'SMS_SEND_FAILED',
      'SMS gateway did not accept the message',
    );
  }
  return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
};
