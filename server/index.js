// Production entry point. To offer card payments or push notifications, add a
// paymentGateway or a pushSender to the context: see docs/deployment.md.
import { createClock } from './src/adapters/clock.js';
import { createHttpSmsSender } from './src/adapters/httpSmsSender.js';
import { createApp } from './src/app.js';
import { parseProductionConfig } from './src/config.js';
import { isConnectionError } from './src/db/connectionErrors.js';
import { createPool } from './src/db/pool.js';
import { createLogger } from './src/logger.js';
import { startServer } from './src/startServer.js';

const createContext = () => {
  const config = parseProductionConfig(process.env);
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    clock: createClock(),
    smsSender: createHttpSmsSender(config.sms),
  };
};

// graphile-worker does not await the query that stores a job's result, so losing the
// connection then would end the process. The job runs again when its lock expires.
const handleRejection = ({ logger }, error) => {
  if (!isConnectionError(error)) {
    throw error;
  }
  logger.warn({ err: error }, 'Database connection lost in a background query');
};

try {
  const context = createContext();
  process.on('unhandledRejection', error => handleRejection(context, error));
  const { port, stopServer } = await startServer(context, createApp(context));
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);
  context.logger.info({ port }, 'Server started');
} catch (error) {
  console.error(`Cannot start the server. ${error.message}`);
  process.exit(1);
}
