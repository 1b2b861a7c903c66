import { queryRows } from '../../db/query.js';

/** Must precede every other statement of the transaction. */
export const startReadOnlySnapshot = async client => {
  await queryRows(
    client,
    'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
  );
  // Plans each cursor for all of its rows. The default favors the first tenth.
  await queryRows(client, 'SET LOCAL cursor_tuple_fraction = 1');
};
