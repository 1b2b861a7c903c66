import JSZip from 'jszip';
import {
  buildCsv,
  createShopWithSchemes,
  REGISTER_HEADER,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildWorkbook, importIntoNewShop, listRowErrors } from './support.js';

const server = setUpTestServer();
let cleanPassbooks;

beforeAll(async () => {
  cleanPassbooks = await importIntoNewShop(server, buildCsv());
});

// prettier-ignore
const ROWS = [
  REGISTER_HEADER.split(','),
  [41, 'Lakshmi R', 9000000201, 'Monthly 11', new Date('2026-09-04'), 4, 4000],
  [42, 'Lakshmi R', 9000000201, 'Gold Weight 11', new Date('2026-06-12'), 6, 126000, 10.038, 'Anitha R'],
  [43, 'முருகன் ப', 919000000202, 'Gold Weight 11', new Date('2026-12-31'), 1, 500, 0.041],
  [44, 'Farida B', 9123400001, 'Monthly 11', new Date('2026-02-20'), 11, 11000],
];

const setCell = (address, value, numFmt) => worksheet => {
  Object.assign(worksheet.getCell(address), { value, numFmt });
};

const selectDate1904 = ({ workbook }) => {
  workbook.properties.date1904 = true;
};

const addMergedTitle = worksheet => {
  worksheet.insertRows(1, [['Test Jewels'], []]);
  worksheet.mergeCells('A1:I2');
};

test.each([
  ['number and date cells', undefined],
  ['a formula', setCell('G2', { formula: 'F2*1000', result: 4000 })],
  [
    'an unrounded formula for grams',
    setCell('H4', { formula: 'G4/12300', result: 0.0406504065 }),
  ],
  [
    'a formula that returns empty text',
    setCell('I2', { formula: '""', result: '' }),
  ],
  [
    'a formula that returns a date',
    setCell('E2', { formula: 'DATE(2026,9,4)', result: 46269 }, 'dd/mm/yyyy'),
  ],
  ['a floating-point error', setCell('H3', 10.038000000000002)],
  [
    'rich text',
    setCell('B5', {
      richText: [{ text: 'Farida ', font: { bold: true } }, { text: 'B' }],
    }),
  ],
  [
    'a hyperlink',
    setCell('C5', { text: '91234 00001', hyperlink: 'tel:9123400001' }),
  ],
  ['a date with no date format', setCell('E2', 46269)],
  [
    'a date with a late time of day',
    setCell('E2', new Date('2026-09-04T23:30:00Z')),
  ],
  ['a rupee number format', setCell('G2', 4000, '\\R\\s\\.#,##0')],
  ['the 1904 date system', selectDate1904],
  ['a merged title', addMergedTitle],
  [
    'a name merged over two passbooks',
    worksheet => worksheet.mergeCells('B2:B3'),
  ],
  [
    'a total row',
    worksheet =>
      worksheet.addRow([
        'Total',
        '',
        '',
        '',
        '',
        '',
        { formula: 'SUM(G2:G5)', result: 141500 },
      ]),
  ],
  [
    'a sheet of notes',
    ({ workbook }) =>
      workbook.addWorksheet('Notes').addRow(['Checked by Rajan']),
  ],
  [
    'a hidden copy',
    ({ workbook }) =>
      workbook.addWorksheet('Old', { state: 'hidden' }).addRows(ROWS),
  ],
])(
  'a workbook with %s gives the passbooks of the clean file',
  async (_description, editWorksheet) => {
    const workbook = await buildWorkbook(ROWS, editWorksheet);

    expect(await importIntoNewShop(server, workbook)).toEqual(cleanPassbooks);
  },
);

test('the 1904 date system is recognized as LibreOffice writes it', async () => {
  const archive = await JSZip.loadAsync(
    await buildWorkbook(ROWS, selectDate1904),
  );
  const xml = await archive.file('xl/workbook.xml').async('string');
  archive.file(
    'xl/workbook.xml',
    xml.replace('date1904="1"', 'date1904="true"'),
  );

  const passbooks = await importIntoNewShop(
    server,
    await archive.generateAsync({ type: 'nodebuffer' }),
  );

  expect(passbooks).toEqual(cleanPassbooks);
});

test('a comment part that exceljs cannot read is ignored', async () => {
  const workbook = await buildWorkbook(ROWS, worksheet => {
    worksheet.getCell('B2').note = 'Pays on Fridays';
  });
  const archive = await JSZip.loadAsync(workbook);
  archive.file('xl/comments1.xml', '<x:comments xmlns:x="urn:example"/>');

  const passbooks = await importIntoNewShop(
    server,
    await archive.generateAsync({ type: 'nodebuffer' }),
  );

  expect(passbooks).toEqual(cleanPassbooks);
});

test('a formula that returns 0 is not blank', async () => {
  const workbook = await buildWorkbook(
    ROWS,
    setCell('G2', { formula: '0*1', result: 0 }),
  );

  const [passbook] = await importIntoNewShop(server, workbook);

  expect(passbook.paidTotal).toBe(0);
});

test('a passbook number keeps the leading zeros of its number format', async () => {
  const workbook = await buildWorkbook(ROWS, setCell('A2', 41, '0000'));

  const [passbook] = await importIntoNewShop(server, workbook);

  expect(passbook.passbookNumber).toBe('0041');
});

test.each([
  [
    'an error value',
    setCell('G2', { error: '#N/A' }),
    [2, 'paidTotal', 'FORMULA_ERROR'],
  ],
  [
    'a formula that was never calculated',
    setCell('G2', { formula: 'F2*900' }),
    [2, 'paidTotal', 'FORMULA_ERROR'],
  ],
  [
    'an amount merged over two passbooks',
    worksheet => worksheet.mergeCells('G2:G3'),
    [3, 'paidTotal', 'CELL_MERGED'],
  ],
  [
    'a date in place of a count',
    setCell('F2', new Date('2026-11-04')),
    [2, 'instalmentsPaid', 'INVALID_INSTALMENT_COUNT'],
  ],
  [
    'passbooks on two sheets',
    ({ workbook }) => workbook.addWorksheet('More').addRow(ROWS[1]),
    [1, null, 'MULTIPLE_SHEETS'],
  ],
])(
  'a workbook with %s has one row error',
  async (_description, editWorksheet, expectedError) => {
    const shop = await createShopWithSchemes(server);

    const response = await uploadRegister(
      shop,
      await buildWorkbook(ROWS, editWorksheet),
    );

    expect(listRowErrors(response)).toEqual([expectedError]);
  },
);
