import { act, fireEvent, screen } from '@testing-library/react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import { SHOP } from '../../../dev/fakes/responses/entities';
import shopResponses from '../../../dev/fakes/responses/shops';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const responses = {
  ...shopResponses,
  'GET /shops/by-code/K7M2QX': shopResponses['GET /shops/by-code/:code'],
  'GET /shops/by-code/ZZZZZZ': failWithCode('SHOP_NOT_FOUND'),
};

const submitCode = async code => {
  await renderApp({ route: 'AddShop', responses });
  await fillField('Shop code', code);
  await pressButton('Add this shop');
};

const renderScanner = async () => {
  const { fakeApi } = await renderApp({
    route: 'AddShop',
    params: { isScanning: true },
    responses,
  });
  return { fakeApi, scanner: await screen.findByTestId('qr-scanner') };
};

test('a code in lower case with a space opens the Shop page', async () => {
  await submitCode('k7m 2qx');

  expect(await screen.findByRole('tab', { name: 'Schemes' })).toBeOnTheScreen();
});

test.each([
  ['K7M', 'A shop code has 6 letters or digits'],
  ['ZZZZZZ', 'No shop has this code. Check it with the shop.'],
])('the code %s shows "%s"', async (code, expectedMessage) => {
  await submitCode(code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a QR code read in two consecutive frames adds the shop once', async () => {
  const { fakeApi, scanner } = await renderScanner();

  await act(async () => {
    scanner.props.onScan('PONTHULI:K7M2QX');
    scanner.props.onScan('PONTHULI:K7M2QX');
  });

  await screen.findByRole('tab', { name: 'Schemes' });
  expect(fakeApi.listRequests('POST /me/shops')).toMatchObject([
    { body: { shopId: SHOP.id } },
  ]);
});

test('a foreign QR code shows a message', async () => {
  const { scanner } = await renderScanner();

  fireEvent(scanner, 'scan', 'upi://pay?pa=shop@example');

  expect(screen.getByText(/^That is not a Ponthuli shop QR/)).toBeOnTheScreen();
});

test('a denied camera falls back to code entry', async () => {
  const { scanner } = await renderScanner();

  fireEvent(scanner, 'unavailable');

  expect(screen.getByText(/^We can't use the camera/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Shop code')).toBeOnTheScreen();
});
