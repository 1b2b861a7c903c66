import { startTestServer } from '../../../dev/testing/startTestServer.js';

export const TEST_NOW = '2027-01-08T11:00:00+05:30';

/**
 * Runs one server and database for the test file, and resets the clock to TEST_NOW
 * before each test. The returned object gets baseUrl and context in beforeAll.
 */
export const setUpTestServer = options => {
  const server = {};
  const resetClock = () => server.context.clock.setNow(TEST_NOW);

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    resetClock();
  });
  beforeEach(resetClock);
  afterAll(() => server.stopServer());
  return server;
};
