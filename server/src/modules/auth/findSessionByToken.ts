import type { Session } from '@persiana/contracts/auth';
import { markPrepared } from '../../db/preparedStatements';
import { queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import type { AuthenticatedSession } from '../../http/context';
import type { Runtime } from '../../runtime';
import { parseBusinessRow } from '../business';
import { hashToken } from './credentials';

interface SessionRow extends Omit<Session['user'], 'branchIds'> {
  sessionId: string;
  business: Record<string, unknown> | null;
  branches: Session['branches'] | null;
}

/** One query per request, so that a change of role or a revoked token takes effect at once. */
export async function findSessionByToken(
  runtime: Runtime,
  token: string,
): Promise<AuthenticatedSession | null> {
  const [row] = await queryRows<SessionRow>(
    runtime.sequelize,
    markPrepared(sql`
      SELECT s.id AS session_id, u.id, u.email, u.name, u.role, u.commission_rate,
        to_json(b) AS business,
        (SELECT json_agg(json_build_object(
            'id', br.id, 'name', br.name, 'address', br.address, 'isArchived', br.is_archived,
            'posNumber', coalesce(br.pos_number, b.pos_number),
            'role', CASE WHEN u.role = 'admin' THEN u.role ELSE coalesce(a.role, u.role) END
          ) ORDER BY br.is_archived, br.id)
          FROM branches br
          LEFT JOIN branch_assignments a ON a.branch_id = br.id AND a.user_id = u.id
          WHERE br.business_id = b.id
            AND (u.role = 'admin' OR a.id IS NOT NULL)) AS branches
      FROM sessions s
      JOIN users u ON u.id = s.user_id
      LEFT JOIN businesses b ON b.id = u.business_id
      WHERE s.token_hash = ${hashToken(token)} AND s.expires_at > now() AND u.is_active`),
  );
  if (!row) return null;
  const { sessionId, business, branches, ...user } = row;
  return {
    sessionId,
    user: { ...user, branchIds: branches?.map((branch) => branch.id) ?? [] },
    business: business && parseBusinessRow(business),
    branches: branches ?? [],
  };
}

export function describeSession({ user, business, branches }: AuthenticatedSession): Session {
  return { user, business, branches };
}
