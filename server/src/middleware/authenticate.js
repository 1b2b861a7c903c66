import { ApiError } from '../ApiError.js';
import { findUserByTokenHash } from '../features/auth/tokenQueries.js';
import { hashText } from '../hash.js';

const ROUTES_ALLOWED_DURING_DELETION = [
  'GET /me',
  'DELETE /me/deletion',
  'POST /auth/sign-out',
];

/** Sets request.user and request.tokenHash from the bearer token. */
export const createAuthenticator =
  ({ pool, clock }) =>
  async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'Authorization header has no bearer token',
      );
    }
    request.tokenHash = hashText(token);
    request.user = await findUserByTokenHash(
      pool,
      request.tokenHash,
      clock.getNow(),
    );
    if (!request.user) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'Bearer token is unknown, expired or revoked',
      );
    }
    const route = `${request.method} ${request.path}`;
    if (
      request.user.deletionRequestedAt &&
      !ROUTES_ALLOWED_DURING_DELETION.includes(route)
    ) {
      throw new ApiError(
        'DELETION_PENDING',
        `userId=${request.user.id} has requested deletion`,
      );
    }
    next();
  };
