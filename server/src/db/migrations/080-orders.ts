export const m080Orders = `
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  sale_id uuid,
  channel text NOT NULL,
  status text NOT NULL,
  is_unread boolean NOT NULL DEFAULT true,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id)
);
CREATE INDEX ON orders (branch_id) WHERE is_unread;
`;
