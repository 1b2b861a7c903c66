import { queryRow, queryRows } from '../src/db/query.js';
import { runInTransaction } from '../src/db/transaction.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

test('each row has its own values under camelCase keys', async () => {
  const rows = await queryRows(
    server.context.pool,
    'SELECT generate_series(1, 2) AS rate_22k',
  );

  expect(rows).toEqual([{ rate22k: 1 }, { rate22k: 2 }]);
});

test('a connection reuses one plan for all values of a statement', async () => {
  const text = 'SELECT id FROM users WHERE phone = $1';

  const planCounts = await runInTransaction(
    server.context.pool,
    async client => {
      await queryRows(client, text, ['+919000000001']);
      await queryRows(client, text, ['+919000000002']);
      return queryRow(
        client,
        'SELECT generic_plans, custom_plans FROM pg_prepared_statements WHERE statement = $1',
        [text],
      );
    },
  );

  expect(planCounts).toEqual({ genericPlans: 2, customPlans: 0 });
});
