// Builds and uploads register files.
import {
  createTestScheme,
  createTestShop,
  FIXED_SCHEME,
  GOLD_SCHEME,
} from './fixtures.js';

export const REGISTER_HEADER =
  'Passbook number,Name,Mobile,Scheme,Start date,Instalments paid,Paid total,Grams,Holder name';

/** Four passbooks of three customers, with ₹1,41,500 and 10.079 g in total. */
export const REGISTER_LINES = [
  '41,Lakshmi R,9000000201,Monthly 11,2026-09-04,4,4000,,',
  '42,Lakshmi R,9000000201,Gold Weight 11,2026-06-12,6,126000,10.038,Anitha R',
  '43,முருகன் ப,9000000202,Gold Weight 11,2026-12-31,1,500,0.041,',
  '44,Farida B,9123400001,Monthly 11,2026-02-20,11,11000,,',
];

export const buildCsv = (lines = REGISTER_LINES, header = REGISTER_HEADER) =>
  [header, ...lines].join('\n');

export const createShopWithSchemes = async server => {
  const shop = await createTestShop(server);
  const fixedScheme = await createTestScheme(shop, FIXED_SCHEME);
  await createTestScheme(shop, GOLD_SCHEME);
  return { ...shop, fixedScheme };
};

/** content is a string or a Buffer. Returns a supertest request. */
export const uploadRegister = (
  shop,
  content,
  { user = shop.owner, dryRun = false, columnMapping = {} } = {},
) =>
  user
    .post('/imports')
    .field({
      shopId: shop.id,
      dryRun,
      columnMapping: JSON.stringify(columnMapping),
    })
    .attach('file', Buffer.from(content), 'register');
