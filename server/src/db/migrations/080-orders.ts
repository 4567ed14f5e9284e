export const m080Orders = `
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  number integer NOT NULL,
  channel text NOT NULL,
  status text NOT NULL,
  customer_id uuid,
  -- Who accepted the order, and earns its commission.
  seller_id uuid,
  sale_id uuid,
  delivery_note_id uuid,
  contact jsonb NOT NULL,
  lines jsonb NOT NULL,
  delivery jsonb NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  coupon_code text,
  payment_option text NOT NULL,
  payment_instructions text,
  note text,
  -- The secret part of the shopper's tracking page, and that page's address.
  access_token text UNIQUE,
  page_url text,
  -- The checkout that placed the order, so that a double submit makes one.
  submission_id uuid,
  -- Set while an online payment may be in progress at the provider.
  checkout_started_at instant,
  tracking_code text,
  carrier_status text,
  -- The unit cost of each variant that a supplier ships, and the tracking codes of those parcels.
  dropship_costs jsonb NOT NULL DEFAULT '{}',
  dropship_tracking_code text,
  is_unread boolean NOT NULL DEFAULT true,
  has_withdrawal boolean NOT NULL DEFAULT false,
  search_text text COLLATE "C" NOT NULL,
  version integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now(),
  activity_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, id),
  UNIQUE (business_id, number),
  UNIQUE (business_id, submission_id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, seller_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, delivery_note_id) REFERENCES documents (business_id, id)
);
CREATE INDEX ON orders (branch_id) WHERE is_unread;
CREATE INDEX ON orders (sale_id) WHERE sale_id IS NOT NULL;
CREATE INDEX ON orders (business_id, activity_at, id);
CREATE INDEX ON orders (status, business_id, activity_at, id);
CREATE INDEX ON orders (checkout_started_at) WHERE checkout_started_at IS NOT NULL;
CREATE INDEX ON orders USING gin (search_vector(search_text));

CREATE TABLE order_payments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  order_id uuid NOT NULL,
  method text NOT NULL,
  amount bigint NOT NULL CHECK (amount >= 0),
  reference text,
  status text NOT NULL,
  -- Less than the amount when part of the order's sale had been returned already.
  refund_amount bigint NOT NULL DEFAULT 0 CHECK (refund_amount BETWEEN 0 AND amount),
  FOREIGN KEY (business_id, order_id) REFERENCES orders (business_id, id)
);
CREATE INDEX ON order_payments (order_id);
CREATE UNIQUE INDEX ON order_payments (order_id) WHERE status = 'received';
CREATE UNIQUE INDEX ON order_payments (order_id) WHERE method = 'online';
CREATE INDEX ON order_payments (id) WHERE status = 'refunding';

CREATE TABLE order_events (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  order_id uuid NOT NULL,
  kind text NOT NULL,
  note text,
  -- The messaging service's id of an inbound message.
  message_id text,
  user_id uuid,
  occurred_at instant NOT NULL DEFAULT now(),
  UNIQUE (business_id, message_id),
  FOREIGN KEY (business_id, order_id) REFERENCES orders (business_id, id),
  FOREIGN KEY (business_id, user_id) REFERENCES users (business_id, id)
);
CREATE INDEX ON order_events (order_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON order_events
  EXECUTE FUNCTION reject_change();
`;
