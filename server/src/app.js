import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from './ApiError.js';
import { handleError } from './middleware/handleError.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { requireHttps } from './middleware/requireHttps.js';
import { createApiRouter } from './routes.js';

const COMPRESSION_OPTIONS = {
  // A smaller body fits about two TCP segments, so it would not arrive sooner.
  threshold: 3000,
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

/**
 * context is { config, pool, logger, clock, smsSender, paymentGateway?, pushSender? }.
 * Routes pass it to use cases.
 */
export const createApp = context => {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.config.trustedProxies);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  if (context.config.trustedProxies.length > 0) {
    app.use(requireHttps);
  }
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createApiRouter(context));
  app.use(request => {
    throw new ApiError(
      'NOT_FOUND',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
};
