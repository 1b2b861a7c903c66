import { queryRows } from '../../db/query.js';

export const updateMembershipDetails = (
  client,
  { id, holderName, nomineeName, dueDay },
) =>
  queryRows(
    client,
    'UPDATE memberships SET holder_name = $2, nominee_name = $3, due_day = $4 WHERE id = $1',
    [id, holderName, nomineeName, dueDay],
  );

export const updateOpeningBalance = (client, membershipId, balance) =>
  queryRows(
    client,
    `UPDATE memberships SET opening_paid_total = $2, opening_grams = $3, opening_instalments = $4
     WHERE id = $1`,
    [
      membershipId,
      balance.openingPaidTotal,
      balance.openingGrams,
      balance.openingInstalments,
    ],
  );

export const updateMembershipCustomer = (client, membershipId, customerId) =>
  queryRows(client, 'UPDATE memberships SET customer_id = $2 WHERE id = $1', [
    membershipId,
    customerId,
  ]);

export const insertMembershipNote = (client, note) =>
  queryRows(
    client,
    `INSERT INTO membership_notes (membership_id, action, reason, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      note.membershipId,
      note.action,
      note.reason,
      note.createdBy,
      note.createdAt,
    ],
  );
