import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

// An unused image stays this long, because its form may not be saved yet.
const RETENTION = "interval '24 hours'";

const IS_UNUSED = `
  NOT EXISTS (SELECT FROM design_images WHERE image_id = i.id)
  AND NOT EXISTS (SELECT FROM shops WHERE logo_url = '/images/' || i.id)`;

export const insertImage = (db, image) =>
  queryRow(
    db,
    `INSERT INTO images (full_size, thumbnail, uploaded_by, created_at) VALUES ($1, $2, $3, $4)
     RETURNING id, '/images/' || id AS url`,
    [image.fullSize, image.thumbnail, image.uploadedBy, image.createdAt],
  );

export const getImageContent = async (db, imageId, { isThumbnail }) => {
  const row = await queryRow(
    db,
    `SELECT CASE WHEN $2 THEN thumbnail ELSE full_size END AS content
     FROM images WHERE id = $1`,
    [imageId, isThumbnail],
  );
  return requireRow(row, `imageId=${imageId}`).content;
};

/** Returns the images that exist, and blocks their deletion until the transaction ends. */
export const lockImages = (client, imageUrls) =>
  queryRows(
    client,
    `SELECT i.id FROM unnest($1::text[]) WITH ORDINALITY AS urls (url, position)
     JOIN images i ON i.id = replace(urls.url, '/images/', '')::uuid
     ORDER BY urls.position FOR KEY SHARE OF i`,
    [imageUrls],
  );

/** Deletes userId's recent unused images, except for the newest keptCount. */
export const deleteExcessUploads = (db, { userId, keptCount, now }) =>
  queryRows(
    db,
    `DELETE FROM images WHERE id IN (
       SELECT id FROM images WHERE id IN (
         SELECT id FROM images i
         WHERE uploaded_by = $1 AND created_at >= $2::timestamptz - ${RETENTION} AND ${IS_UNUSED}
         ORDER BY created_at DESC OFFSET $3)
       FOR UPDATE SKIP LOCKED)`,
    [userId, now, keptCount],
  );

export const deleteUnusedImages = (db, now) =>
  queryRows(
    db,
    `DELETE FROM images WHERE id IN (
       SELECT id FROM images i
       WHERE created_at < $1::timestamptz - ${RETENTION} AND ${IS_UNUSED}
       FOR UPDATE SKIP LOCKED)`,
    [now],
  );
