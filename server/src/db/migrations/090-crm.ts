export const m090Crm = `
CREATE TABLE opportunities (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  quote_id uuid,
  title text NOT NULL,
  value bigint NOT NULL CHECK (value >= 0),
  notes text,
  stage text NOT NULL,
  stage_changed_at instant NOT NULL DEFAULT now(),
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, owner_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, quote_id) REFERENCES documents (business_id, id)
);
CREATE INDEX ON opportunities (business_id, stage, stage_changed_at, id);
CREATE INDEX ON opportunities (customer_id);

-- Every quote made for an opportunity. The id is the quote's.
CREATE TABLE opportunity_quotes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  opportunity_id uuid NOT NULL,
  FOREIGN KEY (business_id, id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, opportunity_id) REFERENCES opportunities (business_id, id)
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  assignee_id uuid NOT NULL,
  customer_id uuid,
  opportunity_id uuid,
  title text NOT NULL,
  due_date date NOT NULL,
  done_at instant,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, assignee_id) REFERENCES users (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, opportunity_id) REFERENCES opportunities (business_id, id)
);
CREATE INDEX ON tasks (business_id, due_date, id) WHERE done_at IS NULL;
CREATE INDEX ON tasks (business_id, due_date, id) WHERE done_at IS NOT NULL;
CREATE INDEX ON tasks (customer_id);
CREATE INDEX ON tasks (opportunity_id);

CREATE TABLE segments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  rules jsonb NOT NULL,
  UNIQUE (business_id, id),
  UNIQUE (business_id, name)
);

CREATE TABLE campaigns (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  subject text NOT NULL,
  body text NOT NULL,
  coupon_code text,
  rules jsonb NOT NULL,
  status text NOT NULL,
  -- Fixed when sending starts, so that every message is alike.
  coupon_description text,
  reply_to text,
  recipient_count integer NOT NULL DEFAULT 0,
  sent_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now(),
  started_at instant,
  last_batch_at instant,
  version integer NOT NULL DEFAULT 0,
  UNIQUE (business_id, id)
);
CREATE INDEX ON campaigns (business_id, created_at, id);
CREATE INDEX ON campaigns (last_batch_at) WHERE status = 'sending';

CREATE TABLE campaign_recipients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  campaign_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  -- pending, then claimed, then sent, failed or skipped.
  status text NOT NULL,
  -- The address that the message went to.
  email text,
  unsubscribe_token uuid UNIQUE,
  claimed_at instant,
  UNIQUE (campaign_id, customer_id),
  FOREIGN KEY (business_id, campaign_id) REFERENCES campaigns (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id)
);
CREATE INDEX ON campaign_recipients (campaign_id, status, id);
`;
