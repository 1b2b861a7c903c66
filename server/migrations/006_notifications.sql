-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  shop_id uuid REFERENCES shops,
  -- The message key. Title and body are rendered in the reader's language.
  type text NOT NULL,
  parameters jsonb NOT NULL,
  deduplication_key text,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user_index ON notifications (user_id, sort_key);
CREATE UNIQUE INDEX notifications_deduplication_index ON notifications (user_id, deduplication_key)
  WHERE deduplication_key IS NOT NULL;
