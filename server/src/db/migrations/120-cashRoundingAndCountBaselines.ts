export const m120CashRoundingAndCountBaselines = `
ALTER TABLE counter_settings ADD cash_rounding_step integer NOT NULL DEFAULT 0;

-- The moment whose quantity on hand is in the column "expected".
ALTER TABLE stock_count_lines ADD baseline_at instant NOT NULL DEFAULT now();
UPDATE stock_count_lines SET baseline_at = counted_at;
`;
