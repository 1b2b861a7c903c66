import Papa from 'papaparse';
import { getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestScheme,
  FLEXIBLE_SCHEME,
} from '../../../dev/testing/fixtures.js';
import {
  buildCsv,
  createShopWithSchemes,
  REGISTER_HEADER,
  REGISTER_LINES,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  buildWorkbook,
  listRowErrors,
  listStoredPassbooks,
} from './support.js';

const server = setUpTestServer();
let shop;

beforeAll(async () => {
  shop = await createShopWithSchemes(server);
  await createTestScheme(shop, { ...FLEXIBLE_SCHEME, name: 'Flexi' });
  await createTestScheme(shop, { ...FLEXIBLE_SCHEME, name: 'FLEXI' });
});

const INVALID_ROWS = [
  ['1,,9000000201,Monthly 11,04/09/2026,4,4000,,', 'name', 'REQUIRED'],
  [
    '2,???? ?,9000000201,Monthly 11,04/09/2026,4,4000,,',
    'name',
    'TEXT_CORRUPTED',
  ],
  [
    `3,${'U'.repeat(101)},9000000201,Monthly 11,04/09/2026,4,4000,,`,
    'name',
    'TOO_LONG',
  ],
  ['4,Uma,9.00E+09,Monthly 11,04/09/2026,4,4000,,', 'mobile', 'DIGITS_LOST'],
  ['5,Total,,Monthly 11,04/09/2026,4,4000,,', 'mobile', 'REQUIRED'],
  [
    '6,Uma,9000000201,Silver 12,04/09/2026,4,4000,,',
    'scheme',
    'SCHEME_NOT_FOUND',
  ],
  ['7,Uma,9000000201,Flexi,04/09/2026,4,4000,,', 'scheme', 'SCHEME_AMBIGUOUS'],
  [
    '8,Uma,9000000201,Monthly 11,09/24/2026,4,4000,,',
    'startDate',
    'INVALID_DATE',
  ],
  [
    '9,Uma,9000000201,Monthly 11,09/01/2027,0,0,,',
    'startDate',
    'DATE_IN_FUTURE',
  ],
  [
    '10,Uma,9000000201,Monthly 11,04/09/2026,12,12000,,',
    'instalmentsPaid',
    'INVALID_INSTALMENT_COUNT',
  ],
  [
    '11,Uma,9000000201,Monthly 11,04/09/2026,4.5,4500,,',
    'instalmentsPaid',
    'INVALID_INSTALMENT_COUNT',
  ],
  [
    '12,Uma,9000000201,Monthly 11,04/09/2026,4,4.000,,',
    'paidTotal',
    'INVALID_TOTAL',
  ],
  [
    '13,Uma,9000000201,Monthly 11,04/09/2026,4,-4000,,',
    'paidTotal',
    'INVALID_TOTAL',
  ],
  [
    '14,Uma,9000000201,Gold Weight 11,04/09/2026,4,,0.3,',
    'paidTotal',
    'REQUIRED',
  ],
  ['15,Uma,9000000201,Gold Weight 11,04/09/2026,4,4000,,', 'grams', 'REQUIRED'],
  [
    '16,Uma,9000000201,Gold Weight 11,04/09/2026,4,126000,"10,038",',
    'grams',
    'INVALID_GRAMS',
  ],
  [
    '17,Uma,9000000201,Gold Weight 11,04/09/2026,4,0.33,4000,',
    'grams',
    'GRAMS_EXCEED_TOTAL',
  ],
  [
    '18,Uma,9000000201,Monthly 11,04/09/2026,4,4000,0.3,',
    'grams',
    'GRAMS_NOT_APPLICABLE',
  ],
  [
    '19,Uma,9000000201,Monthly 11,04/09/2026,4,4000,,#REF!',
    'holderName',
    'FORMULA_ERROR',
  ],
  [
    '20,Uma,900000020,Monthly 11,04/09/2026,4,4000,,',
    'mobile',
    'INVALID_PHONE',
  ],
  [
    '1.2E+11,Uma,9000000201,Monthly 11,04/09/2026,4,4000,,',
    'passbookNumber',
    'DIGITS_LOST',
  ],
  [REGISTER_LINES[0], 'passbookNumber', 'DUPLICATE_ROW'],
  [REGISTER_LINES[0].replace('41', ''), 'name', 'DUPLICATE_ROW'],
].map(([line, column, code], index) => ({
  line,
  column,
  code,
  rowNumber: index + 3,
}));

