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

export const insertScheme = (client, shopId, scheme) =>
  queryRow(
    client,
    `INSERT INTO schemes (shop_id, name, type, instalment, min_instalment, months, bonus_rule,
       bonus_percent, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${SCHEME_COLUMNS}`,
    [
      shopId,
      scheme.name,
      scheme.type,
      scheme.instalment,
      scheme.minInstalment,
      scheme.months,
      scheme.bonusRule,
      scheme.bonusPercent ?? 0,
      scheme.status ?? 'active',
    ],
  );
