export const m193ExchangePayouts = `
-- What a till paid out in an exchange whose return was then refused. Negative when it is reversed.
CREATE TABLE exchange_payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  -- The new sale of the exchange.
  sale_id uuid NOT NULL,
  method text NOT NULL,
  amount bigint NOT NULL,
  occurred_at instant NOT NULL,
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  -- Deferred, because the payout is written before its sale.
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON exchange_payouts (branch_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON exchange_payouts
  EXECUTE FUNCTION reject_change();

INSERT INTO exchange_payouts (business_id, branch_id, sale_id, method, amount, occurred_at)
SELECT m.business_id, m.branch_id, s.id, m.method, -m.amount, m.occurred_at
FROM money_movements m JOIN sales s ON s.id = m.reference_id WHERE m.kind = 'refund';
`;
