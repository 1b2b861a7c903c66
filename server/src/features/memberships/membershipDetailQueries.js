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
          FROM settlements t WHERE t.membership_id = m.id AND t.cancelled_at IS NULL) AS settlement,
         (SELECT coalesce(json_agg(json_build_object(
            'action', n.action, 'reason', n.reason, 'createdAt', n.created_at
          ) ORDER BY n.id DESC), '[]')
          FROM membership_notes n WHERE n.membership_id = m.id) AS corrections
       FROM memberships m JOIN users u ON u.id = m.customer_id
       WHERE m.id = $1`,
      [membershipId],
    ),
    `membershipId=${membershipId}`,
  );
