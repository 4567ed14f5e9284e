export const m050Registers = `
CREATE TABLE registers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  user_id uuid NOT NULL,
  status text NOT NULL,
  opening_float bigint NOT NULL CHECK (opening_float >= 0),
  opened_at instant NOT NULL DEFAULT now(),
  closed_at instant,
  -- Amounts by payment method. Both are null while the register is open.
  expected jsonb,
  counted jsonb,
  note text,
  -- Sales that reached the server after the close.
  late_sale_count integer NOT NULL DEFAULT 0,
  approver_id uuid,
  approved_at instant,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, approver_id) REFERENCES users (business_id, id)
);
CREATE UNIQUE INDEX ON registers (branch_id, user_id) WHERE status = 'open';
CREATE INDEX ON registers (business_id, opened_at, id);
CREATE INDEX ON registers (branch_id) WHERE status = 'closed' AND approved_at IS NULL;

-- Every movement of money, signed. Those with a register are that drawer's movements.
CREATE TABLE money_movements (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  register_id uuid,
  kind text NOT NULL,
  method text NOT NULL CHECK (method <> 'account'),
  amount bigint NOT NULL,
  reference_id uuid NOT NULL,
  note text,
  user_id uuid,
  occurred_at instant NOT NULL,
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, register_id) REFERENCES registers (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON money_movements (register_id);
CREATE INDEX ON money_movements (branch_id, occurred_at);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON money_movements
  EXECUTE FUNCTION reject_change();

CREATE TABLE manager_pins (
  -- The id of the manager.
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  salt bytea NOT NULL,
  hash bytea NOT NULL,
  FOREIGN KEY (business_id, id) REFERENCES users (business_id, id)
);

-- What a manager's PIN allows a user to do, once.
CREATE TABLE overrides (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  user_id uuid NOT NULL,
  manager_id uuid NOT NULL,
  actions text[] NOT NULL,
  detail text,
  expires_at instant NOT NULL,
  used_at instant,
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, manager_id) REFERENCES users (business_id, id)
);
`;
