import { queryRow } from '../../db/query.js';
import { MEMBERSHIP_COLUMNS } from '../memberships/membershipQueries.js';

/** Locks the shop's passbook counter until the transaction ends. */
export const allocatePassbookNumber = async (client, shopId) => {
  const { passbookNumber } = await queryRow(
    client,
    `INSERT INTO passbook_counters AS c (shop_id, last_number) VALUES ($1, 1)
     ON CONFLICT (shop_id) DO UPDATE SET last_number = c.last_number + 1
     RETURNING last_number::text AS passbook_number`,
    [shopId],
  );
  return passbookNumber;
};

/** Copies the scheme's terms. Returns null if the holder has a pending request for it. */
export const insertMembership = (client, membership) =>
  queryRow(
    client,
    `INSERT INTO memberships AS m (customer_id, status, passbook_number, holder_name,
       nominee_name, start_date, due_day, created_at, scheme_id, shop_id, scheme_name, type,
       instalment, min_instalment, months, bonus_rule, bonus_percent)
     SELECT $2, $3, $4, $5, $6, $7, $8, $9, id, shop_id, name, type,
       instalment, min_instalment, months, bonus_rule, bonus_percent
     FROM schemes WHERE id = $1
     ON CONFLICT (shop_id, scheme_id, customer_id, lower(holder_name)) WHERE status = 'pending'
       DO NOTHING
     RETURNING ${MEMBERSHIP_COLUMNS}`,
    [
      membership.schemeId,
      membership.customerId,
      membership.status,
      membership.passbookNumber,
      membership.holderName,
      membership.nomineeName,
      membership.startDate,
      membership.dueDay,
      membership.createdAt,
    ],
  );

export const updateJoinRequest = (
  client,
  membershipId,
  { status, startDate, dueDay, rejectReason },
) =>
  queryRow(
    client,
    `UPDATE memberships m SET status = $2, start_date = $3, due_day = $4, reject_reason = $5
     WHERE m.id = $1 RETURNING ${MEMBERSHIP_COLUMNS}`,
    [membershipId, status, startDate, dueDay, rejectReason],
  );
