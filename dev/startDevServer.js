import cors from 'cors';
import express from 'express';
import { createApp } from '../server/src/app.js';
import { parseConfig } from '../server/src/config.js';
import { createPool } from '../server/src/db/pool.js';
import { createLogger } from '../server/src/logger.js';
import { startServer } from '../server/src/startServer.js';
import { createDevRouter } from './devRoutes.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { createAdjustableClock } from './fakes/adjustableClock.js';
import { createFakePushSender } from './fakes/fakePushSender.js';
import { createFakeSmsSender } from './fakes/fakeSmsSender.js';
import { createFakePaymentGateway } from './fakes/gateway/fakePaymentGateway.js';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Creates a server context with the fakes. Other options replace its members. */
export const createDevContext = ({ environment, ...overrides } = {}) => {
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...environment });
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    clock: createAdjustableClock(),
    smsSender: createFakeSmsSender(),
    pushSender: createFakePushSender(),
    paymentGateway: createFakePaymentGateway(),
    ...overrides,
  };
};

/** Starts the API and the /dev routes. options are those of startServer. */
export const startDevServer = (context, options) => {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN, maxAge: 3600 }));
  app.use('/dev', createDevRouter(context));
  app.use(createApp(context));
  return startServer(context, app, options);
};
