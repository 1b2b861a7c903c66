import { once } from 'node:events';
import { migrateDatabase } from './db/migrate.js';
import { startWorker } from './jobs/worker.js';

const SHUTDOWN_TIMEOUT_MS = 15000;

/** Stops accepting connections and waits for the requests in progress. */
const closeHttpServer = async httpServer => {
  const timeoutId = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  // Otherwise a proxy could keep reusing a connection that is busy at this moment.
  httpServer.prependListener('request', (request, response) =>
    response.setHeader('Connection', 'close'),
  );
  httpServer.close();
  await once(httpServer, 'close');
  clearTimeout(timeoutId);
};

/** Migrates the database, then serves app and runs jobs until stopServer is called. */
export const startServer = async (
  context,
  app,
  { isWorkerEnabled = true } = {},
) => {
  const { config, pool } = context;
  await migrateDatabase(context).catch(cause => {
    throw new Error(
      `Migrating the database at DATABASE_URL failed: ${cause.message || cause.code}`,
      { cause },
    );
  });
  const httpServer = app.listen(config.port, config.host);
  await once(httpServer, 'listening');
  const worker = isWorkerEnabled ? await startWorker(context) : null;

  const stopServer = async () => {
    await Promise.all([closeHttpServer(httpServer), worker?.stop()]);
    await pool.end();
  };
  return { port: httpServer.address().port, stopServer };
};
