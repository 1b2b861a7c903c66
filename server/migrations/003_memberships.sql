-- Up Migration

CREATE TABLE shop_customers (
  shop_id uuid NOT NULL REFERENCES shops,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  address text,
  -- True after the customer removed the shop from their Home.
  is_removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (shop_id, user_id)
);
CREATE INDEX shop_customers_user_index ON shop_customers (user_id);

CREATE TABLE schemes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  shop_id uuid NOT NULL REFERENCES shops,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('fixedAmount', 'flexibleAmount', 'goldWeight')),
  instalment numeric(10, 2) CHECK (instalment > 0),
  min_instalment numeric(10, 2) CHECK (min_instalment > 0),
  months integer NOT NULL CHECK (months BETWEEN 1 AND 60),
  bonus_rule text,
  bonus_percent numeric(5, 2) NOT NULL CHECK (bonus_percent BETWEEN 0 AND 300),
  status text NOT NULL CHECK (status IN ('active', 'archived')),
  CHECK (num_nonnulls(instalment, min_instalment) = 1)
);
CREATE INDEX schemes_shop_index ON schemes (shop_id, sort_key);

CREATE TABLE passbook_counters (
  shop_id uuid PRIMARY KEY REFERENCES shops,
  last_number numeric NOT NULL
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  shop_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  scheme_id uuid NOT NULL REFERENCES schemes,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'completed', 'closed', 'rejected')),
  passbook_number text NOT NULL,
  holder_name text NOT NULL,
  nominee_name text,
  reject_reason text,
  start_date date,
  due_day integer CHECK (due_day BETWEEN 1 AND 28),
  created_at timestamptz NOT NULL,

  -- The scheme's terms when the membership was created.
  scheme_name text NOT NULL,
  type text NOT NULL,
  instalment numeric(10, 2),
  min_instalment numeric(10, 2),
  months integer NOT NULL,
  bonus_rule text,
  bonus_percent numeric(5, 2) NOT NULL,

  opening_paid_total numeric(14, 2) NOT NULL DEFAULT 0 CHECK (opening_paid_total >= 0),
  opening_grams numeric(14, 3) NOT NULL DEFAULT 0 CHECK (opening_grams >= 0),
  opening_instalments integer NOT NULL DEFAULT 0 CHECK (opening_instalments >= 0),

  -- Derived from the opening balance and the payments by recalculateMemberships.
  paid_total numeric(14, 2) NOT NULL DEFAULT 0 CHECK (paid_total >= 0),
  grams_accrued numeric(14, 3) NOT NULL DEFAULT 0 CHECK (grams_accrued >= 0),
  instalments_paid integer NOT NULL DEFAULT 0,
  instalments_pending integer NOT NULL DEFAULT 0,
  last_paid_amount numeric(10, 2),
  next_due_date date,
  maturity_date date,

  UNIQUE (shop_id, passbook_number),
  FOREIGN KEY (shop_id, customer_id) REFERENCES shop_customers,
  CHECK (instalments_paid + instalments_pending <= months),
  CHECK ((start_date IS NULL) = (status IN ('pending', 'rejected')))
);
-- Free space in each page lets an update of the totals skip the indexes (a HOT update).
ALTER TABLE memberships SET (fillfactor = 80);
CREATE INDEX memberships_customer_index ON memberships (customer_id, shop_id);
CREATE INDEX memberships_shop_index ON memberships (shop_id, sort_key);
CREATE INDEX memberships_due_index ON memberships (shop_id, next_due_date, sort_key)
  WHERE next_due_date IS NOT NULL;
CREATE INDEX memberships_maturity_index ON memberships (shop_id, maturity_date, sort_key)
  WHERE status = 'completed';
CREATE UNIQUE INDEX memberships_pending_index
  ON memberships (shop_id, scheme_id, customer_id, lower(holder_name)) WHERE status = 'pending';

CREATE TABLE settlements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  membership_id uuid NOT NULL REFERENCES memberships,
  settlement_type text NOT NULL CHECK (settlement_type IN ('redemption', 'refund')),
  paid_total numeric(14, 2) NOT NULL,
  grams_accrued numeric(14, 3) NOT NULL,
  rate_22k numeric(10, 2),
  bonus_amount numeric(14, 2) NOT NULL CHECK (bonus_amount >= 0),
  invoice_number text,
  note text,
  closed_by uuid NOT NULL REFERENCES users,
  closed_at timestamptz NOT NULL,
  -- Set when the owner reopens the membership.
  cancelled_at timestamptz
);
CREATE UNIQUE INDEX settlements_membership_index ON settlements (membership_id)
  WHERE cancelled_at IS NULL;

-- Reasons for corrections. They are free text, which audit_events must not hold.
CREATE TABLE membership_notes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  membership_id uuid NOT NULL REFERENCES memberships,
  action text NOT NULL,
  reason text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX membership_notes_membership_index ON membership_notes (membership_id);
