import { queryRow, queryRows } from '../../db/query.js';

const GOLD_RATE_COLUMNS = 'shop_id, date, rate_22k, rate_24k, set_by, set_at';

export const findGoldRate = (db, shopId, date) =>
  queryRow(
    db,
    `SELECT ${GOLD_RATE_COLUMNS} FROM gold_rates WHERE shop_id = $1 AND date = $2`,
    [shopId, date],
  );

/** Lists the rates on or before endDate, newest first. */
export const listGoldRates = (
  db,
  { shopId, endDate, cursor = 'infinity', limit },
) =>
  queryRows(
    db,
    `SELECT date, rate_22k, rate_24k, date AS cursor FROM gold_rates
     WHERE shop_id = $1 AND date <= $2 AND date < $3
     ORDER BY date DESC LIMIT $4`,
    [shopId, endDate, cursor, limit + 1],
  );

export const upsertGoldRate = (
  client,
  { shopId, date, rate22k, rate24k, setBy, setAt },
) =>
  queryRow(
    client,
    `INSERT INTO gold_rates (shop_id, date, rate_22k, rate_24k, set_by, set_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (shop_id, date) DO UPDATE
       SET rate_22k = $3, rate_24k = $4, set_by = $5, set_at = $6
     RETURNING ${GOLD_RATE_COLUMNS}`,
    [shopId, date, rate22k, rate24k, setBy, setAt],
  );
