import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  buildCsv,
  createShopWithSchemes,
  REGISTER_HEADER,
  REGISTER_LINES,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importIntoNewShop } from './support.js';

const server = setUpTestServer();
let cleanPassbooks;

beforeAll(async () => {
  cleanPassbooks = await importIntoNewShop(server, buildCsv());
});

const TYPED_REGISTER = `\ufeffTest Jewels, Main Road, Salem
Savings register;;Phone;9000000999

S.No;BOOK NO.;Member Name ;mobile no;Plan;Joining date;Installments Paid;Total paid (Rs.);Gold weight (g);Holder
1;41;Lakshmi  R;+91 90000 00201;MONTHLY 11;04/09/2026;4;Rs. 4,000/-;-;
2;42; Lakshmi R ;090000-00201;gold weight11;12-Jun-26;6;₹1,26,000.00;10.038 g;Anitha R
;;;;;;;;;
3;43;முருகன் ப;919000000202;Gold Weight 11;31.12.2026;1;500;.041;NA
4;44;Farida B;91234 00001;Monthly 11;20 Feb 2026;11;11,000;0;
5;;;;;;;;;
;;Grand Total;;;;22;1,41,500;10.079;`;

const TAMIL_REGISTER = `திட்டம்,பெயர்,கைபேசி எண்,சேர்ந்த தேதி,செலுத்திய தவணைகள்,கிராம்,செலுத்திய தொகை,பாஸ்புக் எண்,Holder name
Monthly 11,Lakshmi R,9000000201,04-09-2026,4,,,41,
Gold Weight 11,Lakshmi R,9000000201,12-06-2026,6,10.038,"1,26,000",42,Anitha R
Gold Weight 11,முருகன் ப,9000000202,31-12-2026,1,0.041,500,43,
Monthly 11,Farida B,9123400001,20-02-2026,11,,,44,`;

test.each([
  ['titles, a total row and typed values', TYPED_REGISTER],
  ['Tamil headers in another order', TAMIL_REGISTER],
  ['decomposed Tamil letters', TAMIL_REGISTER.normalize('NFD')],
  ['tabs', buildCsv().replaceAll(',', '\t')],
  ['vertical bars', buildCsv().replaceAll(',', '|')],
  ['mixed line endings', buildCsv().replace('\n', '\r\n')],
  [
    'a repeated header',
    buildCsv(REGISTER_LINES.toSpliced(2, 0, REGISTER_HEADER)),
  ],
  ['a footer note', `${buildCsv()}\n\nChecked by Rajan`],
  ['a date as a serial number', buildCsv().replace('2026-09-04', '46269')],
  [
    'a mobile number as a decimal',
    buildCsv().replace('9000000202', '9000000202.0'),
  ],
  [
    'a text marker before digits',
    buildCsv().replace('9000000202', "'9000000202"),
  ],
])(
  'a file with %s gives the passbooks of the clean file',
  async (_description, csv) => {
    expect(await importIntoNewShop(server, csv)).toEqual(cleanPassbooks);
  },
);

test('a customer named Total is imported', async () => {
  const csv = buildCsv(['1,Total,9000000201,Monthly 11,2026-09-04,4,4000,,']);

  expect(await importIntoNewShop(server, csv)).toMatchObject([
    { name: 'Total' },
  ]);
});

test('the optional columns are stored', async () => {
  const csv = buildCsv(
    [`${REGISTER_LINES[0]},10th,"12, Car Street",Ravi`],
    `${REGISTER_HEADER},Due day,Address,Nominee`,
  );

  expect(await importIntoNewShop(server, csv)).toMatchObject([
    { dueDay: 10, address: '12, Car Street', nomineeName: 'Ravi' },
  ]);
});

test('columnMapping maps an unknown header', async () => {
  const csv = buildCsv().replace('Paid total', 'Balance');

  expect(
    await importIntoNewShop(server, csv, { columnMapping: { paidTotal: 6 } }),
  ).toEqual(cleanPassbooks);
});

test('columnMapping ignores a detected column that is set to null', async () => {
  const passbooks = await importIntoNewShop(server, buildCsv(), {
    columnMapping: { passbookNumber: null },
  });

  expect(passbooks.map(({ passbookNumber }) => passbookNumber)).toEqual([
    '1',
    '2',
    '3',
    '4',
  ]);
});

test('the preview lists each column of the file with a sample value', async () => {
  const shop = await createShopWithSchemes(server);

  const { fileColumns } = await fetchBody(
    uploadRegister(shop, buildCsv(), { dryRun: true }),
  );

  expect(fileColumns[7]).toEqual({
    index: 7,
    header: 'Grams',
    sample: '10.038',
  });
});
