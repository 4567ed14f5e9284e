export const m025ProductImport = `
CREATE TABLE product_imports (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  batch_count integer NOT NULL,
  -- Progress of the running commit, written outside its transaction.
  applied_batch_count integer NOT NULL DEFAULT 0,
  -- Null until the import is committed.
  totals json,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id)
);

CREATE TABLE product_import_batches (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  import_id uuid NOT NULL,
  batch_index integer NOT NULL,
  row_count integer NOT NULL,
  -- The keys of the products below, so that matching need not parse them.
  exported_ids uuid[] NOT NULL,
  names text[] NOT NULL,
  barcode_keys text[] NOT NULL,
  sku_keys text[] NOT NULL,
  products json NOT NULL,
  UNIQUE (import_id, batch_index),
  FOREIGN KEY (business_id, import_id) REFERENCES product_imports (business_id, id) ON DELETE CASCADE
);
`;
