-- Up Migration

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  membership_id uuid NOT NULL REFERENCES memberships,
  shop_id uuid NOT NULL REFERENCES shops,
  amount numeric(10, 2) NOT NULL CHECK (amount > 0),
  mode text NOT NULL CHECK (mode IN ('online', 'cash', 'upiManual', 'cardManual')),
  status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected', 'failed', 'reversed')),
  payment_date date NOT NULL,
  reference text,
  reject_reason text,
  reverse_reason text,
  rate_at_payment numeric(10, 2),
  grams numeric(14, 3),
  order_id text,
  checkout_url text,
  refund_required boolean NOT NULL DEFAULT false,
  -- True when the customer paid from the app, false when staff recorded the payment.
  is_paid_by_customer boolean NOT NULL,
  recorded_by uuid NOT NULL REFERENCES users,
  -- NULL when a gateway event verified the payment.
  verified_by uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  verified_at timestamptz,
  CHECK ((verified_at IS NOT NULL) = (status IN ('verified', 'reversed')))
);
CREATE INDEX payments_membership_index ON payments (membership_id, payment_date, sort_key);
CREATE INDEX payments_shop_date_index ON payments (shop_id, payment_date, sort_key);
CREATE INDEX payments_pending_index ON payments (shop_id, payment_date, sort_key)
  WHERE status = 'pending';
CREATE INDEX payments_unsuccessful_index ON payments (shop_id, status, payment_date, sort_key)
  WHERE status IN ('rejected', 'failed', 'reversed');
CREATE INDEX payments_collector_index ON payments (recorded_by, shop_id, payment_date, sort_key)
  WHERE NOT is_paid_by_customer;
CREATE INDEX payments_reference_index ON payments (shop_id, lower(reference))
  WHERE reference IS NOT NULL;
CREATE UNIQUE INDEX payments_order_index ON payments (order_id) WHERE order_id IS NOT NULL;

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  payment_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- A row, unlike a sequence, rolls back with its transaction and so leaves no gap.
CREATE TABLE bill_counters (
  shop_id uuid NOT NULL REFERENCES shops,
  year integer NOT NULL,
  last_sequence integer NOT NULL,
  PRIMARY KEY (shop_id, year)
);

CREATE TABLE bills (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  shop_id uuid NOT NULL REFERENCES shops,
  year integer NOT NULL,
  sequence integer NOT NULL CHECK (sequence > 0),
  number text NOT NULL,
  instalment_number integer NOT NULL,
  -- The membership's running totals after this payment.
  paid_total numeric(14, 2) NOT NULL,
  grams_accrued numeric(14, 3) NOT NULL,
  shop_name text NOT NULL,
  shop_address text,
  shop_phone text,
  shop_gstin text,
  issued_at timestamptz NOT NULL,
  cancelled_at timestamptz,
  UNIQUE (shop_id, year, sequence)
);
