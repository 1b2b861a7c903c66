import JSZip from 'jszip';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  buildCsv,
  createShopWithSchemes,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildWorkbook } from './support.js';

const MEGABYTE = 1024 * 1024;

const server = setUpTestServer();
let shop;

beforeAll(async () => {
  shop = await createShopWithSchemes(server);
});

const generateCsv = rowCount =>
  buildCsv(
    Array.from(
      { length: rowCount },
      (_, index) => `,Uma,${9100000000 + index},Monthly 11,04/09/2026,1,1000,,`,
    ),
  );

const buildArchive = (path, content) =>
  new JSZip()
    .file(path, content)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });

test('30,000 rows are imported', async () => {
  const result = await fetchBody(uploadRegister(shop, generateCsv(30000)));

  expect(result).toMatchObject({ createdCount: 30000, paidTotal: 30000000 });
});

test.each([
  [
    '500,001 cells',
    () =>
      buildArchive('xl/worksheets/sheet1.xml', '<c r="A1"/>'.repeat(500001)),
  ],
  ['30,001 rows', () => generateCsv(30001)],
  ['more than 10 MB', () => Buffer.alloc(10 * MEGABYTE + 1, 'a')],
  ['40,000 workbook rows', () => buildWorkbook(Array(40000).fill([1]))],
  [
    '50 MB of compressed text',
    () =>
      buildArchive('xl/sharedStrings.xml', Buffer.alloc(50 * MEGABYTE, 'a')),
  ],
])('a file of %s is too large', async (_description, buildFile) => {
  const response = await uploadRegister(shop, await buildFile());

  expect(getOutcome(response)).toBe('413 IMPORT_TOO_LARGE');
});

test.each([
  ['UTF-16', Buffer.from(`\ufeff${buildCsv()}`, 'utf16le')],
  ['Latin-1', Buffer.from('Name\nRené', 'latin1')],
])('a %s file is refused as not UTF-8', async (_encoding, content) => {
  expect(getOutcome(await uploadRegister(shop, content))).toBe(
    '400 IMPORT_NOT_UTF8',
  );
});

test.each([
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  [
    'a truncated workbook',
    async () => (await buildWorkbook([['Name']])).subarray(0, 900),
  ],
  ['a Word document', () => buildArchive('word/document.xml', '<document/>')],
])('%s is refused as unreadable', async (_description, buildFile) => {
  const response = await uploadRegister(shop, await buildFile());

  expect(getOutcome(response)).toBe('400 IMPORT_FILE_UNREADABLE');
});
