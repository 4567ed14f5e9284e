export const m100Reports = `
CREATE TABLE finance_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  kind text NOT NULL,
  category text NOT NULL,
  method text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  note text,
  -- Null for money that passed through no drawer.
  register_id uuid,
  user_id uuid NOT NULL,
  occurred_at instant NOT NULL,
  voided_at instant,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, register_id) REFERENCES registers (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON finance_entries (branch_id, occurred_at, id);

-- Sales and refunds that are not yet in the totals below. A sale only appends here, so tills never
-- wait for each other on a row of totals.
CREATE TABLE pending_totals (
  -- The id of the sale or of the refund.
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL,
  sale_id uuid NOT NULL
);

CREATE FUNCTION queue_sale_totals() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO pending_totals SELECT id, branch_id, id FROM inserted;
  RETURN NULL;
END $body$;
CREATE TRIGGER queue_totals AFTER INSERT ON sales
  REFERENCING NEW TABLE AS inserted EXECUTE FUNCTION queue_sale_totals();

CREATE FUNCTION queue_refund_totals() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO pending_totals SELECT id, branch_id, sale_id FROM inserted;
  RETURN NULL;
END $body$;
CREATE TRIGGER queue_totals AFTER INSERT ON refunds
  REFERENCING NEW TABLE AS inserted EXECUTE FUNCTION queue_refund_totals();

-- modules/reports/totals/tables.ts defines how these three are derived.
CREATE TABLE sale_totals (
  branch_id uuid NOT NULL,
  date date NOT NULL,
  hour integer NOT NULL,
  channel text NOT NULL,
  seller_id uuid,
  user_id uuid,
  sale_count bigint NOT NULL,
  sold bigint NOT NULL,
  refunded bigint NOT NULL,
  net bigint NOT NULL,
  -- Of the lines that have a cost.
  profit bigint NOT NULL,
  earned_commission bigint NOT NULL,
  refunded_commission bigint NOT NULL,
  UNIQUE NULLS NOT DISTINCT (branch_id, date, hour, channel, seller_id, user_id)
);

CREATE TABLE payment_totals (
  branch_id uuid NOT NULL,
  date date NOT NULL,
  method text NOT NULL,
  sold bigint NOT NULL,
  refunded bigint NOT NULL,
  PRIMARY KEY (branch_id, date, method)
);

CREATE TABLE product_totals (
  branch_id uuid NOT NULL,
  -- The row covers day_count days from first_date. Each line is counted once per day_count.
  day_count integer NOT NULL,
  first_date date NOT NULL,
  -- Null for charges such as shipping.
  product_id uuid,
  quantity bigint NOT NULL,
  sold bigint NOT NULL,
  refunded bigint NOT NULL,
  net bigint NOT NULL,
  -- The part of net that was sold with no cost on record.
  uncosted_net bigint NOT NULL,
  cost bigint NOT NULL,
  UNIQUE NULLS NOT DISTINCT (branch_id, day_count, first_date, product_id)
);
`;
