import {
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { failWithCode, failWithNetworkError } from '../../../dev/fakes/fakeApi';
import {
  MEMBERSHIP,
  MEMBERSHIP_DETAIL,
  PENDING_PAYMENT,
} from '../../../dev/fakes/responses/entities';
import paymentResponses from '../../../dev/fakes/responses/payments';
import { setDeviceConnected } from '../support/device';
import {
  fillField,
  pressButton,
  selectOption,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, navigateTo, renderApp } from '../support/renderApp';

const RECORD_ROUTE = 'POST /payments/batch';
const VERIFY_ROUTE = 'POST /payments/verify';
const SAVED_MESSAGE = '₹1,000 recorded and waiting to be verified';
const ROUTE_PARAMS = { membershipId: MEMBERSHIP.id };

const openForm = async (role, responses) => {
  const { fakeApi } = await renderApp({
    role,
    responses: { ...paymentResponses, ...responses },
    route: 'RecordPayment',
    params: ROUTE_PARAMS,
  });
  await screen.findByLabelText('Amount');
  return fakeApi;
};

const listSentKeys = fakeApi =>
  fakeApi
    .listRequests(RECORD_ROUTE)
    .map(request => request.headers['Idempotency-Key']);

const waitForRoute = expectedRoute =>
  waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));

test('several instalments are sent as one batch', async () => {
  const fakeApi = await openForm('collector');

  await pressButton('One instalment more');
  await pressButton('Record ₹2,000');

  expect((await waitForRequest(fakeApi, RECORD_ROUTE)).body).toEqual({
    membershipId: MEMBERSHIP.id,
    amount: 1000,
    instalmentCount: 2,
    mode: 'cash',
    paymentDate: '2027-01-08',
    reference: null,
  });
});

test('the count stops at the instalments left', async () => {
  await openForm('collector', {
    'GET /memberships/:id': { ...MEMBERSHIP_DETAIL, instalmentsPending: 9 },
  });

  expect(screen.getByLabelText('One instalment more')).toBeDisabled();
});

test.each([
  ['collector', '2027-01-01'],
  ['manager', '2026-12-10'],
])('the %s can backdate as far as %s', async (role, expectedDate) => {
  const fakeApi = await openForm(role);
  await pressButton('Paid on');
  const datePicker = screen.getByTestId('date-picker');

  fireEvent(datePicker, 'select', datePicker.props.minimumDate);
  await pressButton('Record ₹1,000');

  expect((await waitForRequest(fakeApi, RECORD_ROUTE)).body.paymentDate).toBe(
    expectedDate,
  );
});

test('an amount that the scheme rejects shows its error at the field', async () => {
  await openForm('collector', {
    [RECORD_ROUTE]: failWithCode('AMOUNT_NOT_INSTALMENT', { instalment: 1000 }),
  });

  await fillField('Amount', '900');
  await pressButton('Record ₹900');

  expect(
    await screen.findByRole('alert', {
      name: 'This scheme takes ₹1,000 each month',
    }),
  ).toBeOnTheScreen();
});

test('the UPI QR code carries the total of all instalments', async () => {
  await openForm('collector');
  await pressButton('One instalment more');
  await selectOption('Mode', 'UPI');

  await pressButton('Show UPI QR code');

  expect(
    await screen.findByLabelText(/₹2,000.*test\.shop@example/),
  ).toBeOnTheScreen();
});

test('recording is disabled offline', async () => {
  await openForm('collector');

  await setDeviceConnected(false);

  expect(screen.getByRole('button', { name: 'Record ₹1,000' })).toBeDisabled();
});

test('a payment after a confirmed one has a new idempotency key', async () => {
  const fakeApi = await openForm('collector');
  await pressButton('Record ₹1,000');
  await waitForRoute({ name: 'DashboardTab' });

  await navigateTo('RecordPayment', ROUTE_PARAMS);
  await pressButton('Record ₹1,000');

  await waitFor(() => expect(new Set(listSentKeys(fakeApi)).size).toBe(2));
});

test('a request that fails after the user left the form still shows its error', async () => {
  let releaseResponse;
  const responseDelay = new Promise(resolve => {
    releaseResponse = resolve;
  });
  await openForm('collector', {
    [RECORD_ROUTE]: () =>
      responseDelay.then(failWithCode('CASH_LIMIT_REACHED')),
  });
  await pressButton('Record ₹1,000');
  await pressButton('Back');
  await waitForRoute({ name: 'DashboardTab' });

  releaseResponse();

  expect(await screen.findByText(/Cash must stay below/)).toBeOnTheScreen();
});

describe('after a timeout', () => {
  let fakeApi;
  let firstKey;

  beforeEach(async () => {
    fakeApi = await openForm('collector', {
      [RECORD_ROUTE]: failWithNetworkError,
    });
    await fillField('Reference', 'R17');
    await pressButton('Record ₹1,000');
    await screen.findByText(/The payment may have been saved/);
    [firstKey] = listSentKeys(fakeApi);
  });

  test('the form keeps its values', () => {
    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('R17');
  });

  test('a retry sends the same key and allows a replay', async () => {
    fakeApi.responses[RECORD_ROUTE] = paymentResponses[RECORD_ROUTE];

    await pressButton('Record ₹1,000');
    await screen.findByText(SAVED_MESSAGE);

    expect(fakeApi.listRequests(RECORD_ROUTE)[1].headers).toMatchObject({
      'Idempotency-Key': firstKey,
      'Idempotency-Replay': 'allow',
    });
  });

  test('a restarted app sends the same key and rejects a replay', async () => {
    await cleanupAsync();
    const restartedApi = await openForm('collector');

    await pressButton('Record ₹1,000');

    expect(
      (await waitForRequest(restartedApi, RECORD_ROUTE)).headers,
    ).toMatchObject({
      'Idempotency-Key': firstKey,
      'Idempotency-Replay': 'reject',
    });
  });
});

describe('"Save and verify"', () => {
  const BILL_ROUTE = {
    name: 'Bill',
    params: { ...ROUTE_PARAMS, paymentId: PENDING_PAYMENT.id },
  };

  test('is hidden from a collector', async () => {
    await openForm('collector');

    expect(screen.queryByText('Save and verify')).toBeNull();
  });

  test('opens the bill', async () => {
    await openForm('manager');

    await pressButton('Save and verify');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(BILL_ROUTE));
  });

  test('retries a failed verification without recording again', async () => {
    const fakeApi = await openForm('owner', {
      [VERIFY_ROUTE]: failWithNetworkError,
    });
    await pressButton('Save and verify');
    await screen.findByText('₹1,000 is saved, but not verified yet');
    fakeApi.responses[VERIFY_ROUTE] = paymentResponses[VERIFY_ROUTE];

    await pressButton('Verify now');
    await waitForRoute(BILL_ROUTE);

    expect(fakeApi.listRequests(RECORD_ROUTE)).toHaveLength(1);
  });

  test('offers to set a missing gold rate', async () => {
    await openForm('owner', {
      [VERIFY_ROUTE]: failWithCode('GOLD_RATE_REQUIRED', {
        date: '2027-01-08',
      }),
    });

    await pressButton('Save and verify');
    await pressButton('Set the rate');

    expect(getCurrentRoute()).toMatchObject({
      name: 'GoldRateEditor',
      params: { date: '2027-01-08' },
    });
  });
});
