-- Up Migration

-- The text is stored once, not in each recipient's notification.
CREATE TABLE broadcasts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shop_id uuid NOT NULL REFERENCES shops,
  scheme_id uuid REFERENCES schemes,
  title text NOT NULL,
  body text NOT NULL,
  recipient_count integer NOT NULL,
  -- Hash of the Idempotency-Key header and the input. NULL if the request had no key.
  request_hash bytea UNIQUE,
  sent_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  shop_id uuid NOT NULL REFERENCES shops,
  -- The message key. Title and body are rendered in the reader's language.
  type text NOT NULL,
  parameters jsonb NOT NULL,
  broadcast_id uuid REFERENCES broadcasts,
  deduplication_key text,
  read boolean NOT NULL DEFAULT false,
  -- True until the push is sent, so that a retry of the job skips it afterwards.
  is_push_pending boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK ((broadcast_id IS NOT NULL) = (type = 'broadcast'))
);
CREATE INDEX notifications_user_index ON notifications (user_id, sort_key);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE NOT read;
CREATE UNIQUE INDEX notifications_deduplication_index ON notifications (user_id, deduplication_key)
  WHERE deduplication_key IS NOT NULL;

-- The daily jobs page through these across all shops.
CREATE INDEX memberships_reminder_index ON memberships (due_day, sort_key) WHERE status = 'active';
CREATE INDEX memberships_maturity_notice_index ON memberships (sort_key) WHERE status = 'completed';

CREATE INDEX users_erasure_index ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;
CREATE INDEX users_deletion_index ON users (id) WHERE deletion_requested_at IS NOT NULL;
