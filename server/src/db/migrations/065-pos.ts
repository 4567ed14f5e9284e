export const m065Pos = `
CREATE TABLE counter_settings (
  -- One row per business, under the business's own id.
  id uuid PRIMARY KEY CHECK (id = business_id),
  business_id uuid NOT NULL REFERENCES businesses,
  -- [{ count, surchargeRate }]
  installment_plans jsonb NOT NULL,
  -- [{ id, name, branchId }]
  terminals jsonb NOT NULL,
  scale_format jsonb NOT NULL,
  version integer NOT NULL,
  changed_at instant NOT NULL
);

-- A handed-over sale that broke a rule. The id is the sale's.
CREATE TABLE sale_reviews (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  status text NOT NULL,
  -- [{ kind, message }]
  findings jsonb NOT NULL,
  issues_invoice boolean NOT NULL,
  resolved_by uuid,
  resolved_at instant,
  FOREIGN KEY (business_id, id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, resolved_by) REFERENCES users (business_id, id)
);
CREATE INDEX ON sale_reviews (branch_id, status);

-- A draft sale with its attempt to charge a card. The id becomes the sale's.
CREATE TABLE terminal_charges (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  user_id uuid NOT NULL,
  status text NOT NULL,
  -- Null when the cancellation arrived before the charge request.
  draft jsonb CHECK (draft IS NOT NULL OR status = 'cancelled'),
  message text,
  started_at instant NOT NULL DEFAULT now(),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON terminal_charges (started_at) WHERE status IN ('pending', 'cancelling');
`;
