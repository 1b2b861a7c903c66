import { requireRow } from '../../ApiError.js';
import { queryRows } from '../../db/query.js';
import { buildKeyLookup } from '../../db/sqlFragments.js';

/** The columns of a payment response. Use with PAYMENT_TABLES. */
export const PAYMENT_COLUMNS = `
  p.id, p.membership_id, p.shop_id, p.amount, p.mode, p.status, p.payment_date, p.reference,
  p.reject_reason, p.reverse_reason, p.rate_at_payment, p.grams, p.order_id, p.checkout_url,
  p.refund_required, p.is_paid_by_customer, p.recorded_by, p.verified_by, p.created_at,
  p.verified_at, m.customer_id, m.holder_name, m.passbook_number, m.scheme_name, m.months,
  (SELECT name FROM users WHERE id = p.recorded_by AND NOT p.is_paid_by_customer)
    AS recorded_by_name,
  (SELECT to_json(bill) FROM (
     SELECT id, payment_id AS "paymentId", number, '/bills/' || id || '/file' AS "fileUrl",
       issued_at AS "issuedAt", cancelled_at AS "cancelledAt",
       instalment_number AS "instalmentNumber", paid_total AS "paidTotal",
       grams_accrued AS "gramsAccrued", shop_name AS "shopName", shop_address AS "shopAddress",
       shop_phone AS "shopPhone", shop_gstin AS "shopGstin"
     FROM bills WHERE payment_id = p.id
   ) bill) AS bill`;

export const PAYMENT_TABLES = `payments p
  CROSS JOIN LATERAL ${buildKeyLookup('memberships', 'id = p.membership_id')} m`;

export const listPaymentsByIds = (db, paymentIds) =>
  queryRows(
    db,
    `SELECT ${PAYMENT_COLUMNS} FROM ${PAYMENT_TABLES}
     WHERE p.id = ANY($1) ORDER BY p.payment_date, p.sort_key`,
    [paymentIds],
  );

export const getPayment = async (db, paymentId) => {
  const [payment] = await listPaymentsByIds(db, [paymentId]);
  return requireRow(payment, `paymentId=${paymentId}`);
};

export const listMembershipPayments = (db, membershipId) =>
  queryRows(
    db,
    `SELECT ${PAYMENT_COLUMNS} FROM ${PAYMENT_TABLES}
     WHERE p.membership_id = $1 ORDER BY p.payment_date DESC, p.sort_key DESC`,
    [membershipId],
  );
