import { once } from 'node:events';
import { promisify } from 'node:util';
import { migrateDatabase } from './db/migrate.js';
import { startWorker } from './jobs/worker.js';

/** Migrates the database, then serves app and runs jobs until stopServer is called. */
export const startServer = async (
  context,
  app,
  { isWorkerEnabled = true } = {},
) => {
  const { config, pool } = context;
  await migrateDatabase(context);
  const httpServer = app.listen(config.port, config.host);
  await once(httpServer, 'listening');
  const worker = isWorkerEnabled ? await startWorker(context) : null;

  const stopServer = async () => {
    await promisify(httpServer.close).call(httpServer);
    await worker?.stop();
    await pool.end();
  };
  return { port: httpServer.address().port, stopServer };
};
