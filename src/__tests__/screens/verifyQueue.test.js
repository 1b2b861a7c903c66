import { fireEvent, screen } from '@testing-library/react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import {
  createFakeId,
  createStaffUser,
} from '../../../dev/fakes/responses/entities';
import paymentResponses, {
  QUEUED_PAYMENT,
} from '../../../dev/fakes/responses/payments';
import {
  pressButton,
  pressDialogButton,
  pressRadio,
  pressTab,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const QUEUE_ROUTE = 'GET /verify-queue';
const VERIFY_ROUTE = 'POST /payments/verify';
const SECOND_PAYMENT = {
  ...QUEUED_PAYMENT,
  id: createFakeId(42),
  holderName: 'Gowri',
  amount: 5000,
};

const openQueue = async (role, responses) => {
  const { fakeApi } = await renderApp({
    role,
    responses: { ...paymentResponses, ...responses },
  });
  await pressTab('Verify');
  await screen.findByText('Meena');
  return fakeApi;
};

const openQueueWithSecondPayment = fields =>
  openQueue('manager', {
    [QUEUE_ROUTE]: {
      ...paymentResponses[QUEUE_ROUTE],
      items: [QUEUED_PAYMENT, { ...SECOND_PAYMENT, ...fields }],
    },
  });

const pressCheckbox = name =>
  fireEvent.press(screen.getByRole('checkbox', { name }));

const verifySelection = async (fakeApi, buttonLabel) => {
  await pressButton(buttonLabel);
  return (await waitForRequest(fakeApi, VERIFY_ROUTE)).body.paymentIds;
};

test('nothing is selected at first', async () => {
  await openQueue('manager');

  expect(
    screen.getByRole('button', { name: 'Select payments to verify' }),
  ).toBeDisabled();
});

describe('choosing a collector', () => {
  let fakeApi;

  beforeEach(async () => {
    fakeApi = await openQueueWithSecondPayment();
    await pressRadio('Selvam 1');
  });

  test('requests only their entries', async () => {
    expect((await waitForRequest(fakeApi, QUEUE_ROUTE)).params).toMatchObject({
      recordedBy: QUEUED_PAYMENT.recordedBy,
    });
  });

  test('shows their cash total', () => {
    expect(
      screen.getByLabelText('Cash collected by Selvam: ₹1,000'),
    ).toBeOnTheScreen();
  });

  test('selects their entries for one verification', async () => {
    expect(await verifySelection(fakeApi, 'Verify ₹6,000 (2)')).toEqual([
      QUEUED_PAYMENT.id,
      SECOND_PAYMENT.id,
    ]);
  });
});

test.each([
  ['a flagged entry', { flags: ['backdated'] }],
  ["a customer's UPI payment", { mode: 'upiManual', isPaidByCustomer: true }],
])('"Select all" skips %s', async (_description, fields) => {
  const fakeApi = await openQueueWithSecondPayment(fields);

  pressCheckbox('Select all');

  expect(await verifySelection(fakeApi, 'Verify ₹1,000 (1)')).toEqual([
    QUEUED_PAYMENT.id,
  ]);
});

test('a collector with no entries left leads back to the whole queue', async () => {
  const queue = paymentResponses[QUEUE_ROUTE];
  await openQueue('manager', {
    [QUEUE_ROUTE]: ({ params }) =>
      params.recordedBy ? { ...queue, items: [] } : queue,
  });
  await pressRadio('Selvam 1');

  await pressButton('Show all');

  expect(await screen.findByText('Meena')).toBeOnTheScreen();
});

test('a flagged entry can be selected on its own', async () => {
  const fakeApi = await openQueueWithSecondPayment({ flags: ['backdated'] });

  pressCheckbox('Gowri, ₹5,000');

  expect(await verifySelection(fakeApi, 'Verify ₹5,000 (1)')).toEqual([
    SECOND_PAYMENT.id,
  ]);
});

test.each([
  ['an online payment', { mode: 'online', isPaidByCustomer: true }],
  [
    "a payment on the manager's own passbook",
    { customerId: createStaffUser('manager').id },
  ],
])('%s has no checkbox', async (_description, fields) => {
  await openQueueWithSecondPayment(fields);
  await screen.findByText('Gowri');

  expect(screen.queryByRole('checkbox', { name: 'Gowri, ₹5,000' })).toBeNull();
});

test('a new bill can be opened straight after verification', async () => {
  await openQueue('manager');
  pressCheckbox('Select all');
  await pressButton('Verify ₹1,000 (1)');

  await pressButton('Share the new bill');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Bill',
    params: { paymentId: QUEUED_PAYMENT.id },
  });
});

test('a missing gold rate leads to the editor for its date', async () => {
  await openQueue('manager', {
    [VERIFY_ROUTE]: failWithCode('GOLD_RATE_REQUIRED', { date: '2027-01-06' }),
  });
  pressCheckbox('Select all');

  await pressButton('Verify ₹1,000 (1)');
  await pressDialogButton('Set the rate');

  expect(getCurrentRoute()).toMatchObject({
    name: 'GoldRateEditor',
    params: { date: '2027-01-06' },
  });
});

test('a collector sees the cash to hand over', async () => {
  await openQueue('collector');

  expect(screen.getByLabelText('Cash to hand over: ₹1,000')).toBeOnTheScreen();
});
