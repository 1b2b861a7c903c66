import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { failWithCode, failWithNetworkError } from '../../../dev/fakes/fakeApi';
import importResponses, {
  IMPORT_LAYOUT,
} from '../../../dev/fakes/responses/importExport';
import {
  pressButton,
  pressDialogButton,
  pressRadio,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = {
  uri: 'file:///cache/1.csv',
  name: 'register.csv',
  mimeType: 'text/csv',
  size: 400,
};

const pickFile = async ({
  response = importResponses['POST /imports'],
  assets = [FILE],
} = {}) => {
  getDocumentAsync.mockResolvedValue({ canceled: assets === null, assets });
  const { fakeApi } = await renderApp({
    role: 'owner',
    route: 'Import',
    responses: { 'POST /imports': response },
  });
  await pressButton('Choose a file');
  return fakeApi;
};

const confirmImport = async () => {
  await pressButton('Import 4 passbooks');
  await pressDialogButton('Import');
};

const listSentValues = (fakeApi, field) =>
  fakeApi.listRequests('POST /imports').map(({ body }) => body.get(field));

test('a picked file is previewed with its totals', async () => {
  await pickFile();

  expect(await screen.findByText('₹1,41,500')).toBeOnTheScreen();
});

test('the preview names the columns that are not imported', async () => {
  await pickFile();

  expect(await screen.findByText('Not imported: Balance')).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  await pickFile({ response: () => new Promise(() => {}) });

  expect(await screen.findByText('Sending… 0%')).toBeOnTheScreen();
});

test('the file is imported only after the confirmation', async () => {
  const fakeApi = await pickFile();

  await confirmImport();

  await screen.findByText('Your register is in');
  expect(listSentValues(fakeApi, 'dryRun')).toEqual(['true', 'false']);
});

test.each([
  ['an unused column', 'Balance', '{"paidTotal":5}'],
  ['a column in use', 'Months paid', '{"instalmentsPaid":null,"paidTotal":4}'],
])(
  'choosing %s checks the file with the new mapping',
  async (_description, header, expectedMapping) => {
    const fakeApi = await pickFile();

    await pressButton('Paid total');
    await pressRadio(header);
    await pressButton('Check again');

    await screen.findByText('₹1,41,500');
    expect(listSentValues(fakeApi, 'columnMapping')).toEqual([
      '{}',
      expectedMapping,
    ]);
  },
);

test('a row error names its row, column and cause', async () => {
  const rowErrors = [
    {
      rowNumber: 5,
      column: 'startDate',
      code: 'INVALID_DATE',
      value: '08/25/2026',
    },
  ];

  await pickFile({
    response: failWithCode('IMPORT_INVALID', {
      ...IMPORT_LAYOUT,
      rowErrors,
      errorCount: 1,
    }),
  });

  expect(await screen.findByText('Row 5 · Start date')).toBeOnTheScreen();
  expect(
    screen.getByText('Write the day first, like 25/08/2026.'),
  ).toBeOnTheScreen();
});

test('a file that is not UTF-8 says how to save it', async () => {
  await pickFile({ response: failWithCode('IMPORT_NOT_UTF8') });

  expect(await screen.findByText(/choose Save As/)).toBeOnTheScreen();
});

test('a lost response says that a retry is safe', async () => {
  const fakeApi = await pickFile();
  await screen.findByText('₹1,41,500');
  fakeApi.responses['POST /imports'] = failWithNetworkError;

  await confirmImport();

  expect(await screen.findByText(/none will be added twice/)).toBeOnTheScreen();
});

test.each([
  ['a cancelled picker', null],
  ['a file over 10 MB', [{ ...FILE, size: 11000000 }]],
])('%s uploads nothing', async (_description, assets) => {
  const fakeApi = await pickFile({ assets });

  expect(fakeApi.listRequests('POST /imports')).toEqual([]);
});
