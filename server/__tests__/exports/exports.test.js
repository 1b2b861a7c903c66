import ExcelJS from 'exceljs';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createTestMembership,
  createVerifiedPayment,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  buildCsv,
  createShopWithSchemes,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import {
  importIntoNewShop,
  listRowErrors,
  listStoredPassbooks,
} from '../imports/support.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createShopWithSchemes(server);
});

const downloadFile = (path, query) =>
  fetchBody(
    shop.owner.get(path, { shopId: shop.id, ...query }).responseType('blob'),
  );

/** Returns the rows below the header, as objects keyed by header. */
const downloadRecords = async (path, query) => {
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    await downloadFile(path, query),
  );
  const [headers, ...rows] = workbook.worksheets[0]
    .getSheetValues()
    .slice(1)
    .map(values => values.slice(1));
  return rows.map(row =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
};

const enrolCustomer = fields =>
  createTestMembership(server, shop, {
    schemeId: shop.fixedScheme.id,
    ...fields,
  });

const createClosedMembership = async () => {
  const membership = await enrolCustomer();
  await fetchBody(
    shop.owner.post(`/memberships/${membership.id}/close`, {
      settlementType: 'refund',
    }),
  );
};

describe('the membership export', () => {
  test.each(['en', 'ta'])(
    'in %s imports into a new shop with the same balances',
    async locale => {
      await fetchBody(uploadRegister(shop, buildCsv()));
      await createVerifiedPayment(
        shop,
        await enrolCustomer({
          holderName: '=1+1',
          nomineeName: 'கௌரி',
          dueDay: 15,
        }),
      );

      const workbook = await downloadFile('/exports/memberships', { locale });

      expect(await importIntoNewShop(server, workbook)).toEqual(
        await listStoredPassbooks(server, shop),
      );
    },
  );

  test('has number and date cells', async () => {
    await fetchBody(uploadRegister(shop, buildCsv()));

    const records = await downloadRecords('/exports/memberships');

    expect(records[1]).toMatchObject({
      'Start date': new Date('2026-06-12'),
      'Paid total': 126000,
      Grams: 10.038,
    });
  });

  test.each(['=1+1', '<b>A&B</b>', '007'])(
    'keeps the name %s as text',
    async holderName => {
      await enrolCustomer({ holderName });

      expect(await downloadRecords('/exports/memberships')).toMatchObject([
        { 'Holder name': holderName },
      ]);
    },
  );

  test('has every row of several batches', async () => {
    const lines = Array.from(
      { length: 1000 },
      (_, index) => `${index + 1},Uma,9000000201,Monthly 11,2026-09-04,1,,,`,
    );
    await fetchBody(uploadRegister(shop, buildCsv(lines)));

    expect(await downloadRecords('/exports/memberships')).toHaveLength(1000);
  });

  test('omits closed memberships by default', async () => {
    await createClosedMembership();

    expect(await downloadRecords('/exports/memberships')).toEqual([]);
  });

  test.each(['en', 'ta'])(
    'in %s marks a closed membership so that an import refuses it',
    async locale => {
      await createClosedMembership();
      const workbook = await downloadFile('/exports/memberships', {
        locale,
        includeClosed: true,
      });

      const response = await uploadRegister(
        await createShopWithSchemes(server),
        workbook,
      );

      expect(listRowErrors(response)).toEqual([
        [2, 'status', 'PASSBOOK_CLOSED'],
      ]);
    },
  );
});

describe('the payment export', () => {
  test('counts only verified payments as collected', async () => {
    const membership = await enrolCustomer();
    await createVerifiedPayment(shop, membership);
    await createPendingPayment(shop, membership);

    const records = await downloadRecords('/exports/payments', {
      from: '2027-01-08',
      to: '2027-01-08',
    });

    expect(records).toMatchObject([
      { Amount: 1000, Status: 'Verified', Collected: 1000 },
      { Amount: 1000, Status: 'Pending', Collected: undefined },
    ]);
  });

  test('includes both ends of the date range', async () => {
    const membership = await enrolCustomer();
    await setClock(server, '2027-01-12T11:00:00+05:30');
    for (const paymentDate of [
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
      '2027-01-11',
    ]) {
      await createPendingPayment(shop, membership, { paymentDate });
    }

    const records = await downloadRecords('/exports/payments', {
      from: '2027-01-09',
      to: '2027-01-10',
    });

    expect(records.map(record => record['Payment date'])).toEqual([
      new Date('2027-01-09'),
      new Date('2027-01-10'),
    ]);
  });

  test('refuses a range that ends before it starts', async () => {
    const response = await shop.owner.get('/exports/payments', {
      shopId: shop.id,
      from: '2027-01-08',
      to: '2027-01-07',
    });

    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
  });
});

test.each(['en', 'ta'])(
  'the import finds the required columns in the %s template',
  async locale => {
    const template = await downloadFile('/imports/template', { locale });

    expect(listRowErrors(await uploadRegister(shop, template))).toEqual([
      [1, null, 'NO_ROWS'],
    ]);
  },
);

test('overlapping exports each get a complete file', async () => {
  await fetchBody(uploadRegister(shop, buildCsv()));

  const files = await Promise.all([
    downloadRecords('/exports/memberships'),
    downloadRecords('/exports/memberships'),
  ]);

  expect(files.map(records => records.length)).toEqual([4, 4]);
});
