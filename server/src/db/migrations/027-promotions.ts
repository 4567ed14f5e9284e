export const m027Promotions = `
CREATE TABLE promotions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  benefit jsonb NOT NULL,
  -- Null for an automatic promotion.
  code text,
  starts_at instant,
  ends_at instant,
  product_ids uuid[] NOT NULL,
  category_ids uuid[] NOT NULL,
  weekdays integer[] NOT NULL,
  payment_methods text[] NOT NULL,
  max_uses integer,
  use_count integer NOT NULL DEFAULT 0 CHECK (use_count >= 0),
  is_active boolean NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id)
);
CREATE UNIQUE INDEX ON promotions (business_id, code) WHERE NOT is_archived;
CREATE INDEX ON promotions (business_id, created_at, id) WHERE NOT is_archived;

-- Each definition that a promotion had while active, so that an offline sale can be recomputed.
CREATE TABLE promotion_revisions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  promotion_id uuid NOT NULL,
  code text,
  definition jsonb NOT NULL,
  published_at instant NOT NULL,
  replaced_at instant NOT NULL DEFAULT 'infinity',
  FOREIGN KEY (business_id, promotion_id) REFERENCES promotions (business_id, id)
);
CREATE INDEX ON promotion_revisions (business_id, code, replaced_at);
CREATE UNIQUE INDEX ON promotion_revisions (promotion_id) WHERE replaced_at = 'infinity';

CREATE TABLE coupon_redemptions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  promotion_id uuid NOT NULL,
  -- The sale or order that used the coupon.
  reference_id uuid NOT NULL,
  UNIQUE (business_id, reference_id),
  FOREIGN KEY (business_id, promotion_id) REFERENCES promotions (business_id, id)
);
`;
