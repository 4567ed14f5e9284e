export const m140QuoteSalesAndSkus = `
ALTER TABLE sale_lines ADD sku text;

-- The sales that a quote was converted into. The id is that of the sale.
CREATE TABLE quote_sales (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  quote_id uuid NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, id) REFERENCES sales (business_id, id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (business_id, quote_id) REFERENCES quotes (business_id, id)
);
CREATE INDEX ON quote_sales (quote_id);

-- What is left to sell of each quoted variant. A cancelled sale takes nothing.
CREATE VIEW unsold_quote_lines AS
SELECT d.id AS quote_id, quoted.position, quoted.variant_id, quoted.name, quoted.unit, quoted.unit_price,
  (quoted.quantity - sold.quantity)::bigint AS quantity
FROM documents d,
  LATERAL (
    SELECT (line ->> 'variantId')::uuid AS variant_id, line ->> 'name' AS name, line ->> 'unit' AS unit,
      (line -> 'unitPrice')::bigint AS unit_price,
      sum((line -> 'quantity')::bigint) AS quantity, min(position) AS position
    FROM jsonb_array_elements(d.lines) WITH ORDINALITY AS lines (line, position)
    GROUP BY 1, 2, 3, 4
  ) quoted,
  LATERAL (
    SELECT coalesce(sum(l.quantity) FILTER (WHERE l.variant_id = quoted.variant_id), 0) AS quantity
    FROM quote_sales q
    JOIN sales s ON s.id = q.id AND s.status <> 'cancelled'
    JOIN sale_lines l ON l.sale_id = s.id
    WHERE q.quote_id = d.id
  ) sold
WHERE d.kind = 'quote' AND quoted.quantity > sold.quantity;

INSERT INTO quote_sales (id, business_id, quote_id)
SELECT sale_id, business_id, id FROM documents WHERE kind = 'quote' AND sale_id IS NOT NULL;
`;
