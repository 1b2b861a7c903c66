import { queryRows } from '../../db/query.js';

export const insertSettlement = (client, settlement) =>
  queryRows(
    client,
    `INSERT INTO settlements (membership_id, settlement_type, paid_total, grams_accrued, rate_22k,
       bonus_amount, invoice_number, note, closed_by, closed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      settlement.membershipId,
      settlement.settlementType,
      settlement.paidTotal,
      settlement.gramsAccrued,
      settlement.rate22k,
      settlement.bonusAmount,
      settlement.invoiceNumber,
      settlement.note,
      settlement.closedBy,
      settlement.closedAt,
    ],
  );

export const cancelSettlement = (client, membershipId, now) =>
  queryRows(
    client,
    'UPDATE settlements SET cancelled_at = $2 WHERE membership_id = $1 AND cancelled_at IS NULL',
    [membershipId, now],
  );
