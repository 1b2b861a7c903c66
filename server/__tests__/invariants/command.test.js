import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { seedDemoData } from '../../../dev/seed/seedDemoData.js';
import { createTestShop } from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../checkInvariants.js', import.meta.url),
);

const runCommand = databaseUrl =>
  spawnSync(process.execPath, [COMMAND_PATH], {
    env: { DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });

describe('with the demo data', () => {
  const server = setUpTestServer();

  test('the command finds no violation and exits with 0', async () => {
    await seedDemoData(server.context);

    expect(runCommand(server.context.config.databaseUrl)).toMatchObject({
      status: 0,
      stdout: 'Violations: 0\n',
    });
  }, 180000);
});

describe('with corrupted data', () => {
  const server = setUpTestServer();

  test('the command names the violation and exits with 1', async () => {
    const { pool, config } = server.context;
    const { id } = await createTestShop(server);
    await pool.query('INSERT INTO bill_counters VALUES ($1, 2027, 1)', [id]);

    expect(runCommand(config.databaseUrl)).toMatchObject({
      status: 1,
      stdout: `billSequence: shopId=${id}, year=2027 has bill counter 1, expected 0\nViolations: 1\n`,
    });
  });
});

test('the command exits with 2 without DATABASE_URL', () => {
  expect(runCommand(undefined)).toMatchObject({
    status: 2,
    stderr: 'Cannot check the invariants. DATABASE_URL is required\n',
  });
});
