import { queryRows } from './query.js';

const BATCH_SIZE = 500;

/** Yields the rows of a query in batches, all from one snapshot. Needs a transaction. */
export async function* queryBatches(client, text, values) {
  await queryRows(
    client,
    `DECLARE batch_rows NO SCROLL CURSOR FOR ${text}`,
    values,
  );
  let rows;
  do {
    rows = await queryRows(client, `FETCH ${BATCH_SIZE} FROM batch_rows`);
    yield rows;
  } while (rows.length === BATCH_SIZE);
  await queryRows(client, 'CLOSE batch_rows');
}
