export const m130BranchServices = `
-- The code on a receipt is long enough to be the proof of a purchase at another branch.
DROP INDEX sales_right_idx;
CREATE INDEX ON sales (right(id::text, 12));

-- The part of net that is shipping or a payment surcharge, which earns no commission.
ALTER TABLE sale_lines ADD charges_net bigint NOT NULL DEFAULT 0;
ALTER TABLE refund_lines ADD charges_net bigint NOT NULL DEFAULT 0;
ALTER TABLE sale_totals ADD charges_net bigint NOT NULL DEFAULT 0;

-- refunds.branch_id is the branch that took the goods back. Only a swap is reported there.
CREATE OR REPLACE FUNCTION queue_refund_totals() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO pending_totals
  SELECT r.id, CASE r.kind WHEN 'swap' THEN r.branch_id ELSE s.branch_id END, r.sale_id
  FROM inserted r JOIN sales s ON s.id = r.sale_id;
  RETURN NULL;
END $body$;

-- Product totals are kept per variant, so every sale and refund is folded again.
TRUNCATE pending_totals, sale_totals, payment_totals, product_totals;
ALTER TABLE product_totals
  ADD variant_id uuid,
  DROP CONSTRAINT product_totals_branch_id_day_count_first_date_product_id_key,
  ADD UNIQUE NULLS NOT DISTINCT (branch_id, day_count, first_date, product_id, variant_id);
INSERT INTO pending_totals
SELECT id, branch_id, id FROM sales UNION ALL SELECT id, branch_id, sale_id FROM refunds;

CREATE FUNCTION pg_temp.list_pickup_branches(config jsonb) RETURNS jsonb LANGUAGE sql
RETURN config - 'offersPickup' || jsonb_build_object('pickupBranchIds',
  CASE WHEN config->'offersPickup' = 'true' THEN jsonb_build_array(config->'branchId') ELSE '[]' END);
UPDATE stores
SET draft = pg_temp.list_pickup_branches(draft), published = pg_temp.list_pickup_branches(published);
DROP FUNCTION pg_temp.list_pickup_branches;
`;
