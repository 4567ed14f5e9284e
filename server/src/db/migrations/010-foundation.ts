export const m010Foundation = `
-- JavaScript dates hold milliseconds; a finer column would break keyset cursors.
CREATE DOMAIN instant AS timestamptz(3);

CREATE FUNCTION search_vector(search_text text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN array_to_tsvector(string_to_array(search_text, ' '));

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  RAISE EXCEPTION 'Table % is append-only', TG_TABLE_NAME;
END $body$;

CREATE FUNCTION stamp_sync_xid() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  NEW.sync_xid := pg_current_xact_id();
  RETURN NEW;
END $body$;

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  legal_name text,
  fiscal_address text,
  cuit text NOT NULL,
  vat_condition text NOT NULL,
  gross_income_number text,
  activity_start_date date,
  pos_number integer NOT NULL,
  issues_a_to_monotributo boolean,
  shows_vat_transparency boolean,
  identification_threshold bigint NOT NULL DEFAULT 1000000000,
  plan text NOT NULL DEFAULT 'fixed',
  allows_negative_stock boolean NOT NULL DEFAULT false,
  max_discount_rate integer NOT NULL DEFAULT 1000,
  version integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now()
);

CREATE TABLE branches (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  address text NOT NULL,
  pos_number integer,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id)
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Null from the first sign-in until the user creates or joins a business.
  business_id uuid REFERENCES businesses,
  email text NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  commission_rate integer NOT NULL DEFAULT 0,
  is_active boolean NOT NULL DEFAULT true,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id)
);
-- A deactivated employee keeps their history, and their address is free for another business.
CREATE UNIQUE INDEX ON users (email) WHERE is_active;

CREATE TABLE branch_assignments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  user_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  -- Null when the user's own role applies.
  role text,
  UNIQUE (user_id, branch_id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id)
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at instant NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  user_agent text NOT NULL,
  created_at instant NOT NULL DEFAULT now(),
  expires_at instant NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE commands (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  content_hash text NOT NULL,
  result json,
  PRIMARY KEY (business_id, id)
);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid,
  user_id uuid,
  action text NOT NULL,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  label text NOT NULL,
  before json,
  after json,
  occurred_at instant NOT NULL DEFAULT now(),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id)
);
CREATE INDEX ON audit_events (business_id, occurred_at, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  EXECUTE FUNCTION reject_change();
`;
