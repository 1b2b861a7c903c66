import { getOutcome } from '../../dev/testing/apiClient.js';
import { listViolations } from '../../dev/testing/listViolations.js';
import { listMutations } from './support/requestMutations.js';
import {
  createScenario,
  ROUTE_CASES,
  sendRequest,
} from './support/routeCases.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const CLIENT_ERROR_PATTERN = /^4\d\d [A-Z][A-Z0-9_]+$/;
const STATE_ERROR_PATTERN = /^(401|403|409|429) |OTP_EXPIRED/;

const prepareRequest = async ({ route, allowed, buildRequest }) => {
  const scenario = await createScenario(server, allowed[0]);
  const request = { route, ...(await buildRequest?.(scenario)) };
  return {
    caller: scenario.caller,
    request,
    mutations: listMutations(request),
  };
};

const sendMutation = ({ caller, request, mutations }, index) => {
  const mutatedRequest = { ...request, ...mutations[index].changes };
  return sendRequest(caller, mutatedRequest.route, mutatedRequest);
};

/** Sends every mutation of routeCase's request, and describes those with a wrong outcome. */
const listUnexpectedOutcomes = async routeCase => {
  const unexpectedOutcomes = [];
  let prepared = await prepareRequest(routeCase);
  let hasWritten = false;
  for (const [index, mutation] of prepared.mutations.entries()) {
    let response = await sendMutation(prepared, index);
    // A conflict with an earlier write could hide a missing validation, so use new data.
    if (hasWritten && STATE_ERROR_PATTERN.test(getOutcome(response))) {
      prepared = await prepareRequest(routeCase);
      hasWritten = false;
      response = await sendMutation(prepared, index);
    }
    hasWritten ||= response.ok && !routeCase.route.startsWith('GET');

    const outcome = getOutcome(response);
    const isExpected = response.ok
      ? mutation.canSucceed
      : CLIENT_ERROR_PATTERN.test(outcome);
    if (!isExpected) {
      unexpectedOutcomes.push(`${mutation.description}: ${outcome}`);
    }
  }
  return unexpectedOutcomes;
};

for (const routeCase of ROUTE_CASES) {
  const name = [routeCase.route, routeCase.variant].filter(Boolean).join(' ');

  test(`${name} rejects malformed input with a 4xx and a code`, async () => {
    expect(await listUnexpectedOutcomes(routeCase)).toEqual([]);
  });
}

test('the accepted requests keep the invariants', async () => {
  expect(await listViolations(server)).toEqual([]);
});
