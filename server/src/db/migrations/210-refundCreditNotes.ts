export const m210RefundCreditNotes = `
-- Null if the refund issued no credit note, or was recorded before this column existed.
ALTER TABLE refunds ADD credit_note_id uuid,
  ADD FOREIGN KEY (business_id, credit_note_id) REFERENCES documents (business_id, id);
`;
