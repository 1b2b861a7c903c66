import { randomBytes, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { hashText } from '../../hash.js';
import { getAccount } from '../users/account.js';
import { findOrCreateUserId } from '../users/userQueries.js';
import {
  addSeconds,
  assertNotLocked,
  createRateLimitError,
  hashOtp,
  LOCK_SECONDS,
  MAX_FAILED_ATTEMPTS,
  TOKEN_LIFETIME_SECONDS,
} from './otpPolicy.js';
import {
  deleteChallenge,
  lockChallenge,
  updateChallenge,
} from './otpQueries.js';
import { insertToken } from './tokenQueries.js';

/** Returns the error instead of throwing it, so that the transaction commits the count. */
const recordFailedAttempt = async (client, challenge, now) => {
  const failedAttemptCount = challenge.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPTS) {
    await updateChallenge(client, { ...challenge, failedAttemptCount });
    return new ApiError('OTP_INVALID', 'code does not match the latest OTP', {
      remainingAttempts: MAX_FAILED_ATTEMPTS - failedAttemptCount,
    });
  }
  const lockedUntil = addSeconds(now, LOCK_SECONDS);
  await updateChallenge(client, {
    ...challenge,
    codeHash: null,
    failedAttemptCount: 0,
    lockedUntil,
  });
  return createRateLimitError('OTP_LOCKED', lockedUntil, now);
};

const issueToken = async (client, userId, now) => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addSeconds(now, TOKEN_LIFETIME_SECONDS);
  await insertToken(client, { tokenHash: hashText(token), userId, expiresAt });
  return token;
};

export const verifyOtp = async (context, { phone, code }) => {
  const { pool, clock, config } = context;
  const { error, userId, token } = await runInTransaction(
    pool,
    async client => {
      const challenge = await lockChallenge(client, phone);
      const now = clock.getNow();
      if (challenge) {
        assertNotLocked(challenge, now);
      }
      if (!challenge?.codeHash || challenge.expiresAt <= now) {
        throw new ApiError('OTP_EXPIRED', 'phone has no unexpired OTP');
      }
      if (
        !timingSafeEqual(
          challenge.codeHash,
          hashOtp(config.otpSecret, phone, code),
        )
      ) {
        return { error: await recordFailedAttempt(client, challenge, now) };
      }
      await deleteChallenge(client, phone);
      const id = await findOrCreateUserId(client, phone, now);
      return { userId: id, token: await issueToken(client, id, now) };
    },
  );
  if (error) {
    throw error;
  }
  const user = await getAccount(context, userId);
  return { token, isNew: user.name === null, user };
};
