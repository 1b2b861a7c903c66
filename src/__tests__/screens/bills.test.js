import { screen, waitFor } from '@testing-library/react-native';
import {
  BILL,
  MEMBERSHIP_DETAIL,
  PAYMENT,
} from '../../../dev/fakes/responses/entities';
import { setDeviceConnected } from '../support/device';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const CANCELLED_PAYMENT = {
  ...PAYMENT,
  status: 'reversed',
  bill: { ...BILL, cancelledAt: '2027-01-05T06:00:00Z' },
};

const openRoute = (route, payments = [PAYMENT]) =>
  renderApp({
    route,
    params: { membershipId: PAYMENT.membershipId, paymentId: PAYMENT.id },
    responses: { 'GET /memberships/:id': { ...MEMBERSHIP_DETAIL, payments } },
  });

const waitForSharedFile = async ({ fileSharer }) => {
  await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalled());
  return fileSharer.shareFile.mock.lastCall[0];
};

test('a row of the list opens its bill', async () => {
  await openRoute('Bills');

  await pressButton(/K7M2QX-2026-0412/);

  expect(await screen.findByText('1 of 11')).toBeOnTheScreen();
});

test('a passbook with no verified payment has an empty list', async () => {
  await openRoute('Bills', [{ ...PAYMENT, status: 'pending', bill: null }]);

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
});

test.each([
  ['Bills', 'Cancelled'],
  ['Bill', /^Cancelled on 5 Jan 2027/],
])('%s marks a cancelled bill', async (route, expectedText) => {
  await openRoute(route, [CANCELLED_PAYMENT]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a payment that is not in the passbook shows an error instead of a bill', async () => {
  await openRoute('Bill', []);

  expect(await screen.findByText(/^We couldn't find that/)).toBeOnTheScreen();
});

test('the general share action shares the stored PDF', async () => {
  const { adapters } = await openRoute('Bill');

  await pressButton('Share as PDF');

  expect(await waitForSharedFile(adapters)).toEqual({
    uri: 'file:///documents/K7M2QX-2026-0412.pdf',
    fileName: 'K7M2QX-2026-0412.pdf',
    mimeType: 'application/pdf',
  });
});

test('a bill can be shared offline', async () => {
  const { adapters } = await openRoute('Bill');
  await screen.findByText('1 of 11');
  await setDeviceConnected(false);

  await pressButton('Share as PDF');

  expect((await waitForSharedFile(adapters)).fileName).toBe(
    'K7M2QX-2026-0412.pdf',
  );
});

test('a PDF that fails to render shows an error', async () => {
  const { adapters } = await openRoute('Bill');
  adapters.pdfRenderer.renderPdf.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share as PDF');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('the statement is shared as a PDF', async () => {
  const { adapters } = await openRoute('Bills');

  await pressButton('Share statement');

  expect((await waitForSharedFile(adapters)).fileName).toBe(
    'K7M2QX-statement-1042.pdf',
  );
  expect(adapters.pdfRenderer.renderPdf).toHaveBeenCalledWith(
    expect.stringContaining('Passbook statement'),
  );
});
