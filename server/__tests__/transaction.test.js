import { queryRows } from '../src/db/query.js';
import { deferUntilCommit, runInTransaction } from '../src/db/transaction.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() =>
  server.context.pool.query(`
    DROP TABLE IF EXISTS entries;
    CREATE TABLE entries (position serial, name text UNIQUE)`),
);

const insertEntry = (client, name) =>
  queryRows(client, 'INSERT INTO entries (name) VALUES ($1)', [name]);

const listEntries = () =>
  queryRows(server.context.pool, 'SELECT name FROM entries ORDER BY position');

const insertEntries = ({ deferredName, immediateName }) =>
  runInTransaction(server.context.pool, async client => {
    deferUntilCommit(client, () => insertEntry(client, deferredName));
    await insertEntry(client, immediateName);
  });

test('a deferred statement runs last and is committed', async () => {
  await insertEntries({ deferredName: 'second', immediateName: 'first' });

  expect(await listEntries()).toEqual([{ name: 'first' }, { name: 'second' }]);
});

test('a failed deferred statement rolls back the whole transaction', async () => {
  await expect(
    insertEntries({ deferredName: 'same', immediateName: 'same' }),
  ).rejects.toThrow('duplicate key');

  expect(await listEntries()).toEqual([]);
});
