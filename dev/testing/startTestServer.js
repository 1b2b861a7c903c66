import { createTemporaryDatabase, dropDatabase } from '../database.js';
import { createDevContext, startDevServer } from '../startDevServer.js';

/**
 * Starts the dev server on a free loopback port and a temporary database, with no
 * background worker. options are those of createDevContext.
 */
export const startTestServer = async ({ environment, ...overrides } = {}) => {
  const databaseUrl = await createTemporaryDatabase();
  const context = createDevContext({
    environment: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      OTP_SENDS_PER_IP_PER_HOUR: '100000',
      ...environment,
    },
    ...overrides,
  });
  const { port, stopServer } = await startDevServer(context, {
    isWorkerEnabled: false,
  });
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    context,
    stopServer: async () => {
      await stopServer();
      await dropDatabase(databaseUrl);
    },
  };
};
