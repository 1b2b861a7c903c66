import { createHmac } from 'node:crypto';
import { ApiError } from '../../ApiError.js';

export const OTP_LIFETIME_SECONDS = 5 * 60;
export const RESEND_INTERVAL_SECONDS = 30;
export const SEND_WINDOW_SECONDS = 60 * 60;
export const MAX_SENDS_PER_PHONE = 5;
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCK_SECONDS = 15 * 60;
export const TOKEN_LIFETIME_SECONDS = 365 * 24 * 60 * 60;

export const addSeconds = (timestamp, seconds) =>
  new Date(timestamp.getTime() + seconds * 1000);

export const hashOtp = (secret, phone, code) =>
  createHmac('sha256', secret).update(`${phone}:${code}`).digest();

export const createRateLimitError = (code, retryAt, now) => {
  const retryAfterSeconds = Math.ceil((retryAt - now) / 1000);
  return new ApiError(code, `Retry after ${retryAfterSeconds} seconds`, {
    retryAfterSeconds,
    retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
  });
};

export const assertNotLocked = ({ lockedUntil }, now) => {
  if (lockedUntil && lockedUntil > now) {
    throw createRateLimitError('OTP_LOCKED', lockedUntil, now);
  }
};
