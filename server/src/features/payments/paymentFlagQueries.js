import { queryRow } from '../../db/query.js';

// Matches a payment `other` that counts as money and came from another request than p.
// The instalments of one request share membership_id and created_at.
const IS_OTHER_ENTRY = `
  (other.status = 'verified' OR (other.status = 'pending' AND other.mode <> 'online'))
  AND (other.membership_id, other.created_at) <> (p.membership_id, p.created_at)`;

/** The `flags` column of payments aliased as p: the reasons to review it before verifying. */
export const FLAGS_COLUMN = `
  array_remove(ARRAY[
    CASE WHEN p.payment_date < (p.created_at AT TIME ZONE 'Asia/Kolkata')::date
      THEN 'backdated' END,
    CASE WHEN EXISTS (
      SELECT FROM payments other
      WHERE other.shop_id = p.shop_id AND other.reference IS NOT NULL
        AND lower(other.reference) = lower(p.reference) AND ${IS_OTHER_ENTRY}
    ) THEN 'repeatedReference' END,
    CASE WHEN EXISTS (
      SELECT FROM payments other
      WHERE other.membership_id = p.membership_id AND other.payment_date = p.payment_date
        AND other.sort_key < p.sort_key AND ${IS_OTHER_ENTRY}
    ) THEN 'secondEntry' END,
    CASE WHEN p.rate_at_payment <> (
      SELECT rate_22k FROM gold_rates WHERE shop_id = p.shop_id AND date = p.payment_date
    ) THEN 'rateChanged' END
  ], NULL) AS flags`;

export const listPaymentFlags = async (db, paymentId) => {
  const { flags } = await queryRow(
    db,
    `SELECT ${FLAGS_COLUMN} FROM payments p WHERE p.id = $1`,
    [paymentId],
  );
  return flags;
};
