export const m070Documents = `
CREATE TABLE documents (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  sale_id uuid,
  customer_id uuid,
  kind text NOT NULL,
  letter text,
  status text NOT NULL,
  status_message text,
  pos_number integer NOT NULL,
  -- On a pending document, the number of an attempt whose outcome is in doubt.
  number integer,
  issue_date date,
  buyer jsonb NOT NULL,
  lines jsonb NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  cae text,
  cae_due_date date,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id)
);
CREATE UNIQUE INDEX ON documents (business_id, pos_number, kind, coalesce(letter, ''), number)
  WHERE number IS NOT NULL;
CREATE INDEX ON documents (business_id, pos_number, kind, letter, number, id)
  WHERE status = 'pending';
CREATE INDEX ON documents (sale_id);

CREATE TABLE series_leases (
  business_id uuid NOT NULL REFERENCES businesses,
  pos_number integer NOT NULL,
  type_code integer NOT NULL,
  holder_id uuid NOT NULL,
  expires_at instant NOT NULL,
  PRIMARY KEY (business_id, pos_number, type_code)
);
`;
