import { queryRows } from '../../db/query.js';
import {
  DESIGN_COLUMNS,
  DESIGN_TABLES,
  IS_PUBLISHED,
} from './designQueries.js';

export const listFavourites = (
  db,
  reader,
  { cursor = Number.MAX_SAFE_INTEGER, limit },
) =>
  queryRows(
    db,
    `SELECT ${DESIGN_COLUMNS}, f.sort_key AS cursor
     FROM ${DESIGN_TABLES} JOIN favourites f ON f.design_id = d.id
     WHERE f.user_id = $1 AND ${IS_PUBLISHED} AND f.sort_key < $3
     ORDER BY f.sort_key DESC LIMIT $4`,
    [reader.userId, reader.today, cursor, limit + 1],
  );

/** Inserts nothing if the favourite exists or a concurrent request deletes the design. */
export const insertFavourite = (db, { userId, designId, savedAt }) =>
  queryRows(
    db,
    `INSERT INTO favourites (user_id, design_id, saved_at)
     SELECT $1, id, $3 FROM designs WHERE id = $2 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId, designId, savedAt],
  );

export const deleteFavourite = (db, userId, designId) =>
  queryRows(
    db,
    'DELETE FROM favourites WHERE user_id = $1 AND design_id = $2',
    [userId, designId],
  );
