import { fireEvent, screen } from '@testing-library/react-native';
import { BILL, MEMBERSHIP_DETAIL } from '../../../dev/fakes/responses/entities';
import { ONLINE_PAYMENT } from '../../../dev/fakes/responses/pay';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const createMembership = paymentFields => ({
  ...MEMBERSHIP_DETAIL,
  payments: [{ ...ONLINE_PAYMENT, ...paymentFields }],
});

const openPayment = (route, paymentFields, membershipFields) =>
  renderApp({
    responses: {
      'GET /memberships/:id': {
        ...createMembership(paymentFields),
        ...membershipFields,
      },
    },
    route,
    params: {
      membershipId: MEMBERSHIP_DETAIL.id,
      paymentId: ONLINE_PAYMENT.id,
    },
  });

test.each([
  [{ status: 'failed' }, 'Payment failed'],
  [{ checkoutUrl: null }, /^We couldn't reach the payment service/],
  [{ mode: 'cash' }, 'Waiting for the shop'],
  [
    { status: 'rejected', rejectReason: 'Not in our account' },
    'Not in our account',
  ],
  [{ status: 'rejected' }, 'Call'],
  [{ refundRequired: true }, 'Refund due'],
  [{ refundRequired: true, status: 'rejected' }, 'Payment refunded'],
])('a payment with %j shows %s', async (paymentFields, expectedText) => {
  await openPayment('PaymentResult', paymentFields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a pending result becomes verified by itself', async () => {
  const { fakeApi } = await openPayment('PaymentResult');
  await screen.findByText('Payment still pending');

  fakeApi.responses['GET /memberships/:id'] = createMembership({
    status: 'verified',
    bill: BILL,
  });

  expect(await screen.findByText('Payment verified')).toBeOnTheScreen();
});

test('the result leads to the passbook', async () => {
  await openPayment('PaymentResult', { status: 'failed' });

  await pressButton('Back to passbook');

  expect(await screen.findByText('1 of 11 paid')).toBeOnTheScreen();
});

test('a failed payment can be retried from its result', async () => {
  await openPayment('PaymentResult', { status: 'failed' });

  await pressButton('Pay now');

  expect(await screen.findByText('Pay instalment')).toBeOnTheScreen();
});

test('a pending payment offers no second payment', async () => {
  await openPayment('PaymentResult');

  await screen.findByText('Payment still pending');

  expect(screen.queryByText('Pay now')).toBeNull();
});

test('a pending checkout resumes at its own URL', async () => {
  await openPayment('PaymentResult');

  await pressButton('Finish paying');

  expect(await screen.findByTestId('checkout-view')).toHaveProp(
    'url',
    'https://gateway.example/checkout/order_1',
  );
});

test('a checkout cannot be resumed on a completed passbook', async () => {
  await openPayment('PaymentResult', {}, { status: 'completed' });
  await screen.findByText('Payment still pending');

  expect(screen.queryByText('Finish paying')).toBeNull();
});

test('a checkout page that failed to load can be loaded again', async () => {
  await openPayment('Checkout');
  fireEvent(await screen.findByTestId('checkout-view'), 'loadError');

  await pressButton('Try again');

  expect(screen.getByTestId('checkout-view')).toBeOnTheScreen();
});
