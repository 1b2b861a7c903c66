import pino from 'pino';

// An allow-list: other properties, such as a PostgreSQL error's `detail`, can
// contain phone numbers and names.
export const serializeError = error => ({
  type: error.name,
  code: error.code,
  stack: error.stack,
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError } }, destination);
