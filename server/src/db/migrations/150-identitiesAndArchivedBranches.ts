export const m150IdentitiesAndArchivedBranches = `
  -- Who signs in. The same person is a different user in each business that they have worked for.
  CREATE TABLE auth_identities (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE
  );
  INSERT INTO auth_identities SELECT gen_random_uuid(), email FROM users GROUP BY email;

  ALTER TABLE users ADD auth_id uuid;
  UPDATE users u SET auth_id = i.id FROM auth_identities i WHERE i.email = u.email;
  ALTER TABLE users ALTER auth_id SET NOT NULL, ADD FOREIGN KEY (auth_id) REFERENCES auth_identities;
  DROP INDEX users_email_idx;
  CREATE UNIQUE INDEX ON users (auth_id) WHERE is_active;

  ALTER TABLE branches ADD is_archived boolean NOT NULL DEFAULT false;

  CREATE OR REPLACE VIEW low_stock_alerts AS
    SELECT m.* FROM stock_minimums m
    JOIN variants v ON v.id = m.variant_id
    JOIN products p ON p.id = v.product_id
    JOIN branches b ON b.id = m.branch_id
    WHERE m.alerted_at IS NOT NULL AND NOT v.is_archived AND NOT p.is_archived AND NOT b.is_archived;
`;
