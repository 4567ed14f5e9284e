export const m020Catalog = `
CREATE TABLE categories (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  normalized_name text NOT NULL,
  UNIQUE (business_id, id),
  UNIQUE (business_id, normalized_name)
);

CREATE TABLE brands (LIKE categories INCLUDING ALL, FOREIGN KEY (business_id) REFERENCES businesses);

CREATE TABLE suppliers (
  LIKE categories INCLUDING ALL,
  FOREIGN KEY (business_id) REFERENCES businesses
);

CREATE TABLE products (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  sku text,
  description text,
  category_id uuid,
  brand_id uuid,
  supplier_id uuid,
  unit text NOT NULL,
  cost bigint CHECK (cost >= 0),
  vat_rate text NOT NULL,
  is_store_visible boolean NOT NULL DEFAULT false,
  is_wholesale_visible boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false,
  -- Starts with the normalized name, so it is also the sort key.
  search_text text COLLATE "C" NOT NULL,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, category_id) REFERENCES categories (business_id, id),
  FOREIGN KEY (business_id, brand_id) REFERENCES brands (business_id, id),
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers (business_id, id)
);
CREATE INDEX ON products (business_id, left(search_text, 100), id) WHERE NOT is_archived;
CREATE INDEX ON products USING gin (search_vector(search_text));

CREATE TABLE variants (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  product_id uuid NOT NULL,
  -- json, because jsonb would not keep the order of the options.
  attrs json NOT NULL,
  barcode text,
  barcode_key text,
  -- The retail price. Prices in other lists are in list_prices.
  price bigint NOT NULL CHECK (price > 0),
  is_archived boolean NOT NULL DEFAULT false,
  sync_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
CREATE UNIQUE INDEX ON variants (business_id, barcode_key)
  WHERE barcode_key IS NOT NULL AND NOT is_archived;
CREATE INDEX ON variants (product_id);
CREATE INDEX ON variants (sync_xid, business_id);
CREATE TRIGGER stamp_sync_xid BEFORE UPDATE ON variants
  FOR EACH ROW EXECUTE FUNCTION stamp_sync_xid();

CREATE TABLE price_lists (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  kind text NOT NULL,
  base_list_id uuid CHECK ((base_list_id IS NULL) = (kind = 'retail')),
  adjustment_rate integer NOT NULL DEFAULT 0,
  -- A cashier may pick this list with no override.
  is_for_counter boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, base_list_id) REFERENCES price_lists (business_id, id)
);
CREATE UNIQUE INDEX ON price_lists (business_id) WHERE kind = 'retail';

CREATE TABLE list_prices (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  price_list_id uuid NOT NULL,
  price bigint NOT NULL CHECK (price > 0),
  UNIQUE (variant_id, price_list_id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id),
  FOREIGN KEY (business_id, price_list_id) REFERENCES price_lists (business_id, id)
);

CREATE TABLE product_photos (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  product_id uuid NOT NULL,
  image_id uuid NOT NULL,
  -- 0 is the cover.
  position integer NOT NULL,
  UNIQUE (product_id, position),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id),
  FOREIGN KEY (business_id, image_id) REFERENCES images (business_id, id)
);
CREATE INDEX ON product_photos (image_id);

CREATE TABLE repricings (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  price_list_id uuid NOT NULL,
  rule jsonb NOT NULL,
  -- The names of the category, brand and supplier that were selected.
  group_names text[] NOT NULL,
  change_count integer NOT NULL,
  user_id uuid NOT NULL,
  applied_at instant NOT NULL DEFAULT now(),
  undone_at instant,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, price_list_id) REFERENCES price_lists (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON repricings (business_id, applied_at, id);

CREATE TABLE price_changes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  -- Null is the retail list. In other lists, a null price means no price of the variant's own.
  price_list_id uuid,
  previous_price bigint,
  price bigint,
  reason text NOT NULL,
  repricing_id uuid,
  user_id uuid,
  changed_at instant NOT NULL,
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id),
  FOREIGN KEY (business_id, price_list_id) REFERENCES price_lists (business_id, id),
  FOREIGN KEY (business_id, repricing_id) REFERENCES repricings (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON price_changes (variant_id, changed_at);
CREATE INDEX ON price_changes (repricing_id) WHERE repricing_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON price_changes
  EXECUTE FUNCTION reject_change();

CREATE TABLE price_list_changes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- { id, baseListId, adjustmentRate }, as the list was until changed_at.
  previous_rule jsonb NOT NULL,
  changed_at instant NOT NULL
);
CREATE INDEX ON price_list_changes (business_id, changed_at);

-- Devices sync variants, so a change to a product or a list price marks its variants as changed.
CREATE FUNCTION touch_product_variants() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE variants SET sync_xid = pg_current_xact_id()
  WHERE sync_xid <> pg_current_xact_id() AND product_id = ANY (ARRAY(
    SELECT id FROM (
      SELECT id, name, sku, category_id, unit, vat_rate, is_archived FROM changed
      EXCEPT SELECT id, name, sku, category_id, unit, vat_rate, is_archived FROM previous
    ) synced_columns));
  RETURN NULL;
END $body$;
CREATE TRIGGER touch_variants AFTER UPDATE ON products
  REFERENCING OLD TABLE AS previous NEW TABLE AS changed EXECUTE FUNCTION touch_product_variants();

CREATE FUNCTION touch_priced_variants() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE variants SET sync_xid = pg_current_xact_id()
  WHERE id = ANY (ARRAY(SELECT variant_id FROM changed)) AND sync_xid <> pg_current_xact_id();
  RETURN NULL;
END $body$;
CREATE TRIGGER touch_variants_on_insert AFTER INSERT ON list_prices
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION touch_priced_variants();
CREATE TRIGGER touch_variants_on_update AFTER UPDATE ON list_prices
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION touch_priced_variants();
CREATE TRIGGER touch_variants_on_delete AFTER DELETE ON list_prices
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION touch_priced_variants();
`;
