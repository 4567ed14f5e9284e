export const m085Store = `
CREATE TABLE stores (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL UNIQUE REFERENCES businesses,
  draft jsonb NOT NULL,
  version integer NOT NULL DEFAULT 0,
  -- The last published draft and its slug. A paused store keeps both, for its tracking pages.
  published jsonb,
  slug text UNIQUE,
  is_open boolean NOT NULL DEFAULT false,
  domain text,
  domain_token text,
  is_domain_verified boolean NOT NULL DEFAULT false
);
-- An unverified claim reserves nothing, so nobody can block a domain that they do not own.
CREATE UNIQUE INDEX ON stores (domain) WHERE is_domain_verified;

CREATE INDEX ON products (business_id, left(search_text, 100), id)
  WHERE is_store_visible AND NOT is_archived;
CREATE INDEX ON products (category_id, left(search_text, 100), id)
  WHERE is_store_visible AND NOT is_archived;
`;
