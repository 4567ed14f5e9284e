export const m012Team = `
CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  email text NOT NULL,
  -- { name, role, assignments, commissionRate }
  membership jsonb NOT NULL,
  expires_at instant NOT NULL,
  UNIQUE (email, business_id)
);

CREATE TABLE export_links (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  token_hash text NOT NULL UNIQUE,
  expires_at instant NOT NULL
);
`;
