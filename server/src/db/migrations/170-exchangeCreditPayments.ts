export const m170ExchangeCreditPayments = `
-- [{ method, amount }]: the payments behind exchange_credit, which the new sale inherits.
ALTER TABLE refunds ADD credit_payments jsonb NOT NULL DEFAULT '[]';
UPDATE refunds r SET credit_payments = jsonb_build_array(jsonb_build_object(
  'method', coalesce(s.payments->0->>'method', 'cash'), 'amount', r.exchange_credit))
FROM sales s WHERE s.id = r.sale_id AND r.exchange_credit > 0;

CREATE INDEX ON refunds (exchange_sale_id) WHERE exchange_sale_id IS NOT NULL;
`;
