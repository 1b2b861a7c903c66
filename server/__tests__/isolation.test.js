// permissions.test.js covers callers with no access. Here the caller has access to one shop.
import ExcelJS from 'exceljs';
import { getOutcome } from '../../dev/testing/apiClient.js';
import { addTestCustomer } from '../../dev/testing/enrolmentFixtures.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  FLEXIBLE_SCHEME,
} from '../../dev/testing/fixtures.js';
import {
  createScenario,
  ROUTE_CASES,
  sendRequest,
} from './support/routeCases.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();
let otherShop;

const PRIVATE_DATA_PATTERN = /Private|777\.77/;

/** Gives customer a membership whose text and amounts match PRIVATE_DATA_PATTERN. */
const createPrivateMembership = async (shop, customer) => {
  const membership = await createTestMembership(server, shop, {
    customer: { ...customer, name: 'Meena Private' },
    holderName: 'Meena Private',
    terms: FLEXIBLE_SCHEME,
  });
  const fields = { amount: 777.77, reference: 'Private' };
  await createVerifiedPayment(shop, membership, fields);
  const payment = await createPendingPayment(shop, membership, fields);
  return { ...membership, paymentId: payment.id };
};

const listReadCases = callerName =>
  ROUTE_CASES.filter(
    ({ route, allowed }) =>
      route.startsWith('GET') && allowed.includes(callerName),
  );

const readWorkbookText = async buffer => {
  const workbook = await new ExcelJS.Workbook().xlsx.load(buffer);
  return JSON.stringify(workbook.worksheets[0].getSheetValues());
};

const fetchResponseText = async (scenario, { route, buildRequest }) => {
  const request = await buildRequest?.(scenario);
  const { body, type } = await sendRequest(scenario.caller, route, request)
    .responseType('blob')
    .expect(200);
  return type.includes('spreadsheet')
    ? readWorkbookText(body)
    : body.toString();
};

beforeAll(async () => {
  otherShop = await createTestShop(server);
});

test.each(listReadCases('owner'))(
  "$route omits another shop's data about the same customer",
  async routeCase => {
    const scenario = await createScenario(server, 'owner');
    await createPrivateMembership(otherShop, scenario.customer);

    expect(await fetchResponseText(scenario, routeCase)).not.toMatch(
      PRIVATE_DATA_PATTERN,
    );
  },
);

test.each(listReadCases('customer'))(
  "$route omits another customer's data",
  async routeCase => {
    const scenario = await createScenario(server, 'customer');
    const { shop } = scenario;
    await createPrivateMembership(shop, await addTestCustomer(shop));

    expect(await fetchResponseText(scenario, routeCase)).not.toMatch(
      PRIVATE_DATA_PATTERN,
    );
  },
);

test.each([
  [
    'GET /customers/:id',
    ({ shopId }, other) => ({
      params: { id: other.customerId },
      query: { shopId },
    }),
  ],
  [
    'PATCH /customers/:id',
    ({ shopId }, other) => ({
      params: { id: other.customerId },
      body: { shopId, name: 'Uma' },
    }),
  ],
  [
    'POST /memberships',
    ({ schemeId }, { customerId }) => ({ body: { schemeId, customerId } }),
  ],
  [
    'POST /memberships/:id/transfer',
    ({ id }, { customerId }) => ({
      params: { id },
      body: { customerId, reason: 'New number' },
    }),
  ],
  [
    'POST /payments/verify',
    ({ shopId }, other) => ({
      body: { shopId, paymentIds: [other.paymentId] },
    }),
  ],
  [
    'POST /broadcasts',
    ({ shopId }, { schemeId }) => ({
      body: { shopId, schemeId, title: 'Offer', body: 'Visit us' },
    }),
  ],
])("%s does not find another shop's id", async (route, buildRequest) => {
  const { caller, membership } = await createScenario(server, 'owner');
  const otherMembership = await createPrivateMembership(
    otherShop,
    await addTestCustomer(otherShop),
  );

  const response = await sendRequest(
    caller,
    route,
    buildRequest(membership, otherMembership),
  );

  expect(getOutcome(response)).toBe('404 NOT_FOUND');
});
