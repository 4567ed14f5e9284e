import { hasPermission, ROLES } from '@persiana/domain/access/permissions';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';

const CRM_ROLES = ROLES.filter((role) => hasPermission(role, 'crm.manage'));

export async function listAssignees(scope: Scope) {
  const items = await scope.query<{ id: string; name: string }>(sql`
    SELECT u.id, u.name FROM users u
    WHERE u.business_id = ${scope.businessId} AND u.is_active AND (u.role = 'admin' OR EXISTS (
      SELECT 1 FROM branch_assignments a
      WHERE a.user_id = u.id AND coalesce(a.role, u.role) = ANY (${CRM_ROLES})))
    ORDER BY u.name, u.id`);
  return { items };
}

/** Work given to a user who cannot open the CRM would never be seen. */
export async function assertAssignable(scope: Scope, userId: string, field: string): Promise<void> {
  const { items } = await listAssignees(scope);
  if (!items.some(({ id }) => id === userId)) {
    throw new RuleViolation('not_assignable', 'Elegí a un vendedor o encargado activo.', field);
  }
}
