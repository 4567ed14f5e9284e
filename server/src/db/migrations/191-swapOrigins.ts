export const m191SwapOrigins = `
-- The sale that first sold the goods: sale_id itself, unless that is the new sale of a swap.
ALTER TABLE refunds ADD origin_sale_id uuid,
  ADD FOREIGN KEY (business_id, origin_sale_id) REFERENCES sales (business_id, id);
WITH RECURSIVE origins AS (
  SELECT r.id, r.kind, r.exchange_sale_id, r.sale_id AS origin_sale_id FROM refunds r
  WHERE NOT EXISTS (SELECT FROM refunds WHERE exchange_sale_id = r.sale_id AND kind = 'swap')
  UNION ALL
  SELECT r.id, r.kind, r.exchange_sale_id, swap.origin_sale_id
  FROM origins swap JOIN refunds r ON r.sale_id = swap.exchange_sale_id WHERE swap.kind = 'swap'
)
UPDATE refunds r SET origin_sale_id = o.origin_sale_id FROM origins o WHERE o.id = r.id;
-- A table with deferred checks still to run cannot be altered.
SET CONSTRAINTS ALL IMMEDIATE;
ALTER TABLE refunds ALTER origin_sale_id SET NOT NULL;

CREATE FUNCTION get_origin_sale_id(uuid) RETURNS uuid LANGUAGE sql STABLE
RETURN coalesce((SELECT origin_sale_id FROM refunds WHERE exchange_sale_id = $1 AND kind = 'swap'), $1);

CREATE OR REPLACE FUNCTION queue_refund_totals() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO pending_totals
  SELECT r.id, s.branch_id, r.sale_id FROM inserted r JOIN sales s ON s.id = r.origin_sale_id;
  RETURN NULL;
END $body$;

-- Deferred, because the new sale of a swap is written after its refund.
CREATE FUNCTION queue_swap_at_origin() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE pending_totals SET branch_id = (SELECT branch_id FROM sales WHERE id = NEW.origin_sale_id)
  WHERE id = NEW.exchange_sale_id;
  RETURN NULL;
END $body$;
CREATE CONSTRAINT TRIGGER queue_swap_at_origin AFTER INSERT ON refunds DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW.kind = 'swap') EXECUTE FUNCTION queue_swap_at_origin();

-- Swaps move to their origin's branch and shipping gets a column, so everything is folded again.
TRUNCATE pending_totals, sale_totals, payment_totals, product_totals;
ALTER TABLE product_totals ADD shipping_net bigint NOT NULL;
INSERT INTO pending_totals
SELECT s.id, coalesce(origin.branch_id, s.branch_id), s.id FROM sales s
  LEFT JOIN refunds swap ON swap.exchange_sale_id = s.id AND swap.kind = 'swap'
  LEFT JOIN sales origin ON origin.id = swap.origin_sale_id
UNION ALL
SELECT r.id, origin.branch_id, r.sale_id FROM refunds r JOIN sales origin ON origin.id = r.origin_sale_id;
`;
