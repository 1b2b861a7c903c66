-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE CHECK (phone ~ '^\+91[6-9][0-9]{9}$'),
  -- NULL until the user completes Profile setup.
  name text,
  city text,
  locale text NOT NULL DEFAULT 'en' CHECK (locale IN ('en', 'ta')),
  push_token text UNIQUE,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  CHECK ((phone IS NULL) = (erased_at IS NOT NULL))
);

CREATE TABLE otp_challenges (
  phone text PRIMARY KEY,
  code_hash bytea,
  expires_at timestamptz,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

CREATE TABLE otp_sends (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  phone text NOT NULL,
  client_ip text NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX otp_sends_phone_index ON otp_sends (phone, sent_at);
CREATE INDEX otp_sends_client_ip_index ON otp_sends (client_ip, sent_at);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX auth_tokens_user_index ON auth_tokens (user_id);
