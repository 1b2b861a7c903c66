-- Up Migration

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  full_size bytea NOT NULL,
  thumbnail bytea NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
-- JPEG data does not compress further.
ALTER TABLE images ALTER full_size SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;
CREATE INDEX images_uploader_index ON images (uploaded_by, created_at);
CREATE INDEX shops_logo_index ON shops (logo_url) WHERE logo_url IS NOT NULL;

CREATE TABLE designs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  shop_id uuid NOT NULL REFERENCES shops,
  kind text NOT NULL CHECK (kind IN ('arrival', 'offer')),
  title text NOT NULL,
  weight_g numeric(8, 3) CHECK (weight_g > 0),
  purity text,
  price_note text,
  valid_from date,
  valid_to date CHECK (valid_to >= valid_from),
  CHECK (num_nonnulls(valid_from, valid_to) = CASE kind WHEN 'offer' THEN 2 ELSE 0 END)
);
CREATE INDEX designs_shop_index ON designs (shop_id, kind, sort_key);

CREATE TABLE design_images (
  design_id uuid NOT NULL REFERENCES designs ON DELETE CASCADE,
  position integer NOT NULL,
  image_id uuid NOT NULL REFERENCES images,
  PRIMARY KEY (design_id, position)
);
CREATE INDEX design_images_image_index ON design_images (image_id);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users,
  design_id uuid NOT NULL REFERENCES designs ON DELETE CASCADE,
  sort_key bigint GENERATED ALWAYS AS IDENTITY,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (design_id, user_id)
);
CREATE INDEX favourites_user_index ON favourites (user_id, sort_key);

-- Lets the liability report skip closed memberships.
CREATE INDEX memberships_funded_index ON memberships (shop_id)
  WHERE status IN ('active', 'completed');
