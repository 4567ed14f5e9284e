const FOLLOWING_TABLES = ['sales', 'orders', 'documents', 'opportunities', 'tasks'];

export const m180MergedCustomers = `
-- The profile that replaced this one, which is never a merged one itself.
ALTER TABLE customers
  ADD merged_into_id uuid,
  ADD FOREIGN KEY (business_id, merged_into_id) REFERENCES customers (business_id, id),
  ADD CHECK (merged_into_id IS NULL OR merged_into_id <> id AND is_archived AND balance = 0);
CREATE INDEX ON customers (merged_into_id) WHERE merged_into_id IS NOT NULL;

-- A note's reversal can be on another account than the note's own entry.
CREATE INDEX ON account_entries (reference_id) WHERE reason IN ('creditNote', 'debitNote', 'adjustment');
CREATE INDEX ON orders (customer_id) WHERE customer_id IS NOT NULL;

-- A queued sale or an open form can still name a merged profile. The lock is the one that the foreign
-- key takes anyway, and it orders this write before or after a merge in progress.
CREATE FUNCTION follow_merged_customer() RETURNS trigger LANGUAGE plpgsql AS $body$
DECLARE survivor_id uuid;
BEGIN
  LOOP
    SELECT merged_into_id INTO survivor_id FROM customers WHERE id = NEW.customer_id FOR KEY SHARE;
    IF survivor_id IS NULL THEN RETURN NEW; END IF;
    NEW.customer_id := survivor_id;
  END LOOP;
END $body$;
${FOLLOWING_TABLES.map(
  (table) => `
CREATE TRIGGER follow_merged_customer BEFORE INSERT OR UPDATE OF customer_id ON ${table}
  FOR EACH ROW WHEN (NEW.customer_id IS NOT NULL) EXECUTE FUNCTION follow_merged_customer();`,
).join('')}
`;
