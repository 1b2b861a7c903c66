// Each query finds stored data that the audit log does not account for.

/**
 * expectedRowsSql selects shop_id, entity_id, action, actor_id and details. A null actor_id
 * matches any actor, and details matches a row that contains it.
 */
const buildMissingRowQuery = expectedRowsSql => `
  SELECT concat(format('entityId=%s has no %s row', entity_id, action),
    ' by actorId=' || actor_id, ' with ' || nullif(details::text, '{}')) AS message
  FROM (${expectedRowsSql}) expected (shop_id, entity_id, action, actor_id, details)
  WHERE NOT EXISTS (
    SELECT FROM audit_events e
    WHERE (e.shop_id, e.entity_id, e.action) = (expected.shop_id, expected.entity_id, expected.action)
      AND (expected.actor_id IS NULL OR e.actor_id = expected.actor_id)
      AND e.details @> expected.details)`;

const PAYMENT_QUERY = buildMissingRowQuery(`
  SELECT shop_id, id, 'payment.recorded', recorded_by, jsonb_build_object('amount', amount)
  FROM payments
  UNION ALL
  SELECT shop_id, id, 'payment.verified', verified_by, jsonb_build_object('grams', grams)
  FROM payments WHERE status IN ('verified', 'reversed')
  UNION ALL
  SELECT shop_id, id, 'payment.' || status, NULL, '{}'
  FROM payments WHERE status IN ('rejected', 'failed', 'reversed')
  UNION ALL
  SELECT shop_id, id, 'payment.refundRequired', NULL, '{}' FROM payments WHERE refund_required`);

const GOLD_RATE_QUERY = buildMissingRowQuery(`
  SELECT shop_id, shop_id, 'goldRate.set', set_by,
    jsonb_build_object('date', date, 'rate22k', rate_22k, 'rate24k', rate_24k)
  FROM gold_rates`);

const MEMBERSHIP_CHANGE_QUERY = buildMissingRowQuery(`
  SELECT m.shop_id, m.id, 'membership.closed', s.closed_by,
    jsonb_build_object('paidTotal', s.paid_total, 'bonusAmount', s.bonus_amount)
  FROM settlements s JOIN memberships m ON m.id = s.membership_id
  UNION ALL
  SELECT m.shop_id, m.id, n.action, n.created_by, '{}'
  FROM membership_notes n JOIN memberships m ON m.id = n.membership_id
  UNION ALL
  SELECT shop_id, id, 'membership.rejected', NULL, '{}' FROM memberships WHERE status = 'rejected'
  UNION ALL
  SELECT shop_id, id, 'membership.approved', NULL, '{}' FROM memberships
  WHERE start_date IS NOT NULL
    AND id IN (SELECT entity_id FROM audit_events WHERE action = 'membership.requested')`);

// An import has one audit row for all of its memberships, so these figures are per shop.
const MEMBERSHIP_CREATION_QUERY = `
  WITH changes (shop_id, count, paid_total, grams) AS (
    SELECT shop_id, 1, 0, 0 FROM audit_events
    WHERE action IN ('membership.requested', 'membership.enrolled')
    UNION ALL
    SELECT shop_id, (details -> 'createdCount')::integer, (details -> 'paidTotal')::numeric,
      (details -> 'gramsAccrued')::numeric
    FROM audit_events WHERE action = 'register.imported'
    UNION ALL
    SELECT shop_id, 0,
      (details -> 'openingPaidTotal')::numeric - (details -> 'previousOpeningPaidTotal')::numeric,
      (details -> 'openingGrams')::numeric - (details -> 'previousOpeningGrams')::numeric
    FROM audit_events WHERE action = 'membership.openingBalanceCorrected'
  ), audited AS (
    SELECT shop_id, ARRAY[sum(count), sum(paid_total), sum(grams)] AS figures
    FROM changes GROUP BY shop_id
  ), stored AS (
    SELECT shop_id, ARRAY[count(*), sum(opening_paid_total), sum(opening_grams)] AS figures
    FROM memberships GROUP BY shop_id
  )
  SELECT format('shopId=%s has {membershipCount,openingPaidTotal,openingGrams} %s, but its audit rows give %s',
    shop_id, coalesce(stored.figures, '{0,0,0}'), coalesce(audited.figures, '{0,0,0}')) AS message
  FROM stored FULL JOIN audited USING (shop_id)
  WHERE stored.figures IS DISTINCT FROM audited.figures`;

const SCHEME_QUERY = `
  SELECT format('schemeId=%s has terms that its latest audit row does not have', s.id) AS message
  FROM schemes s LEFT JOIN (
    SELECT DISTINCT ON (entity_id) entity_id, details FROM audit_events
    WHERE action IN ('scheme.created', 'scheme.updated') ORDER BY entity_id, id DESC
  ) latest ON latest.entity_id = s.id
  WHERE (latest.details @> jsonb_build_object('type', s.type, 'instalment', s.instalment,
    'minInstalment', s.min_instalment, 'months', s.months, 'bonusPercent', s.bonus_percent,
    'status', s.status)) IS NOT TRUE`;

// Creating or transferring a shop also sets the role of the actor, who is not the entity.
const STAFF_ROLE_QUERY = `
  WITH changes (event_id, staff_role_id, role, status) AS (
    SELECT id, entity_id, coalesce(effect.role, details ->> 'role'), effect.status
    FROM audit_events JOIN (VALUES
      ('staff.invited', NULL, 'invited'), ('staff.accepted', NULL, 'active'),
      ('staff.declined', NULL, 'revoked'), ('staff.revoked', NULL, 'revoked'),
      ('staff.roleChanged', NULL, NULL), ('staff.ownershipTransferred', 'owner', NULL)
    ) effect (action, role, status) USING (action)
    UNION ALL
    SELECT e.id, r.id, CASE e.action WHEN 'shop.created' THEN 'owner' ELSE 'manager' END, 'active'
    FROM audit_events e JOIN staff_roles r ON r.shop_id = e.shop_id AND r.user_id = e.actor_id
    WHERE e.action IN ('shop.created', 'staff.ownershipTransferred')
  ), audited AS (
    SELECT staff_role_id, (array_agg(role ORDER BY event_id DESC))[1] AS role,
      (array_agg(status ORDER BY event_id DESC) FILTER (WHERE status IS NOT NULL))[1] AS status
    FROM changes GROUP BY staff_role_id
  )
  SELECT format('staffRoleId=%s is %s %s, but its audit rows give %s',
    r.id, r.status, r.role, coalesce(audited.status || ' ' || audited.role, 'no role')) AS message
  FROM staff_roles r LEFT JOIN audited ON audited.staff_role_id = r.id
  WHERE (r.role, r.status) IS DISTINCT FROM (audited.role, audited.status)`;

export const AUDIT_COVERAGE_QUERIES = [
  PAYMENT_QUERY,
  GOLD_RATE_QUERY,
  MEMBERSHIP_CHANGE_QUERY,
  MEMBERSHIP_CREATION_QUERY,
  SCHEME_QUERY,
  STAFF_ROLE_QUERY,
];
