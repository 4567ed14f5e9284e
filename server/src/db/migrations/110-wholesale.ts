/** The only tables whose rows refer to two businesses. */
export const m110Wholesale = `
CREATE TABLE supplier_profiles (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL UNIQUE,
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  description text,
  -- Its stock is offered, and its inbox takes the orders.
  branch_id uuid NOT NULL,
  minimum_order bigint NOT NULL CHECK (minimum_order >= 0),
  is_listed boolean NOT NULL,
  accepts_dropship boolean NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  version integer NOT NULL,
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id)
);
CREATE INDEX ON supplier_profiles (search_text, id) WHERE is_listed;

CREATE TABLE affiliations (
  id uuid PRIMARY KEY,
  supplier_id uuid NOT NULL REFERENCES supplier_profiles (business_id),
  reseller_id uuid NOT NULL REFERENCES businesses CHECK (reseller_id <> supplier_id),
  status text NOT NULL,
  -- Null is the retail list.
  price_list_id uuid,
  -- The reseller as the supplier's customer.
  customer_id uuid CHECK (customer_id IS NOT NULL OR status <> 'active'),
  contact_email text NOT NULL,
  message text,
  requested_at instant NOT NULL,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (supplier_id, reseller_id),
  UNIQUE (reseller_id, id),
  FOREIGN KEY (supplier_id, price_list_id) REFERENCES price_lists (business_id, id),
  FOREIGN KEY (supplier_id, customer_id) REFERENCES customers (business_id, id)
);

-- A reseller's variant that is the same goods as a supplier's.
CREATE TABLE variant_links (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  affiliation_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  supplier_variant_id uuid NOT NULL REFERENCES variants,
  -- Both null unless the variant follows the supplier's price.
  markup_rate integer,
  supplier_price bigint CHECK ((supplier_price IS NULL) = (markup_rate IS NULL)),
  is_dropship boolean NOT NULL CHECK (markup_rate IS NOT NULL OR NOT is_dropship),
  UNIQUE (affiliation_id, supplier_variant_id),
  FOREIGN KEY (business_id, affiliation_id) REFERENCES affiliations (reseller_id, id),
  FOREIGN KEY (business_id, variant_id) REFERENCES variants (business_id, id)
);
CREATE INDEX ON variant_links (business_id, variant_id);
CREATE INDEX ON variant_links (business_id) WHERE is_dropship;
CREATE UNIQUE INDEX ON variant_links (variant_id) WHERE markup_rate IS NOT NULL;

-- A reseller's side of an order in a supplier's inbox.
CREATE TABLE supplier_orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  affiliation_id uuid NOT NULL,
  remote_order_id uuid NOT NULL UNIQUE REFERENCES orders,
  -- The reseller's inbox order that was forwarded, and the variants of it that this order covers.
  source_order_id uuid,
  source_variant_ids uuid[] NOT NULL,
  -- The last status that was written in the source order's history.
  reported_status text NOT NULL DEFAULT 'new',
  receipt_id uuid,
  placed_at instant NOT NULL DEFAULT now(),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, affiliation_id) REFERENCES affiliations (reseller_id, id),
  FOREIGN KEY (business_id, source_order_id) REFERENCES orders (business_id, id),
  FOREIGN KEY (business_id, receipt_id) REFERENCES goods_receipts (business_id, id)
);
CREATE INDEX ON supplier_orders (business_id, placed_at, id);
CREATE INDEX ON supplier_orders (source_order_id) WHERE source_order_id IS NOT NULL;
`;
