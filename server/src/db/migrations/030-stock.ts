export const m030Stock = `
CREATE TABLE stock_lots (
  -- Derived from branch, variant, batch and expiry, so the primary key keeps those unique.
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  batch_code text,
  expiry date,
  quantity bigint NOT NULL,
  reserved bigint NOT NULL,
  sync_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id)
);
CREATE INDEX ON stock_lots (variant_id, branch_id);
CREATE INDEX ON stock_lots (sync_xid, branch_id);
CREATE INDEX ON stock_lots (branch_id, expiry, id) WHERE expiry IS NOT NULL AND quantity > 0;
CREATE TRIGGER stamp_sync_xid BEFORE UPDATE ON stock_lots
  FOR EACH ROW EXECUTE FUNCTION stamp_sync_xid();

CREATE TABLE stock_movements (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  lot_id uuid NOT NULL,
  quantity bigint NOT NULL,
  reserved bigint NOT NULL,
  reason text NOT NULL,
  -- The sale, order, transfer or other record that the reason refers to.
  reference_id uuid NOT NULL,
  note text,
  user_id uuid,
  occurred_at instant NOT NULL DEFAULT now(),
  FOREIGN KEY (business_id, lot_id) REFERENCES stock_lots (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON stock_movements (lot_id, occurred_at);
CREATE INDEX ON stock_movements USING brin (occurred_at) WITH (autosummarize);
CREATE INDEX ON stock_movements (reference_id) WHERE reserved <> 0;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_movements
  EXECUTE FUNCTION reject_change();

CREATE TABLE stock_minimums (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  minimum bigint NOT NULL CHECK (minimum >= 0),
  -- When the available stock fell to the minimum. Null while it is above.
  alerted_at instant,
  UNIQUE (branch_id, variant_id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id)
);
CREATE INDEX ON stock_minimums (branch_id, alerted_at, id) WHERE alerted_at IS NOT NULL;

CREATE VIEW low_stock_alerts AS
  SELECT m.* FROM stock_minimums m
  JOIN variants v ON v.id = m.variant_id
  JOIN products p ON p.id = v.product_id
  WHERE m.alerted_at IS NOT NULL AND NOT v.is_archived AND NOT p.is_archived;

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  number integer NOT NULL,
  from_branch_id uuid NOT NULL,
  to_branch_id uuid NOT NULL CHECK (to_branch_id <> from_branch_id),
  status text NOT NULL,
  note text,
  delivery_note_id uuid,
  version integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  UNIQUE (business_id, number),
  FOREIGN KEY (business_id, from_branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, to_branch_id) REFERENCES branches (business_id, id)
);
CREATE INDEX ON transfers (to_branch_id) WHERE status IN ('draft', 'sent', 'discrepancy');

-- A draft has a line per variant. Sending replaces those with a line per lot.
CREATE TABLE transfer_lines (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  transfer_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  batch_code text,
  expiry date,
  quantity bigint NOT NULL CHECK (quantity > 0),
  received bigint NOT NULL DEFAULT 0,
  -- The part of the difference between sent and received that a manager has settled.
  resolved bigint NOT NULL DEFAULT 0 CHECK (resolved <= abs(quantity - received)),
  FOREIGN KEY (business_id, transfer_id) REFERENCES transfers (business_id, id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id)
);
CREATE INDEX ON transfer_lines (transfer_id);
CREATE INDEX ON transfer_lines (variant_id) WHERE quantity > received + resolved;

CREATE TABLE transfer_events (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  transfer_id uuid NOT NULL,
  kind text NOT NULL,
  -- Only a resolution has a line and a quantity.
  line_id uuid REFERENCES transfer_lines,
  quantity bigint,
  note text,
  user_id uuid NOT NULL,
  occurred_at instant NOT NULL DEFAULT now(),
  FOREIGN KEY (business_id, transfer_id) REFERENCES transfers (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON transfer_events (transfer_id);
CREATE INDEX ON transfer_events (line_id) WHERE line_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON transfer_events
  EXECUTE FUNCTION reject_change();

CREATE VIEW stock_in_transit AS
  SELECT l.business_id, l.transfer_id, t.to_branch_id AS branch_id, l.variant_id, l.batch_code,
    l.expiry, l.quantity - l.received - l.resolved AS quantity
  FROM transfers t JOIN transfer_lines l ON l.transfer_id = t.id
  WHERE t.status IN ('sent', 'discrepancy') AND l.quantity > l.received + l.resolved;

CREATE TABLE stock_counts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  status text NOT NULL,
  started_by uuid NOT NULL,
  started_at instant NOT NULL DEFAULT now(),
  approved_by uuid,
  approved_at instant,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, started_by) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, approved_by) REFERENCES users (business_id, id)
);
CREATE INDEX ON stock_counts (branch_id, started_at, id);
-- Two unfinished counts would each apply the same difference.
CREATE UNIQUE INDEX ON stock_counts (branch_id) WHERE status IN ('counting', 'submitted');

CREATE TABLE stock_count_lines (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  count_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  counted bigint NOT NULL CHECK (counted >= 0),
  -- The quantity on hand when this variant was counted.
  expected bigint NOT NULL,
  counted_at instant NOT NULL DEFAULT now(),
  UNIQUE (count_id, variant_id),
  FOREIGN KEY (business_id, count_id) REFERENCES stock_counts (business_id, id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id)
);
CREATE INDEX ON stock_count_lines (count_id, counted_at, id);
`;
