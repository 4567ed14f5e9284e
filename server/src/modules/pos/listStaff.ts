import type { Role } from '@persiana/domain/access/permissions';
import type { Rate } from '@persiana/domain/numbers/rate';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';

interface StaffMember {
  id: string;
  name: string;
  email: string;
  commissionRate: Rate;
  role: Role;
  /** Whether they may work at the branch today. */
  hasAccess: boolean;
}

/** Every user of the business, with their role at one branch. */
export function listStaff(scope: Scope, branchId: string): Promise<StaffMember[]> {
  return scope.query<StaffMember>(sql`
    SELECT u.id, u.name, u.email, u.commission_rate,
      CASE WHEN u.role = 'admin' THEN u.role ELSE coalesce(a.role, u.role) END AS role,
      u.is_active AND (u.role = 'admin' OR a.id IS NOT NULL) AS has_access
    FROM users u
    LEFT JOIN branch_assignments a ON a.user_id = u.id AND a.branch_id = ${branchId}
    WHERE u.business_id = ${scope.businessId} ORDER BY u.name`);
}

export async function getStaffMember(scope: Scope, branchId: string, userId: string) {
  const member = (await listStaff(scope, branchId)).find(({ id }) => id === userId);
  if (!member) throw createNotFoundError('Esa persona no es parte del equipo.');
  return member;
}