describe.each([
  ['CSV file', csv => csv],
  ['workbook', csv => buildWorkbook(Papa.parse(csv).data)],
])('a %s with one valid row and many invalid ones', (_format, convertCsv) => {
  let response;

  beforeAll(async () => {
    const csv = buildCsv([
      REGISTER_LINES[0],
      ...INVALID_ROWS.map(({ line }) => line),
    ]);
    response = await uploadRegister(shop, await convertCsv(csv));
  });

  test('imports nothing', async () => {
    expect(await listStoredPassbooks(server, shop)).toEqual([]);
  });

  test.each(INVALID_ROWS)(
    'reports only $code in $column on row $rowNumber',
    ({ rowNumber, column, code }) => {
      const errorsOfRow = listRowErrors(response).filter(
        ([errorRowNumber]) => errorRowNumber === rowNumber,
      );

      expect(errorsOfRow).toEqual([[rowNumber, column, code]]);
    },
  );
});

test.each([
  ['no content', '', [1, null, 'HEADER_MISSING']],
  ['no header', REGISTER_LINES.join('\n'), [1, null, 'HEADER_MISSING']],
  ['only a header', REGISTER_HEADER, [1, null, 'NO_ROWS']],
  [
    'an unknown header for a required column',
    buildCsv().replace('Mobile', 'Reach'),
    [1, 'mobile', 'COLUMN_MISSING'],
  ],
  [
    'two headers for one column',
    buildCsv(REGISTER_LINES, `${REGISTER_HEADER},Phone`),
    [1, 'mobile', 'COLUMN_AMBIGUOUS'],
  ],
  [
    'an unquoted grouping comma',
    buildCsv().replace('4000', '4,000'),
    [2, null, 'EXTRA_CELLS'],
  ],
  [
    'an unclosed quote',
    buildCsv().replace('Anitha', '"Anitha'),
    [3, null, 'QUOTE_UNCLOSED'],
  ],
  [
    'a NUL character',
    buildCsv().replace('Anitha', 'Ani\0tha'),
    [3, 'holderName', 'INVALID_CHARACTERS'],
  ],
  [
    'empty lines above an invalid row',
    `\n\n${buildCsv().replace('Farida B', '')}`,
    [7, 'name', 'REQUIRED'],
  ],
  [
    'due day 31',
    buildCsv([`${REGISTER_LINES[0]},31`], `${REGISTER_HEADER},Due day`),
    [2, 'dueDay', 'INVALID_DUE_DAY'],
  ],
  [
    'a closed passbook',
    buildCsv([`${REGISTER_LINES[0]},Closed`], `${REGISTER_HEADER},Status`),
    [2, 'status', 'PASSBOOK_CLOSED'],
  ],
])(
  'a file with %s has one row error',
  async (_description, csv, expectedError) => {
    expect(listRowErrors(await uploadRegister(shop, csv))).toEqual([
      expectedError,
    ]);
  },
);

test('the response lists the first 100 errors and counts them all', async () => {
  const csv = buildCsv(Array(150).fill(INVALID_ROWS[0].line));

  const { details } = (await uploadRegister(shop, csv)).body.error;

  expect([details.rowErrors.length, details.errorCount]).toEqual([100, 150]);
});

test.each([
  [{ name: 99 }],
  [{ name: 1, mobile: 1 }],
  [{ nickname: 1 }],
  [{ name: 'Name' }],
  [[1]],
])('columnMapping %j is refused', async columnMapping => {
  const response = await uploadRegister(shop, buildCsv(), { columnMapping });

  expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
});
