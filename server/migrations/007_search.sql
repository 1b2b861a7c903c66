-- Up Migration

CREATE INDEX shop_customers_name_index ON shop_customers (shop_id, lower(name COLLATE "C"), user_id);
CREATE INDEX memberships_status_index ON memberships (shop_id, status, sort_key)
  WHERE status <> 'active';

-- The search index. Only the triggers below write it. It is a table because its terms come
-- from three tables, and because a B-tree range scan, unlike a GIN scan, stops after one page.
CREATE TABLE search_terms (
  shop_id uuid NOT NULL,
  -- "<field>: <text>". Results are in term order, so the field names also rank them.
  term text COLLATE "C" NOT NULL,
  -- A membership's id, or customer_id for the customer's own name and phone.
  source_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  PRIMARY KEY (shop_id, term, source_id) INCLUDE (customer_id)
);
CREATE INDEX search_terms_customer_index ON search_terms (customer_id);

-- Drops case, Latin accents, invisible marks and leading zeros, and separates digits from
-- letters, in any database locale. splitSearchWords in parseSearch.js must do the same.
CREATE FUNCTION split_search_words(value text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  value := regexp_replace(normalize(value, NFD), '[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2066-\u2069]', '', 'g');
  value := lower(normalize(value, NFC) COLLATE "C");
  value := regexp_replace(value, '0*([0-9]+)', ' \1 ', 'g');
  RETURN array_remove(string_to_array(translate(value, '.,/()#-', '       '), ' '), '');
END;
$$;

-- Returns each rotation of the words of value, so that every word starts a term:
-- "Meena R" gives "name: meena r" and "name: r meena".
CREATE FUNCTION list_word_terms(field text, value text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  words text[] := split_search_words(value);
  terms text[] := '{}';
  term text;
BEGIN
  FOR word_index IN 1..cardinality(words) LOOP
    term := field || ': ' || array_to_string(words[word_index:] || words[:word_index - 1], ' ');
    EXIT WHEN term = ANY(terms);
    terms := terms || term;
  END LOOP;
  RETURN terms;
END;
$$;

CREATE FUNCTION list_customer_terms(name text, phone text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT list_word_terms('name', name) || array_remove(
    ARRAY['phoneEnd: ' || reverse(right(phone, 10)), 'phoneStart: ' || right(phone, 10)], NULL);
$$;

CREATE FUNCTION list_membership_terms(holder_name text, passbook_number text) RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT list_word_terms('name', holder_name) || list_word_terms('passbook', passbook_number);
$$;

-- Inserts are indexed once per statement and in term order, so that an import stays fast.
CREATE FUNCTION index_new_customers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- OFFSET 0 keeps the cached plan a lookup by key, whatever the row count.
  INSERT INTO search_terms
  SELECT c.shop_id, unnest(list_customer_terms(c.name, u.phone)) COLLATE "C" AS term,
    c.user_id, c.user_id
  FROM new_rows c, LATERAL (SELECT phone FROM users WHERE id = c.user_id OFFSET 0) u
  ORDER BY term;
  RETURN NULL;
END;
$$;
CREATE TRIGGER shop_customers_search_insert AFTER INSERT ON shop_customers
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION index_new_customers();

CREATE FUNCTION index_new_memberships() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_terms
  SELECT shop_id, unnest(list_membership_terms(holder_name, passbook_number)) COLLATE "C" AS term,
    id, customer_id
  FROM new_rows ORDER BY term;
  RETURN NULL;
END;
$$;
CREATE TRIGGER memberships_search_insert AFTER INSERT ON memberships
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION index_new_memberships();

CREATE FUNCTION reindex_customer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_terms
  WHERE customer_id = OLD.user_id AND source_id = OLD.user_id AND shop_id = OLD.shop_id;
  IF TG_OP = 'UPDATE' THEN
    INSERT INTO search_terms
    SELECT NEW.shop_id, unnest(list_customer_terms(NEW.name, phone)), id, id
    FROM users WHERE id = NEW.user_id;
  END IF;
  RETURN NULL;
END;
$$;
CREATE TRIGGER shop_customers_search_update AFTER UPDATE OF name OR DELETE ON shop_customers
  FOR EACH ROW EXECUTE FUNCTION reindex_customer();

CREATE FUNCTION reindex_membership() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_terms WHERE customer_id = OLD.customer_id AND source_id = OLD.id;
  IF TG_OP = 'UPDATE' THEN
    INSERT INTO search_terms
    SELECT NEW.shop_id, unnest(list_membership_terms(NEW.holder_name, NEW.passbook_number)),
      NEW.id, NEW.customer_id;
  END IF;
  RETURN NULL;
END;
$$;
CREATE TRIGGER memberships_search_update
  AFTER UPDATE OF holder_name, passbook_number, customer_id OR DELETE ON memberships
  FOR EACH ROW EXECUTE FUNCTION reindex_membership();

CREATE FUNCTION reindex_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Locks each of the user's customer rows and fires shop_customers_search_update.
  UPDATE shop_customers SET name = name WHERE user_id = NEW.id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER users_search_update AFTER UPDATE OF phone ON users
  FOR EACH ROW WHEN (OLD.phone IS DISTINCT FROM NEW.phone) EXECUTE FUNCTION reindex_user();
