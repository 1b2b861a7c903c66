import ExcelJS from 'exceljs';
import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createShopWithSchemes,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { queryRows } from '../../src/db/query.js';

export const listShopRows = (server, shop, table) =>
  queryRows(server.context.pool, `SELECT * FROM ${table} WHERE shop_id = $1`, [
    shop.id,
  ]);

export const listStoredPassbooks = (server, shop) =>
  queryRows(
    server.context.pool,
    `SELECT m.passbook_number, c.name, c.address, u.phone, m.holder_name, m.nominee_name,
       m.scheme_name, m.status, m.start_date, m.due_day, m.next_due_date, m.maturity_date,
       m.instalments_paid, m.paid_total, m.grams_accrued
     FROM memberships m
     JOIN users u ON u.id = m.customer_id
     JOIN shop_customers c ON c.shop_id = m.shop_id AND c.user_id = u.id
     WHERE m.shop_id = $1 ORDER BY m.sort_key`,
    [shop.id],
  );

/** Imports content into a new shop and returns the stored passbooks. */
export const importIntoNewShop = async (server, content, options) => {
  const shop = await createShopWithSchemes(server);
  await fetchBody(uploadRegister(shop, content, options));
  return listStoredPassbooks(server, shop);
};

/** Returns each row error of response as [rowNumber, column, code]. */
export const listRowErrors = ({ body }) =>
  body.error?.details.rowErrors.map(({ rowNumber, column, code }) => [
    rowNumber,
    column,
    code,
  ]);

/** editWorksheet can change the worksheet, or its workbook, after rows are added. */
export const buildWorkbook = (rows, editWorksheet) => {
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet('Register');
  worksheet.addRows(rows);
  editWorksheet?.(worksheet);
  return workbook.xlsx.writeBuffer();
};
