import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestUser,
  createVerifiedPayment,
  fetchMembership,
} from '../../../dev/testing/fixtures.js';
import {
  buildCsv,
  createShopWithSchemes,
  REGISTER_LINES,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listRowErrors, listShopRows, listStoredPassbooks } from './support.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createShopWithSchemes(server);
});

const importLines = (lines, options) =>
  fetchBody(uploadRegister(shop, buildCsv(lines), options));

const listStoredValues = async field =>
  (await listStoredPassbooks(server, shop)).map(passbook => passbook[field]);

describe('a valid register', () => {
  test('returns its totals', async () => {
    expect(await importLines()).toMatchObject({
      createdCount: 4,
      skippedCount: 0,
      paidTotal: 141500,
      gramsAccrued: 10.079,
    });
  });

  test('creates one customer per mobile number', async () => {
    await importLines();

    expect(await listShopRows(server, shop, 'shop_customers')).toHaveLength(3);
  });

  test('stores the schedule of each passbook', async () => {
    await importLines();

    expect(await listStoredPassbooks(server, shop)).toMatchObject([
      {
        status: 'active',
        nextDueDate: '2027-01-04',
        maturityDate: '2027-08-04',
      },
      {
        status: 'active',
        nextDueDate: '2026-12-12',
        maturityDate: '2027-05-12',
      },
      {
        status: 'active',
        nextDueDate: '2027-01-28',
        maturityDate: '2027-11-30',
      },
      { status: 'completed', nextDueDate: null, maturityDate: '2027-01-20' },
    ]);
  });

  test.each(['payments', 'bills', 'notifications'])(
    'creates no %s',
    async table => {
      const previousRows = await listShopRows(server, shop, table);

      await importLines();

      expect(await listShopRows(server, shop, table)).toEqual(previousRows);
    },
  );

  test('is audited with its totals', async () => {
    await importLines();

    expect(await listShopRows(server, shop, 'audit_events')).toContainEqual(
      expect.objectContaining({
        action: 'register.imported',
        actorId: shop.owner.id,
        details: {
          createdCount: 4,
          skippedCount: 0,
          paidTotal: 141500,
          gramsAccrued: 10.079,
        },
      }),
    );
  });

  test('stores nothing in a dry run', async () => {
    await importLines(REGISTER_LINES, { dryRun: true });

    expect(await listShopRows(server, shop, 'shop_customers')).toEqual([]);
  });
});

describe('the opening balance', () => {
  test('completes a fixed scheme at ₹11,000 with 10 instalments', async () => {
    await importLines(['1,Uma,9000000201,Monthly 11,2026-02-20,10,11000,,']);

    expect(await listStoredValues('status')).toEqual(['completed']);
  });

  test('defaults to instalments × the exact instalment', async () => {
    await importLines(['1,Uma,9000000201,Monthly 11,2026-02-20,7,,,']);

    expect(await listStoredValues('paidTotal')).toEqual([7000]);
  });

  test('is the base of later payments', async () => {
    await importLines([REGISTER_LINES[0]]);
    const [membership] = await listShopRows(server, shop, 'memberships');

    await createVerifiedPayment(shop, membership);

    expect(await fetchMembership(shop, membership)).toMatchObject({
      instalmentsPaid: 5,
      paidTotal: 5000,
    });
  });
});

describe('customers', () => {
  test('relatives who share a mobile number keep their names as holders', async () => {
    await importLines([
      '1,Uma,9000000201,Monthly 11,2026-09-04,1,,,',
      '2,Ravi,9000000201,Monthly 11,2026-09-04,1,,,',
    ]);

    expect(await listStoredPassbooks(server, shop)).toMatchObject([
      { name: 'Uma', holderName: 'Uma' },
      { name: 'Uma', holderName: 'Ravi' },
    ]);
  });

  test('an existing account sees its passbook on Home', async () => {
    const customer = await createTestUser(server);

    await importLines([`1,Uma,${customer.phone},Monthly 11,2026-09-04,3,,,`]);

    expect(await fetchBody(customer.get('/home'))).toMatchObject({
      shops: [{ memberships: [{ paidTotal: 3000 }] }],
    });
  });

  test('a manager cannot import a passbook of their own', async () => {
    const csv = buildCsv([
      `1,Divya,${shop.manager.phone},Monthly 11,2026-09-04,3,,,`,
    ]);

    const response = await uploadRegister(shop, csv, { user: shop.manager });

    expect(listRowErrors(response)).toEqual([[2, 'mobile', 'OWN_MEMBERSHIP']]);
  });
});

describe('passbook numbers', () => {
  test('rows with no number are numbered past every number in the file', async () => {
    await importLines([
      ',Uma,9000000201,Monthly 11,2026-09-04,1,,,',
      '0070,Ravi,9000000202,Monthly 11,2026-09-04,1,,,',
      'G-900,Anbu,9000000203,Monthly 11,2026-09-04,1,,,',
      ',Devi,9000000204,Monthly 11,2026-09-04,1,,,',
    ]);

    expect(await listStoredValues('passbookNumber')).toEqual([
      '71',
      '0070',
      'G-900',
      '72',
    ]);
  });

  test('the next enrolment continues after the imported numbers', async () => {
    await importLines();

    const membership = await createTestMembership(server, shop, {
      schemeId: shop.fixedScheme.id,
    });

    expect(membership.passbookNumber).toBe('45');
  });
});
