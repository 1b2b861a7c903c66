import { importDirectory } from '../../dev/testing/importDirectory.js';
import { ROUTE_CASES, runRouteCase } from './support/routeCases.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();
const modules = await importDirectory(
  new URL('../../dev/fakes/responses/', import.meta.url),
);
const fakeResponses = modules.flatMap(module =>
  Object.entries(module.default ?? {}),
);

const getType = value => (Array.isArray(value) ? 'array' : typeof value);

/** Compares keys and types. null matches any type, and an empty array any array. */
const listShapeDifferences = (fake, real, path = 'body') => {
  const isPresentInBoth = fake !== undefined && real !== undefined;
  if (isPresentInBoth && (fake === null || real === null)) {
    return [];
  }
  if (getType(fake) !== getType(real)) {
    return [`${path}: fake is ${getType(fake)}, real is ${getType(real)}`];
  }
  if (Array.isArray(fake)) {
    return fake.length > 0 && real.length > 0
      ? listShapeDifferences(fake[0], real[0], `${path}[0]`)
      : [];
  }
  if (typeof fake !== 'object') {
    return [];
  }
  return Object.keys({ ...fake, ...real }).flatMap(key =>
    listShapeDifferences(fake[key], real[key], `${path}.${key}`),
  );
};

test.each(fakeResponses)(
  'the fake response of %s has the shape of the real one',
  async (route, fakeBody) => {
    const routeCase = ROUTE_CASES.find(candidate => candidate.route === route);

    const response = await runRouteCase(
      server,
      routeCase,
      routeCase.allowed[0],
    );

    expect(listShapeDifferences(fakeBody, response.body)).toEqual([]);
  },
);
