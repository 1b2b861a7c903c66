import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

const STORED_COLUMNS = `
  s.id, s.name, s.code, s.owner_id, s.logo_url, s.gstin, s.phone, s.address, s.upi_id,
  s.online_pay_enabled, s.created_at, s.archived_at`;

/** The columns of shops aliased as s, with the latest gold rate up to the date in $1. */
export const SHOP_COLUMNS = `
  ${STORED_COLUMNS},
  (SELECT json_build_object('date', g.date, 'rate22k', g.rate_22k, 'rate24k', g.rate_24k)
   FROM gold_rates g WHERE g.shop_id = s.id AND g.date <= $1
   ORDER BY g.date DESC LIMIT 1) AS gold_rate`;

export const getShop = async (db, shopId, today) =>
  requireRow(
    await queryRow(db, `SELECT ${SHOP_COLUMNS} FROM shops s WHERE s.id = $2`, [
      today,
      shopId,
    ]),
    `shopId=${shopId}`,
  );

export const findShopByCode = (db, code, today) =>
  queryRow(
    db,
    `SELECT ${SHOP_COLUMNS} FROM shops s WHERE s.code = $2 AND s.archived_at IS NULL`,
    [today, code],
  );

export const lockShop = (client, shopId) =>
  queryRow(
    client,
    `SELECT ${STORED_COLUMNS} FROM shops s WHERE id = $1 FOR NO KEY UPDATE`,
    [shopId],
  );

/** FOR KEY SHARE conflicts only with lockOwnedShops, which precedes archiving. */
export const lockShopKey = (client, shopId) =>
  queryRow(
    client,
    'SELECT id, archived_at FROM shops WHERE id = $1 FOR KEY SHARE',
    [shopId],
  );

const listSettingValues = shop => [
  shop.name,
  shop.logoUrl,
  shop.gstin,
  shop.phone,
  shop.address,
  shop.upiId,
  shop.onlinePayEnabled ?? false,
];

/** Returns null if shop.code is taken. */
export const insertShop = (client, shop) =>
  queryRow(
    client,
    `INSERT INTO shops (code, owner_id, created_at, name, logo_url, gstin, phone, address,
       upi_id, online_pay_enabled)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (code) DO NOTHING RETURNING id`,
    [shop.code, shop.ownerId, shop.createdAt, ...listSettingValues(shop)],
  );

export const updateShop = (client, shop) =>
  queryRows(
    client,
    `UPDATE shops SET name = $2, logo_url = $3, gstin = $4, phone = $5, address = $6,
       upi_id = $7, online_pay_enabled = $8
     WHERE id = $1`,
    [shop.id, ...listSettingValues(shop)],
  );

export const updateShopOwner = (client, shopId, ownerId) =>
  queryRows(client, 'UPDATE shops SET owner_id = $2 WHERE id = $1', [
    shopId,
    ownerId,
  ]);

export const listStaffShops = (db, userId, today) =>
  queryRows(
    db,
    `SELECT s.id, s.name, s.code, s.logo_url, s.archived_at, r.role,
       (SELECT coalesce(sum(p.amount), 0) FROM payments p
        WHERE p.shop_id = s.id AND p.payment_date = $2 AND p.status = 'verified'
       ) AS collected_today
     FROM staff_roles r JOIN shops s ON s.id = r.shop_id
     WHERE r.user_id = $1 AND r.status = 'active'
     ORDER BY r.sort_key`,
    [userId, today],
  );
