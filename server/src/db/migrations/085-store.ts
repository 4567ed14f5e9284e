export const m085Store = `
CREATE TABLE stores (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL UNIQUE REFERENCES businesses,
  draft jsonb NOT NULL,
  version integer NOT NULL DEFAULT 0,
  -- The last published draft, with its slug and branch. A paused store keeps them for its tracking pages.
  published jsonb,
  slug text UNIQUE,
  branch_id uuid,
  is_open boolean NOT NULL DEFAULT false,
  domain text,
  is_domain_verified boolean NOT NULL DEFAULT false,
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id)
);
-- An unverified claim reserves nothing, so nobody can block a domain that they do not own.
CREATE UNIQUE INDEX ON stores (domain) WHERE is_domain_verified;

CREATE INDEX ON products (business_id, left(search_text, 100), id)
  WHERE is_store_visible AND NOT is_archived;
CREATE INDEX ON products (category_id, left(search_text, 100), id)
  WHERE is_store_visible AND NOT is_archived;

-- Cached store pages watch variants, so a change of photos marks the product's variants as changed.
CREATE FUNCTION touch_pictured_variants() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE variants SET sync_xid = pg_current_xact_id()
  WHERE product_id = ANY (ARRAY(SELECT product_id FROM changed)) AND sync_xid <> pg_current_xact_id();
  RETURN NULL;
END $body$;
CREATE TRIGGER touch_variants_on_insert AFTER INSERT ON product_photos
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION touch_pictured_variants();
CREATE TRIGGER touch_variants_on_delete AFTER DELETE ON product_photos
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION touch_pictured_variants();
`;
