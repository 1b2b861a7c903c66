import { screen } from '@testing-library/react-native';
import {
  createStaffUser,
  PAYMENT,
  SHOP,
} from '../../../dev/fakes/responses/entities';
import paymentResponses, {
  QUEUED_PAYMENT,
} from '../../../dev/fakes/responses/payments';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const ONLINE_FIELDS = { mode: 'online', isPaidByCustomer: true };

const openPayment = async (role, fields) => {
  const payment = { ...QUEUED_PAYMENT, ...fields };
  const { fakeApi } = await renderApp({
    role,
    responses: { ...paymentResponses, 'GET /payments/:id': payment },
    route: 'PaymentDetail',
    params: { paymentId: payment.id },
  });
  await screen.findByText('Entered by');
  return fakeApi;
};

test('a manual payment is verified in one tap', async () => {
  await openPayment('manager');

  await pressButton('Verify');

  expect(await screen.findByText('₹1,000 verified')).toBeOnTheScreen();
});

test('a verified payment shows its verifier', async () => {
  await openPayment('owner', { ...PAYMENT, verifiedByName: 'Divya' });

  expect(screen.getByText('Divya')).toBeOnTheScreen();
});

describe.each([
  {
    action: 'Verify',
    fields: ONLINE_FIELDS,
    label: 'Bank reference',
    name: 'reference',
  },
  { action: 'Reject', fields: {}, label: 'Reason', name: 'reason' },
  { action: 'Reverse', fields: PAYMENT, label: 'Reason', name: 'reason' },
])('the $action dialog', ({ action, fields, label, name }) => {
  let fakeApi;

  beforeEach(async () => {
    fakeApi = await openPayment('manager', fields);
    await pressButton(action);
  });

  test(`requires a ${name}`, async () => {
    await pressDialogButton(action);

    expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
  });

  test(`sends the ${name}`, async () => {
    await fillField(label, 'B42');
    await pressDialogButton(action);

    const request = await waitForRequest(
      fakeApi,
      `POST /payments/:id/${action.toLowerCase()}`,
    );
    expect(request.body).toEqual({ [name]: 'B42' });
  });
});

test.each([
  [{ flags: ['repeatedReference'] }, /has the same reference/],
  [
    { ...ONLINE_FIELDS, refundRequired: true },
    /Refund the money and reject this/,
  ],
  [{ customerId: createStaffUser('manager').id }, /This is your own passbook/],
])(
  'a pending payment with %j explains what to do',
  async (fields, expectedText) => {
    await openPayment('manager', fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([QUEUED_PAYMENT, PAYMENT])(
  'a collector cannot change a $status payment',
  async payment => {
    await openPayment('collector', payment);

    expect(
      screen.queryByRole('button', { name: /^(Verify|Reject|Reverse)$/ }),
    ).toBeNull();
  },
);

test('a verified payment opens its bill', async () => {
  await openPayment('collector', PAYMENT);

  await pressButton('View bill');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Bill',
    params: { paymentId: PAYMENT.id },
  });
});

test("the payment list requests its filters in the user's shop", async () => {
  const { fakeApi } = await renderApp({
    role: 'collector',
    responses: paymentResponses,
    route: 'PaymentList',
    params: { title: 'Cash', filters: { mode: 'cash', date: '2026-12-10' } },
  });

  await screen.findByText('Cash · Selvam · 10 Dec 2026');

  expect(fakeApi.listRequests('GET /payments')[0].params).toMatchObject({
    shopId: SHOP.id,
    mode: 'cash',
    date: '2026-12-10',
  });
});
