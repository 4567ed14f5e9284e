export const m040Customers = `
CREATE TABLE customers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  cuit text,
  dni text,
  vat_condition text NOT NULL,
  address text,
  email text,
  phone text,
  price_list_id uuid,
  has_opted_in boolean NOT NULL DEFAULT false,
  credit_limit bigint NOT NULL DEFAULT 0,
  balance bigint NOT NULL DEFAULT 0,
  is_archived boolean NOT NULL DEFAULT false,
  search_text text COLLATE "C" NOT NULL,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, price_list_id) REFERENCES price_lists (business_id, id)
);
`;
