import { requireRow } from '../../ApiError.js';
import { queryRow } from '../../db/query.js';
import { MEMBERSHIP_COLUMNS } from './membershipQueries.js';

export const getMembershipWithSettlement = async (db, membershipId) =>
  requireRow(
    await queryRow(
      db,
      `SELECT ${MEMBERSHIP_COLUMNS}, u.phone AS customer_phone,
         (SELECT json_build_object(
            'settlementType', t.settlement_type, 'paidTotal', t.paid_total,
            'gramsAccrued', t.grams_accrued, 'rate22k', t.rate_22k,
            'bonusAmount', t.bonus_amount, 'invoiceNumber', t.invoice_number,
            'note', t.note, 'closedAt', t.closed_at)
          FROM settlements t WHERE t.membership_id = m.id AND t.cancelled_at IS NULL) AS settlement
       FROM memberships m JOIN users u ON u.id = m.customer_id
       WHERE m.id = $1`,
      [membershipId],
    ),
    `membershipId=${membershipId}`,
  );
