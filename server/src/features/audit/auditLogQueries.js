import { queryRows } from '../../db/query.js';

const ALL_EVENTS = `
  SELECT * FROM audit_events WHERE shop_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3`;

// Reads one page per action from audit_events_action_index, whose predicate it repeats.
const EVENTS_BY_ACTION = `
  SELECT event.* FROM unnest($4::text[]) selected_action, LATERAL (
    SELECT * FROM audit_events
    WHERE shop_id = $1 AND action = selected_action AND id < $2
      AND action NOT IN ('payment.recorded', 'payment.verified')
    ORDER BY id DESC LIMIT $3
  ) event
  ORDER BY id DESC LIMIT $3`;

/**
 * Returns limit + 1 events, newest first, with the current names of their ids. The name on an
 * account appears only for what its user did as staff: a customer has the shop's name for
 * them, and an invited person only a phone number.
 */
export const listAuditEvents = (
  db,
  { shopId, actions, limit, cursor = Number.MAX_SAFE_INTEGER },
) =>
  queryRows(
    db,
    `SELECT e.id::text, e.id AS cursor, e.action, e.entity_id, e.details, e.created_at, e.actor_id,
       CASE
         WHEN e.action = 'staff.declined' THEN NULL
         WHEN e.action = 'membership.requested'
           OR (e.action = 'payment.recorded' AND p.is_paid_by_customer)
           THEN (SELECT name FROM shop_customers WHERE shop_id = $1 AND user_id = e.actor_id)
         ELSE (SELECT name FROM users WHERE id = e.actor_id)
       END AS actor_name,
       m.id AS membership_id, m.passbook_number,
       coalesce(m.holder_name,
         (SELECT name FROM schemes WHERE id = e.entity_id),
         (SELECT name FROM shop_customers WHERE shop_id = $1 AND user_id = e.entity_id)
       ) AS subject_name,
       (SELECT u.phone FROM staff_roles r JOIN users u ON u.id = r.user_id
        WHERE r.id = e.entity_id) AS staff_phone
     FROM (${actions ? EVENTS_BY_ACTION : ALL_EVENTS}) e
     LEFT JOIN payments p ON p.id = e.entity_id
     LEFT JOIN memberships m ON m.id = coalesce(p.membership_id, e.entity_id)
     ORDER BY e.id DESC`,
    [shopId, cursor, limit + 1, ...(actions ? [actions] : [])],
  );
