import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

const SCHEME_COLUMNS = `id, shop_id, name, type, instalment, min_instalment, months, bonus_rule,
  bonus_percent, status`;

export const getScheme = async (db, schemeId) =>
  requireRow(
    await queryRow(db, `SELECT ${SCHEME_COLUMNS} FROM schemes WHERE id = $1`, [
      schemeId,
    ]),
    `schemeId=${schemeId}`,
  );

export const listActiveSchemes = (db, shopId) =>
  queryRows(
    db,
    `SELECT ${SCHEME_COLUMNS} FROM schemes
     WHERE shop_id = $1 AND status = 'active' ORDER BY sort_key`,
    [shopId],
  );

/** Lists active schemes before archived ones. */
export const listSchemes = (
  db,
  shopId,
  statuses,
  { cursor = ['active', 0], limit },
) =>
  queryRows(
    db,
    `SELECT ${SCHEME_COLUMNS}, json_build_array(status, sort_key) AS cursor FROM schemes
     WHERE shop_id = $1 AND status = ANY($2) AND (status, sort_key) > ($4, $5)
     ORDER BY status, sort_key LIMIT $3`,
    [shopId, statuses, limit + 1, ...cursor],
  );

export const lockScheme = (client, schemeId) =>
  queryRow(
    client,
    `SELECT ${SCHEME_COLUMNS} FROM schemes WHERE id = $1 FOR NO KEY UPDATE`,
    [schemeId],
  );

const WRITABLE_COLUMNS =
  'name, type, instalment, min_instalment, months, bonus_rule, bonus_percent, status';

const listWritableValues = scheme => [
  scheme.name,
  scheme.type,
  scheme.instalment,
  scheme.minInstalment,
  scheme.months,
  scheme.bonusRule,
  scheme.bonusPercent ?? 0,
  scheme.status ?? 'active',
];

export const insertScheme = (client, shopId, scheme) =>
  queryRow(
    client,
    `INSERT INTO schemes (shop_id, ${WRITABLE_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${SCHEME_COLUMNS}`,
    [shopId, ...listWritableValues(scheme)],
  );

export const updateScheme = (client, schemeId, scheme) =>
  queryRow(
    client,
    `UPDATE schemes SET (${WRITABLE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9)
     WHERE id = $1 RETURNING ${SCHEME_COLUMNS}`,
    [schemeId, ...listWritableValues(scheme)],
  );
