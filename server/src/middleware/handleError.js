import { ApiError } from '../ApiError.js';
import { isConnectionError } from '../db/connectionErrors.js';

const convertToApiError = error => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `Request body exceeds ${error.limit} bytes`,
    );
  }
  // Express and its body parsers set a 4xx status on errors that the client caused.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('MALFORMED_REQUEST', error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'Database connection failed');
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
};

export const handleError = (error, request, response, next) => {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (response.headersSent) {
    next(error);
    return;
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({ error: { code, message, details } });
};
