export const m040Customers = `
CREATE TABLE customers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  cuit text,
  dni text,
  vat_condition text NOT NULL,
  address text,
  email text,
  phone text,
  tags text[] NOT NULL DEFAULT '{}',
  notes text,
  price_list_id uuid,
  has_opted_in boolean NOT NULL DEFAULT false,
  unsubscribed_at instant,
  credit_limit bigint NOT NULL DEFAULT 0 CHECK (credit_limit >= 0),
  payment_term_days integer NOT NULL DEFAULT 30,
  balance bigint NOT NULL DEFAULT 0,
  is_archived boolean NOT NULL DEFAULT false,
  -- The normalized forms by which customers are sorted, matched and searched.
  name_key text COLLATE "C" NOT NULL DEFAULT '',
  dni_key text,
  phone_key text,
  search_text text COLLATE "C" NOT NULL,
  version integer NOT NULL DEFAULT 0,
  sync_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, price_list_id) REFERENCES price_lists (business_id, id)
);
CREATE INDEX ON customers (business_id, is_archived, name_key, id);
CREATE INDEX ON customers USING gin (search_vector(search_text));
CREATE INDEX ON customers (business_id, cuit) WHERE cuit IS NOT NULL;
CREATE INDEX ON customers (business_id, dni_key) WHERE dni_key IS NOT NULL;
CREATE INDEX ON customers (business_id, email) WHERE email IS NOT NULL;
CREATE INDEX ON customers (business_id, email) WHERE unsubscribed_at IS NOT NULL;
CREATE INDEX ON customers (business_id, phone_key) WHERE phone_key IS NOT NULL;
CREATE INDEX ON customers (business_id, tags) WHERE tags <> '{}' AND NOT is_archived;
CREATE INDEX ON customers (business_id, balance, id) WHERE balance > 0;
CREATE INDEX ON customers (sync_xid, business_id);
CREATE TRIGGER stamp_sync_xid BEFORE UPDATE ON customers
  FOR EACH ROW EXECUTE FUNCTION stamp_sync_xid();
`;
