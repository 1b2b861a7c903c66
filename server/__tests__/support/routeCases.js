import { createApiClient, fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createTestStaff,
  createTestUser,
} from '../../../dev/testing/fixtures.js';
import { importDirectory } from '../../../dev/testing/importDirectory.js';

const modules = await importDirectory(
  new URL('../routeTable/', import.meta.url),
);

/**
 * One case per route: { route, allowed, buildRequest?, variant? }.
 * buildRequest(scenario) prepares the data for one request that succeeds for the allowed
 * callers, and returns { params?, query?, body?, headers?, file? }. With a file,
 * { buffer, fileName }, the body is sent as multipart fields.
 */
export const ROUTE_CASES = modules.flatMap(module => module.default);

const CALLER_FACTORIES = {
  owner: ({ shop }) => shop.owner,
  manager: ({ shop }) => shop.manager,
  collector: ({ shop }) => shop.collector,
  customer: ({ customer }) => customer,
  revokedStaff: async ({ server, shop }) => {
    const user = await createTestStaff(
      server,
      shop,
      'manager',
      'Former manager',
    );
    await server.context.pool.query(
      "UPDATE staff_roles SET status = 'revoked' WHERE id = $1",
      [user.staffRoleId],
    );
    return user;
  },
  otherOwner: async ({ server }) => {
    const user = await createTestUser(server);
    await fetchBody(user.post('/shops', { name: 'Other Jewels' }));
    return user;
  },
  otherCustomer: async ({ server, shop }) => {
    const user = await createTestUser(server);
    await fetchBody(user.post('/me/shops', { shopId: shop.id }));
    return user;
  },
  anonymous: ({ server }) => createApiClient(server),
};

/** Creates a shop with one active fixed-amount membership, and the named caller. */
export const createScenario = async (server, callerName) => {
  const shop = await createTestShop(server);
  const membership = await createTestMembership(server, shop);
  const scenario = { server, shop, membership, customer: membership.customer };
  return switchCaller(scenario, callerName);
};

export const switchCaller = async (scenario, callerName) => ({
  ...scenario,
  caller: await CALLER_FACTORIES[callerName](scenario),
});

export const sendRequest = (
  caller,
  route,
  { params, query = {}, body, headers = {}, file } = {},
) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name]),
  );
  const request = caller[method.toLowerCase()](path).query(query).set(headers);
  return file
    ? request.field(body ?? {}).attach('file', file.buffer, file.fileName)
    : request.send(body);
};

/** Sends routeCase's request as callerName, in a new scenario. */
export const runRouteCase = async (server, routeCase, callerName) => {
  const scenario = await createScenario(server, callerName);
  return sendRequest(
    scenario.caller,
    routeCase.route,
    await routeCase.buildRequest?.(scenario),
  );
};
