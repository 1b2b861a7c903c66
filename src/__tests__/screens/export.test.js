import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { SHOP } from '../../../dev/fakes/responses/entities';
import {
  pressButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const encodeText = text => Uint8Array.from(Buffer.from(text)).buffer;

const WORKBOOK = encodeText('PK');

const failWithBytes = (status, text) => () => {
  throw new AxiosError('Request failed', null, null, null, {
    status,
    data: encodeText(text),
  });
};

const openPaymentExport = (response = WORKBOOK) =>
  renderApp({
    role: 'owner',
    route: 'Export',
    params: { date: '2026-01-05' },
    responses: {
      'GET /exports/payments': response,
      'GET /exports/memberships': WORKBOOK,
    },
  });

test('the downloaded bytes are saved under the name of their date range', async () => {
  const { adapters } = await openPaymentExport();

  await pressButton('Share Excel file');

  await waitFor(() =>
    expect(adapters.fileStorage.writeFile).toHaveBeenCalledWith({
      fileName: 'payments-2026-01-05-to-2026-01-05.xlsx',
      base64: 'UEs=',
    }),
  );
});

test('the passbook export sends no dates', async () => {
  const { fakeApi } = await openPaymentExport();

  await pressRadio('Passbooks');
  await pressButton('Share Excel file');

  const { params } = await waitForRequest(fakeApi, 'GET /exports/memberships');
  expect(params).toEqual({
    shopId: SHOP.id,
    locale: 'en',
    includeClosed: false,
  });
});

test('a range that ends before it starts shows an error', async () => {
  await openPaymentExport();
  await pressButton('First day');
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-01-06'),
  );

  await pressButton('Share Excel file');

  expect(
    await screen.findByText('The last day cannot be before the first'),
  ).toBeOnTheScreen();
});

test.each([
  [413, '{"error":{"code":"EXPORT_TOO_LARGE"}}', /Choose fewer days/],
  [502, '<html>Bad gateway</html>', /unavailable right now/],
])(
  'a download that fails with %i shows its cause',
  async (status, body, expectedMessage) => {
    await openPaymentExport(failWithBytes(status, body));

    await pressButton('Share Excel file');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('the import template opens in the share sheet', async () => {
  const { adapters } = await renderApp({
    role: 'owner',
    route: 'Import',
    responses: { 'GET /imports/template': WORKBOOK },
  });

  await pressButton('Share a blank template');

  await waitFor(() =>
    expect(adapters.fileSharer.shareFile).toHaveBeenCalledWith({
      uri: 'file:///documents/ponthuli-template.xlsx',
      fileName: 'ponthuli-template.xlsx',
      mimeType:
        'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    }),
  );
});
