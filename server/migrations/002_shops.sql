-- Up Migration

CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z0-9]{6}$'),
  owner_id uuid NOT NULL REFERENCES users,
  logo_url text,
  gstin text,
  phone text,
  address text,
  upi_id text,
  online_pay_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  archived_at timestamptz
);
CREATE INDEX shops_owner_index ON shops (owner_id);

CREATE TABLE staff_roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  shop_id uuid NOT NULL REFERENCES shops,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'collector')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
  UNIQUE (user_id, shop_id),
  CHECK (role <> 'owner' OR status = 'active')
);
CREATE INDEX staff_roles_shop_index ON staff_roles (shop_id, sort_key);
CREATE UNIQUE INDEX staff_roles_owner_index ON staff_roles (shop_id) WHERE role = 'owner';

CREATE TABLE gold_rates (
  shop_id uuid NOT NULL REFERENCES shops,
  date date NOT NULL,
  rate_22k numeric(10, 2) NOT NULL CHECK (rate_22k > 0),
  rate_24k numeric(10, 2) NOT NULL CHECK (rate_24k > rate_22k),
  set_by uuid NOT NULL REFERENCES users,
  set_at timestamptz NOT NULL,
  PRIMARY KEY (shop_id, date)
);
