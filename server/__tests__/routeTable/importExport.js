import { buildCsv, REGISTER_LINES } from '../../../dev/testing/registers.js';
import { MANAGEMENT } from '../support/callers.js';

export default [
  {
    route: 'POST /imports',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      body: { shopId: shop.id, dryRun: 'false', columnMapping: '{"name":1}' },
      file: {
        buffer: Buffer.from(buildCsv([REGISTER_LINES[0]])),
        fileName: 'register.csv',
      },
    }),
  },
  {
    route: 'GET /imports/template',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({ query: { shopId: shop.id, locale: 'ta' } }),
  },
  {
    route: 'GET /exports/memberships',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      query: { shopId: shop.id, locale: 'ta', includeClosed: true },
    }),
  },
  {
    route: 'GET /exports/payments',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      query: {
        shopId: shop.id,
        locale: 'ta',
        from: '2027-01-01',
        to: '2027-01-08',
      },
    }),
  },
];
