// A gateway event or a job can take the listed actions, and has no actor_id.
const ACTOR_QUERY = `
  SELECT format('%s row for entityId=%s has no actorId', action, entity_id) AS message
  FROM audit_events
  WHERE actor_id IS NULL AND action NOT IN ('payment.verified', 'payment.failed',
    'payment.refundRequired', 'membership.rejected', 'staff.revoked')`;

// Matches an id, a date, or a camelCase enum value or field name.
const ALLOWED_TEXT_PATTERN = '^([0-9a-f]+(-[0-9a-f]+)+|[a-z][a-zA-Z]*)$';

const FREE_TEXT_QUERY = `
  SELECT format('%s row for entityId=%s has free text in details', action, entity_id) AS message
  FROM audit_events
  WHERE details @? 'strict $.** ? (@.type() == "string" && !(@ like_regex "${ALLOWED_TEXT_PATTERN}"))'`;

// tgenabled is O (origin) or A (always) for a trigger that fires in a normal session.
const APPEND_ONLY_QUERY = `
  SELECT 'trigger audit_events_append_only is missing or disabled' AS message
  WHERE NOT EXISTS (
    SELECT FROM pg_trigger
    WHERE tgrelid = 'audit_events'::regclass AND tgname = 'audit_events_append_only'
      AND tgenabled IN ('O', 'A'))`;

export const AUDIT_ROW_QUERIES = [
  ACTOR_QUERY,
  FREE_TEXT_QUERY,
  APPEND_ONLY_QUERY,
];
