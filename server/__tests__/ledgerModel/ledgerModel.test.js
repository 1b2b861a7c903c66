import fc from 'fast-check';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestUser,
  fetchMembership,
  GOLD_SCHEME,
} from '../../../dev/testing/fixtures.js';
import { listViolations } from '../../../dev/testing/listViolations.js';
import { setUpTestServer, TEST_NOW } from '../support/setUpTestServer.js';
import { createModel, getExpectedTotals, MONTHS } from './ledgerModel.js';
import { OPERATIONS, START_DATE, stepArbitrary } from './operations.js';

const RUN_OPTIONS = { seed: 6, numRuns: 30 };
const sequenceArbitrary = fc.array(stepArbitrary, {
  maxLength: 80,
  size: 'max',
});

// Fails the test if a change to the seed or the weights stops reaching a rare state.
const REQUIRED_TRANSITIONS = [
  'record: 409 INSTALMENT_LIMIT_REACHED',
  'record: 409 MEMBERSHIP_NOT_ACTIVE',
  'checkout: 409 GOLD_RATE_REQUIRED',
  'verify: active to completed',
  'verify: refundRequired to verified',
  'verify: 409 GOLD_RATE_REQUIRED',
  'verify: 409 INSTALMENT_LIMIT_REACHED',
  'reject: refundRequired to rejected',
  'reverse: completed to active',
  'reverse: 409 MEMBERSHIP_CLOSED',
  'gatewayEvent: failed to verified',
  'gatewayEvent: rejected to verified',
  'gatewayEvent: reversed to reversed',
  'gatewayEvent: pending to refundRequired',
  'close: completed to closed',
  'close: 409 PENDING_PAYMENTS_EXIST',
  'reopen: closed to completed',
];

const server = setUpTestServer();

const createScenario = async (owner, customer) => {
  const { clock } = server.context;
  clock.setNow(`${START_DATE}T11:00:00+05:30`);
  const { id } = await fetchBody(
    owner.post('/shops', { name: 'Test Jewels', onlinePayEnabled: true }),
  );
  const shop = { id, owner };
  const membership = await createTestMembership(server, shop, {
    customer,
    terms: { ...GOLD_SCHEME, months: MONTHS },
  });
  clock.setNow(TEST_NOW);
  return { server, shop, membership, model: createModel() };
};

const getPaymentState = ({ status, refundRequired }) =>
  status === 'pending' && refundRequired ? 'refundRequired' : status;

const listStates = (model, payment) => [
  getExpectedTotals(model).status,
  ...(payment ? [getPaymentState(payment)] : []),
];

const expectModelState = async ({ shop, membership, model }) => {
  const actual = await fetchMembership(shop, membership);
  const indexPayments = (payments, getBillSequence) =>
    Object.fromEntries(
      payments.map(payment => [
        payment.id,
        [getPaymentState(payment), getBillSequence(payment)],
      ]),
    );

  expect(actual).toMatchObject(getExpectedTotals(model));
  expect(
    indexPayments(actual.payments, ({ bill }) =>
      bill ? Number(bill.number.slice(-4)) : undefined,
    ),
  ).toEqual(indexPayments(model.payments, payment => payment.billSequence));
};

/** Runs step on the model and the server, and returns the transitions that it caused. */
const runStep = async (scenario, step) => {
  const { model } = scenario;
  const { selectPayment, applyToModel, sendRequest } = OPERATIONS[step.name];
  const payment = selectPayment?.(model.payments, step);
  if (selectPayment && !payment) {
    return [];
  }
  const previousStates = listStates(model, payment);
  const previousPaymentCount = model.payments.length;

  const expectedOutcome = applyToModel(model, { ...step, payment });
  const response = await sendRequest(scenario, { ...step, payment });

  expect(getOutcome(response)).toBe(expectedOutcome);
  model.payments.slice(previousPaymentCount).forEach((newPayment, index) => {
    const { id, orderId } = response.body.items?.[index] ?? response.body;
    Object.assign(newPayment, { id, orderId });
  });
  await expectModelState(scenario);
  return response.ok
    ? listStates(model, payment).map(
        (state, index) => `${step.name}: ${previousStates[index]} to ${state}`,
      )
    : [`${step.name}: ${expectedOutcome}`];
};

test('random operation sequences agree with the model and keep the invariants', async () => {
  const owner = await createTestUser(server);
  const customer = await createTestUser(server);
  const transitions = [];

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps => {
      const scenario = await createScenario(owner, customer);
      for (const step of steps) {
        transitions.push(...(await runStep(scenario, step)));
      }
    }),
    RUN_OPTIONS,
  );

  expect(await listViolations(server)).toEqual([]);
  expect(
    REQUIRED_TRANSITIONS.filter(required => !transitions.includes(required)),
  ).toEqual([]);
}, 300000);
