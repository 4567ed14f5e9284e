export const m192NoteEntries = `
-- Net plus exempt, as computeFiscalAmounts gives them. A pending document has no stored amounts.
CREATE FUNCTION compute_document_net(letter text, lines jsonb) RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN (
  SELECT sum(CASE WHEN letter = 'C' OR vat_rate = 'exempt' THEN gross
    ELSE round(gross * 100 / (100 + vat_rate::numeric)) + adjustment END)
  FROM (
    SELECT "vatRate" AS vat_rate, sum(total)::numeric(30, 10) AS gross,
      coalesce(sum("netAdjustment"), 0) AS adjustment
    FROM jsonb_to_recordset(lines) AS ("vatRate" text, total bigint, "netAdjustment" bigint)
    GROUP BY 1
  ) rates);

-- What manual notes add to each sale's revenue today. Credit is negative: it is by how much the
-- invoices, less their credit notes, fall short of the goods that the customer kept. So a credit
-- ends when a return pays the same amount, or when the sale is invoiced again.
CREATE VIEW note_balances AS
SELECT s.id AS sale_id, balance.kind, balance.total, balance.net,
  coalesce(round(balance.net * sold.uncosted_share), 0) AS uncosted_net
FROM sales s,
  LATERAL (
    SELECT sum(total) AS total, sum(net) AS net,
      sum(net - charges_net) FILTER (WHERE cost IS NULL) / nullif(sum(net - charges_net), 0) AS uncosted_share
    FROM sale_lines WHERE sale_id = s.id
  ) sold,
  LATERAL (
    SELECT coalesce(sum(l.total), 0) AS total, coalesce(sum(l.net), 0) AS net
    FROM refunds r JOIN refund_lines l ON l.refund_id = r.id WHERE r.sale_id = s.id
  ) refunded,
  LATERAL (
    SELECT 'creditNote' AS kind, sum(sign * d.total) - (sold.total - refunded.total) AS total,
      sum(sign * compute_document_net(d.letter, d.lines)) - (sold.net - refunded.net) AS net
    FROM documents d JOIN (VALUES ('invoice', 1), ('creditNote', -1)) signs (kind, sign) USING (kind)
    WHERE d.sale_id = s.id AND d.status <> 'voided'
    HAVING sum(sign * d.total) < sold.total - refunded.total
    UNION ALL
    SELECT kind, sum(total), sum(compute_document_net(letter, lines)) FROM documents
    WHERE sale_id = s.id AND kind = 'debitNote' AND status <> 'voided' GROUP BY kind
  ) balance;

-- Each change of note_balances, on its own date and at the branch that has the sale's revenue.
CREATE TABLE note_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  kind text NOT NULL,
  total bigint NOT NULL,
  net bigint NOT NULL,
  -- The part of net that belongs to lines sold with no cost.
  uncosted_net bigint NOT NULL,
  occurred_at instant NOT NULL,
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id)
);
CREATE INDEX ON note_entries (branch_id, occurred_at);
CREATE INDEX ON note_entries (sale_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON note_entries
  EXECUTE FUNCTION reject_change();

-- An existing balance takes the date of its latest note that was not issued with a refund.
INSERT INTO note_entries (business_id, branch_id, sale_id, kind, total, net, uncosted_net, occurred_at)
SELECT origin.business_id, origin.branch_id, b.sale_id, b.kind, b.total, b.net, b.uncosted_net, note.created_at
FROM (
  SELECT DISTINCT ON (d.sale_id, d.kind) d.sale_id, d.kind, d.created_at FROM documents d
  WHERE d.related_id IS NOT NULL AND d.status <> 'voided'
  ORDER BY d.sale_id, d.kind, EXISTS (
    SELECT FROM refunds r
    WHERE r.sale_id = d.sale_id AND abs(extract(epoch FROM r.refunded_at - d.created_at)) < 60
  ), d.created_at DESC
) note
  JOIN note_balances b USING (sale_id, kind)
  JOIN sales origin ON origin.id = get_origin_sale_id(b.sale_id);

DROP INDEX account_entries_business_id_occurred_at_idx;
`;
