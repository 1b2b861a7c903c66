import { getOutcome } from '../../dev/testing/apiClient.js';
import { createApiRouter } from '../src/routes.js';
import { ALL_CALLERS, STAFF } from './support/callers.js';
import {
  createScenario,
  ROUTE_CASES,
  runRouteCase,
  sendRequest,
  switchCaller,
} from './support/routeCases.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const getExpectedDenial = (callerName, allowed) => {
  if (callerName === 'anonymous') {
    return '401 UNAUTHENTICATED';
  }
  const isStaffRoute = allowed.includes('owner');
  return isStaffRoute && !STAFF.includes(callerName)
    ? '403 NO_SHOP_ACCESS'
    : '403 PERMISSION_DENIED';
};

test('the route table covers every route', () => {
  const routes = createApiRouter(server.context).stack.map(
    ({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`,
  );

  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(
    new Set(routes),
  );
});

describe.each(
  ROUTE_CASES.map(routeCase => [
    routeCase.route,
    routeCase.variant ?? '',
    routeCase,
  ]),
)('%s %s', (route, _variant, routeCase) => {
  const { allowed, buildRequest } = routeCase;
  const denied = ALL_CALLERS.filter(
    callerName => !allowed.includes(callerName),
  );
  // A denied request changes nothing, so the denied callers share one scenario.
  let scenario;
  let request;

  beforeAll(async () => {
    scenario = await createScenario(server, allowed[0]);
    request = await buildRequest?.(scenario);
  });

  for (const callerName of denied) {
    test(`denies ${callerName}`, async () => {
      const { caller } = await switchCaller(scenario, callerName);

      const response = await sendRequest(caller, route, request);

      expect(getOutcome(response)).toBe(getExpectedDenial(callerName, allowed));
    });
  }

  test.each(allowed)('allows %s', async callerName => {
    const response = await runRouteCase(server, routeCase, callerName);

    expect(getOutcome(response)).toMatch(/^20\d$/);
  });
});
