import { cleanupAsync, screen } from '@testing-library/react-native';
import supertest from 'supertest';
import { createVerifiedPayment } from '../../../dev/testing/fixtures';
import { createPayableMembership } from '../../../dev/testing/onlinePaymentFixtures';
import {
  launchAppAs,
  restartApp,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import { setDeviceConnected } from '../support/device';
import { pressButton } from '../support/interactions';

const server = setUpAcceptanceServer();

/** Returns the URL that the app opened in its CheckoutView. */
const openCheckout = async () => {
  const { customer } = await createPayableMembership(server);
  await launchAppAs(server, customer);
  await pressButton('Pay now');
  await pressButton('Continue to pay');
  return (await screen.findByTestId('checkout-view')).props.url;
};

const submitTestCard = (checkoutUrl, status) =>
  supertest(checkoutUrl).post('').type('form').send({ status }).expect(200);

test('check 9: a test card verifies the payment with no manual action', async () => {
  await submitTestCard(await openCheckout(), 'succeeded');

  await screen.findByText('Payment verified');
  await pressButton('Back to passbook');
  expect(await screen.findByText('1 of 11 paid')).toBeOnTheScreen();
});

test('check 9: a declined card fails the payment and leaves the progress unchanged', async () => {
  await submitTestCard(await openCheckout(), 'failed');

  await screen.findByText('Payment failed');
  await pressButton('Back to passbook');
  expect(await screen.findByText('0 of 11 paid')).toBeOnTheScreen();
});

test('a payment that succeeds after the app was closed shows at the next start', async () => {
  const checkoutUrl = await openCheckout();
  await cleanupAsync();

  await submitTestCard(checkoutUrl, 'succeeded');
  await restartApp(server);

  expect(await screen.findByText('1/11')).toBeOnTheScreen();
});

test('check 11: in airplane mode the history stays and Pay now is disabled', async () => {
  const membership = await createPayableMembership(server);
  await createVerifiedPayment(membership.shop, membership);
  await launchAppAs(server, membership.customer);
  await pressButton(/Monthly 11/);
  await screen.findByText('1 of 11 paid');

  await setDeviceConnected(false);

  const payButton = screen.getByRole('button', { name: /Pay now/ });
  expect(payButton).toBeDisabled();
  expect(payButton).toHaveTextContent(/You're offline/);
  expect(screen.getByText('8 Jan 2027 · Cash')).toBeOnTheScreen();
});
