export const m035Purchasing = `
ALTER TABLE suppliers
  ADD cuit text,
  ADD phone text,
  ADD email text,
  ADD note text,
  ADD is_archived boolean NOT NULL DEFAULT false,
  ADD version integer NOT NULL DEFAULT 0;

CREATE TABLE goods_receipts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  supplier_id uuid,
  reference text,
  lines json NOT NULL,
  total bigint NOT NULL,
  price_offers json NOT NULL,
  user_id uuid,
  received_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON goods_receipts (business_id, received_at, id);
`;
