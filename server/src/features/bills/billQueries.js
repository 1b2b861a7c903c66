import { requireRow } from '../../ApiError.js';
import { queryRow } from '../../db/query.js';
import { PAYMENT_COLUMNS, PAYMENT_TABLES } from '../payments/paymentQueries.js';

export const getPaymentByBillId = async (db, billId) =>
  requireRow(
    await queryRow(
      db,
      `SELECT ${PAYMENT_COLUMNS} FROM ${PAYMENT_TABLES}
       WHERE p.id = (SELECT payment_id FROM bills WHERE id = $1)`,
      [billId],
    ),
    `billId=${billId}`,
  );
