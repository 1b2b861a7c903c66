-- Up Migration

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  shop_id uuid NOT NULL REFERENCES shops,
  -- NULL when a gateway event or a job made the change.
  actor_id uuid REFERENCES users,
  action text NOT NULL,
  entity_id uuid NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (shop_id, id)
);
-- Omits the two most frequent actions, which no filter selects, to keep payments cheap to write.
CREATE INDEX audit_events_action_index ON audit_events (shop_id, action, id)
  WHERE action NOT IN ('payment.recorded', 'payment.verified');

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
