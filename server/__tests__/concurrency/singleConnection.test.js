import { getOutcome } from '../../../dev/testing/apiClient.js';
import { ROUTE_CASES, runRouteCase } from '../support/routeCases.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

// A route that queries the pool during its transaction needs two connections. Under load,
// such requests each hold one and wait for another, which deadlocks the pool.
describe('with one free database connection', () => {
  let heldClients;

  beforeAll(async () => {
    const { pool } = server.context;
    heldClients = await Promise.all(
      Array.from({ length: pool.options.max - 1 }, () => pool.connect()),
    );
  });

  afterAll(() => heldClients.forEach(client => client.release()));

  test.each(ROUTE_CASES)('$route succeeds', async routeCase => {
    const response = await runRouteCase(
      server,
      routeCase,
      routeCase.allowed[0],
    );

    expect(getOutcome(response)).toMatch(/^20\d$/);
  });
});
