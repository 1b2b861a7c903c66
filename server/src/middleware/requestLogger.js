import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

// Logs the route pattern, not the URL or headers, which can contain a phone number
// or a token.
export const createRequestLogger = logger =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: request => ({ id: request.id, method: request.method }),
      res: response => ({
        route: response.req.route?.path,
        statusCode: response.statusCode,
      }),
      err: serializeError,
    },
  });
