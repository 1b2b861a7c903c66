import { ApiError } from '../ApiError.js';

/** Allows only requests that a trusted proxy received over TLS, and health checks. */
export const requireHttps = (request, response, next) => {
  if (!request.secure && request.path !== '/health') {
    throw new ApiError(
      'HTTPS_REQUIRED',
      'Request must come from TRUSTED_PROXIES with X-Forwarded-Proto: https',
    );
  }
  next();
};
