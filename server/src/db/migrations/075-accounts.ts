export const m075Accounts = `
CREATE TABLE account_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  -- Taken under the customer's lock, so it orders each account.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  branch_id uuid,
  reason text NOT NULL,
  -- Positive for a charge, negative for a payment.
  amount bigint NOT NULL CHECK (amount <> 0),
  -- The running balance, this entry included.
  balance bigint NOT NULL,
  due_date date CHECK ((due_date IS NOT NULL) = (amount > 0)),
  -- The sale, refund, document or collection that the reason refers to.
  reference_id uuid,
  sale_id uuid,
  note text,
  user_id uuid,
  occurred_at instant NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id),
  -- Deferred, because the limit is checked before the sale is written.
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON account_entries (customer_id, sequence);
CREATE INDEX ON account_entries (business_id, occurred_at)
  WHERE reason IN ('creditNote', 'debitNote', 'adjustment');
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON account_entries
  EXECUTE FUNCTION reject_change();

-- The unpaid part of each charge. A customer's rows add up to what they owe.
CREATE TABLE open_charges (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  due_date date NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  FOREIGN KEY (business_id, id) REFERENCES account_entries (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id)
);
CREATE INDEX ON open_charges (customer_id, due_date);
CREATE INDEX ON open_charges (business_id, due_date) INCLUDE (amount, customer_id);

CREATE TABLE collections (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  user_id uuid NOT NULL,
  number integer NOT NULL,
  method text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  reference text,
  balance_after bigint NOT NULL,
  -- Of the debt that was open when it was collected. Voiding restores the debt with this date.
  oldest_due_date date,
  collected_at instant NOT NULL DEFAULT now(),
  voided_at instant,
  UNIQUE (business_id, id),
  UNIQUE (business_id, number),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
`;
