import { setTimeout as delay } from 'node:timers/promises';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  buildCsv,
  createShopWithSchemes,
  REGISTER_LINES,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { queryRows } from '../../src/db/query.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listRowErrors, listShopRows } from './support.js';

const server = setUpTestServer();
let shop;

const importLines = lines => fetchBody(uploadRegister(shop, buildCsv(lines)));

const waitForBlockedConnections = async expectedCount => {
  let blockedConnections = [];
  while (blockedConnections.length < expectedCount) {
    await delay(20);
    blockedConnections = await queryRows(
      server.context.pool,
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  }
};

beforeEach(async () => {
  shop = await createShopWithSchemes(server);
});

describe('a repeated import', () => {
  test('skips rows that match by passbook number', async () => {
    await importLines();

    expect(await importLines()).toMatchObject({
      createdCount: 0,
      skippedCount: 4,
      paidTotal: 0,
    });
  });

  test('skips namesakes with no passbook number', async () => {
    const lines = [
      ',Uma,9000000201,Monthly 11,2026-09-04,1,,,',
      ',Uma,9000000202,Monthly 11,2026-09-04,2,,,',
    ];
    await importLines(lines);

    expect(await importLines(lines)).toMatchObject({
      createdCount: 0,
      skippedCount: 2,
    });
  });

  test.each([
    ['mobile', '41,Lakshmi R,9000000209,Monthly 11,2026-09-04,4,4000,,'],
    ['mobile', ',lakshmi  r,9000000209,Monthly 11,2026-09-04,4,4000,,'],
    ['scheme', '41,Lakshmi R,9000000201,Gold Weight 11,2026-09-04,4,4000,0,'],
    [
      'instalmentsPaid',
      '41,Lakshmi R,9000000201,Monthly 11,2026-09-04,3,4000,,',
    ],
    ['paidTotal', '041,Lakshmi R,9000000201,Monthly 11,2026-09-04,4,4500,,'],
    ['grams', '43,முருகன் ப,9000000202,Gold Weight 11,2026-12-31,1,500,0.042,'],
  ])('names a difference in %s for "%s"', async (column, line) => {
    await importLines();

    const response = await uploadRegister(shop, buildCsv([line]));

    expect(listRowErrors(response)).toEqual([
      [2, column, 'DIFFERS_FROM_EXISTING'],
    ]);
  });

  test('with one differing row adds none of the new customers', async () => {
    await importLines([REGISTER_LINES[0].replace('4000', '4500')]);

    const response = await uploadRegister(shop, buildCsv());

    expect(getOutcome(response)).toBe('400 IMPORT_INVALID');
    expect(await listShopRows(server, shop, 'shop_customers')).toHaveLength(1);
  });

  test('in parallel creates each passbook once', async () => {
    // The table lock holds both transactions open until they overlap.
    const client = await server.context.pool.connect();
    await client.query('BEGIN; LOCK TABLE passbook_counters');
    const imports = Promise.all([importLines(), importLines()]);
    await waitForBlockedConnections(2);
    await client.query('COMMIT');
    client.release();

    const results = await imports;

    expect(results.map(({ createdCount }) => createdCount).sort()).toEqual([
      0, 4,
    ]);
  });
});
