import { MEMBERSHIP_COLUMNS } from '../memberships/membershipQueries.js';

/** Sums the payments without sumBalances, so that the check also detects a bug in that query. */
export const MEMBERSHIP_TOTALS_QUERY = `
  SELECT ${MEMBERSHIP_COLUMNS}, verified.last_payment_date,
    json_build_object(
      'paidTotal', m.opening_paid_total + coalesce(verified.amount, 0),
      'gramsAccrued', m.opening_grams + coalesce(verified.grams, 0),
      'instalmentsPaid', m.opening_instalments + coalesce(verified.count, 0),
      'instalmentsPending', coalesce(pending.count, 0)) AS expected_totals
  FROM memberships m
  LEFT JOIN (
    SELECT membership_id, count(*), sum(amount) AS amount, sum(grams) AS grams,
      max(payment_date) AS last_payment_date
    FROM payments WHERE status = 'verified' GROUP BY membership_id
  ) verified ON verified.membership_id = m.id
  LEFT JOIN (
    SELECT membership_id, count(*) FROM payments
    WHERE status = 'pending' AND mode <> 'online' GROUP BY membership_id
  ) pending ON pending.membership_id = m.id`;

/** A closed membership has a settlement with its totals, and no other membership has one. */
export const SETTLEMENT_QUERY = `
  SELECT format('membershipId=%s is %s with paidTotal %s and gramsAccrued %s, but has %s',
    m.id, m.status, m.paid_total, m.grams_accrued,
    coalesce('a settlement of ' || s.paid_total || ' and ' || s.grams_accrued, 'no settlement')
  ) AS message
  FROM memberships m LEFT JOIN settlements s ON s.membership_id = m.id AND s.cancelled_at IS NULL
  WHERE (m.status = 'closed') <> (s.id IS NOT NULL)
    OR (s.paid_total, s.grams_accrued) <> (m.paid_total, m.grams_accrued)`;
