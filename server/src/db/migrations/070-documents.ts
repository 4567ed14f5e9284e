export const m070Documents = `
CREATE TABLE documents (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  -- On a quote, the sale that it was converted into.
  sale_id uuid,
  customer_id uuid,
  -- The invoice of a credit or debit note.
  related_id uuid CHECK ((related_id IS NOT NULL) = (kind IN ('creditNote', 'debitNote'))),
  -- The sale, order or transfer of a delivery note.
  source_kind text,
  source_id uuid,
  kind text NOT NULL,
  letter text,
  status text NOT NULL,
  status_message text,
  rejection_code integer,
  pos_number integer NOT NULL,
  -- On a pending document, number, issue_date and seller describe an attempt whose outcome is in doubt.
  number integer,
  issue_date date,
  seller jsonb,
  buyer jsonb NOT NULL,
  lines jsonb NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  -- { rows: [{ vatRate, net, vat }], net, vat, exempt }, as the authority approved it.
  amounts jsonb,
  note text,
  valid_until date,
  shows_prices boolean NOT NULL DEFAULT true,
  cae text,
  cae_due_date date,
  created_at instant NOT NULL DEFAULT now(),
  CHECK (status <> 'authorized' OR (number, issue_date, seller, amounts, cae, cae_due_date) IS NOT NULL),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, related_id) REFERENCES documents (business_id, id)
);
CREATE UNIQUE INDEX ON documents (business_id, number, pos_number, kind, coalesce(letter, ''))
  WHERE number IS NOT NULL;
-- Businesses that share a CUIT share its series, and only one of them may record an authorization.
CREATE UNIQUE INDEX ON documents (cae, (seller ->> 'cuit'), pos_number, kind, letter, number)
  WHERE cae IS NOT NULL;
CREATE UNIQUE INDEX ON documents (business_id, source_id) WHERE source_id IS NOT NULL;
CREATE INDEX ON documents (business_id, pos_number, kind, letter, number, id)
  WHERE status IN ('pending', 'rejected');
CREATE INDEX ON documents (business_id, created_at, id);
CREATE INDEX ON documents (business_id, kind, created_at, id) WHERE kind <> 'invoice';
CREATE INDEX ON documents (business_id, issue_date, id) WHERE status = 'authorized';
CREATE INDEX ON documents (sale_id);
CREATE INDEX ON documents (customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON documents (related_id) WHERE related_id IS NOT NULL;

CREATE FUNCTION reject_authorized_change() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  RAISE EXCEPTION 'Document % is authorized and cannot change', OLD.id;
END $body$;
CREATE TRIGGER keep_authorized BEFORE UPDATE OR DELETE ON documents
  FOR EACH ROW WHEN (OLD.status = 'authorized') EXECUTE FUNCTION reject_authorized_change();

-- A row exists while a worker holds the series, or, with no holder, while the series backs off.
CREATE TABLE series_leases (
  business_id uuid NOT NULL REFERENCES businesses,
  pos_number integer NOT NULL,
  kind text NOT NULL,
  letter text NOT NULL,
  holder_id uuid,
  expires_at instant NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  delay_message text,
  PRIMARY KEY (business_id, pos_number, kind, letter)
);

-- Quotes and delivery notes are numbered here; the authority numbers the rest.
CREATE TABLE document_counters (
  business_id uuid NOT NULL REFERENCES businesses,
  pos_number integer NOT NULL,
  kind text NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (business_id, pos_number, kind)
);

-- What a sale needs in order to honour a quote. The id is that of its document.
CREATE TABLE quotes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  seller_id uuid NOT NULL,
  price_list_id uuid,
  discount_rate integer,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, seller_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, price_list_id) REFERENCES price_lists (business_id, id)
);

ALTER TABLE businesses ADD logo_image_id uuid,
  ADD FOREIGN KEY (id, logo_image_id) REFERENCES images (business_id, id);

CREATE TABLE credentials (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  role text NOT NULL,
  ciphertext bytea NOT NULL,
  UNIQUE (business_id, role)
);
`;
