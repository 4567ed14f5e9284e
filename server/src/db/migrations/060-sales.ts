export const m060Sales = `
CREATE TABLE sales (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  register_id uuid,
  customer_id uuid,
  -- Who rang the sale up, and who earns its commission.
  user_id uuid,
  seller_id uuid,
  channel text NOT NULL,
  status text NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  -- [{ method, amount, tendered, reference }]; with exchange_credit, the amounts add up to the total.
  payments jsonb NOT NULL,
  exchange_credit bigint NOT NULL DEFAULT 0,
  -- A held sale has moved its stock and money, but has no invoice until a manager accepts it.
  is_held boolean NOT NULL DEFAULT false,
  sold_at instant NOT NULL,
  recorded_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, register_id) REFERENCES registers (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, seller_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON sales (branch_id, sold_at, id);
CREATE INDEX ON sales (branch_id, sold_at, id) WHERE status = 'cancelled' OR is_held;
CREATE INDEX ON sales (register_id) WHERE register_id IS NOT NULL;
-- The code on a receipt.
CREATE INDEX ON sales (right(id::text, 8));
-- The included columns let a segment add up purchases without reading the table.
CREATE INDEX ON sales (customer_id, sold_at) INCLUDE (id, branch_id, status, total)
  WHERE customer_id IS NOT NULL;

CREATE TABLE sale_lines (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  -- Null for a charge such as shipping.
  variant_id uuid,
  name text NOT NULL,
  unit text NOT NULL,
  quantity bigint NOT NULL CHECK (quantity > 0),
  unit_price bigint NOT NULL,
  discount bigint NOT NULL,
  surcharge bigint NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  vat_rate text NOT NULL,
  -- The total without VAT for an RI seller, and the total itself for any other.
  net bigint NOT NULL,
  -- Of the whole line, on the day of the sale. Null when the product had no cost.
  cost bigint,
  commission_rate integer NOT NULL,
  commission bigint NOT NULL,
  -- [{ batchCode, expiry, quantity }]; empty when the line moved no stock.
  lots jsonb NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id)
);
CREATE INDEX ON sale_lines (sale_id);
CREATE INDEX ON sale_lines (variant_id) INCLUDE (sale_id);

-- A return, an exchange or a cancellation. Its amounts are positive and are subtracted from sales.
CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  user_id uuid,
  kind text NOT NULL,
  reason text,
  total bigint NOT NULL CHECK (total >= 0),
  -- [{ method, amount }]; with exchange_credit, the amounts add up to the total.
  payments jsonb NOT NULL,
  exchange_credit bigint NOT NULL DEFAULT 0,
  exchange_sale_id uuid,
  register_id uuid,
  refunded_at instant NOT NULL,
  UNIQUE (business_id, id),
  -- Deferred, because the returned goods are back in stock before the new sale is recorded.
  FOREIGN KEY (business_id, exchange_sale_id) REFERENCES sales (business_id, id)
    DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (business_id, register_id) REFERENCES registers (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON refunds (sale_id);
CREATE INDEX ON refunds (branch_id, refunded_at);

CREATE TABLE refund_lines (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  refund_id uuid NOT NULL,
  sale_line_id uuid NOT NULL,
  quantity bigint NOT NULL CHECK (quantity > 0),
  total bigint NOT NULL,
  net bigint NOT NULL,
  cost bigint,
  commission bigint NOT NULL,
  FOREIGN KEY (business_id, refund_id) REFERENCES refunds (business_id, id),
  FOREIGN KEY (business_id, sale_line_id) REFERENCES sale_lines (business_id, id)
);
CREATE INDEX ON refund_lines (refund_id);
CREATE INDEX ON refund_lines (sale_line_id);
`;
