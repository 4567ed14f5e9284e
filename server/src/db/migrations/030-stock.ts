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
`;
