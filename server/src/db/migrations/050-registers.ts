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
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE UNIQUE INDEX ON registers (branch_id, user_id) WHERE status = 'open';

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
`;
