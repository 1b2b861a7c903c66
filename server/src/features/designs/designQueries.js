import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';
import { createQueryValues } from '../../db/queryValues.js';
import { joinConditions } from '../../db/sqlFragments.js';

// These fragments take the reader's user id in $1 and today's date in $2.
export const DESIGN_TABLES = 'designs d JOIN shops s ON s.id = d.shop_id';

export const IS_PUBLISHED = `(s.archived_at IS NULL
  AND (d.kind = 'arrival' OR $2::date BETWEEN d.valid_from AND d.valid_to))`;

export const DESIGN_COLUMNS = `
  d.id, d.shop_id, d.kind, d.title, d.weight_g, d.purity, d.price_note, d.valid_from, d.valid_to,
  s.name AS shop_name, s.phone AS shop_phone, ${IS_PUBLISHED} AS is_published,
  ARRAY(SELECT '/images/' || image_id FROM design_images WHERE design_id = d.id ORDER BY position)
    AS image_urls,
  EXISTS (SELECT FROM favourites WHERE design_id = d.id AND user_id = $1) AS is_favourite`;

/** reader is { userId, today }. */
export const getDesign = async (db, reader, designId) =>
  requireRow(
    await queryRow(
      db,
      `SELECT ${DESIGN_COLUMNS} FROM ${DESIGN_TABLES} WHERE d.id = $3`,
      [reader.userId, reader.today, designId],
    ),
    `designId=${designId}`,
  );

export const listDesigns = (db, reader, filters) => {
  const { shopId, kind, includeUnpublished, cursor, limit } = filters;
  const { values, addValue } = createQueryValues([reader.userId, reader.today]);
  const condition = joinConditions([
    `d.shop_id = ${addValue(shopId)}`,
    kind && `d.kind = ${addValue(kind)}`,
    !includeUnpublished && IS_PUBLISHED,
    cursor !== undefined && `d.sort_key < ${addValue(cursor)}`,
  ]);
  return queryRows(
    db,
    `SELECT ${DESIGN_COLUMNS}, d.sort_key AS cursor FROM ${DESIGN_TABLES}
     WHERE ${condition} ORDER BY d.sort_key DESC LIMIT ${addValue(limit + 1)}`,
    values,
  );
};

export const lockDesign = (client, designId) =>
  queryRows(client, 'SELECT FROM designs WHERE id = $1 FOR NO KEY UPDATE', [
    designId,
  ]);

const listFieldValues = design => [
  design.kind,
  design.title,
  design.weightG,
  design.purity,
  design.priceNote,
  design.validFrom,
  design.validTo,
];

export const insertDesign = (client, shopId, design) =>
  queryRow(
    client,
    `INSERT INTO designs (shop_id, kind, title, weight_g, purity, price_note, valid_from, valid_to)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [shopId, ...listFieldValues(design)],
  );

export const updateDesign = (client, designId, design) =>
  queryRows(
    client,
    `UPDATE designs SET kind = $2, title = $3, weight_g = $4, purity = $5, price_note = $6,
       valid_from = $7, valid_to = $8
     WHERE id = $1`,
    [designId, ...listFieldValues(design)],
  );

export const replaceDesignImages = async (client, designId, imageIds) => {
  await queryRows(client, 'DELETE FROM design_images WHERE design_id = $1', [
    designId,
  ]);
  await queryRows(
    client,
    `INSERT INTO design_images (design_id, image_id, position)
     SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`,
    [designId, imageIds],
  );
};

export const deleteDesign = (db, designId) =>
  queryRows(db, 'DELETE FROM designs WHERE id = $1', [designId]);
