export const m015Images = `
CREATE TABLE images (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- A product photo is deleted once no product shows it.
  is_product_photo boolean NOT NULL,
  -- One WebP file per size.
  small bytea NOT NULL,
  medium bytea NOT NULL,
  large bytea NOT NULL,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id)
);
`;
