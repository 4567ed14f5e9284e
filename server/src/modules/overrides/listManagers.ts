import type { Manager } from '@persiana/contracts/overrides';
import { hasPermission, ROLES } from '@persiana/domain/access/permissions';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

const OVERRIDING_ROLES = ROLES.filter((role) => hasPermission(role, 'sales.override'));

export async function listManagers(context: RequestContext, { branchId }: { branchId?: string }) {
  const branchIds = branchId ? [branchId] : context.branchIds;
  const managers = await context.query<Manager>(sql`
    SELECT u.id, u.name, p.id IS NOT NULL AS has_pin
    FROM users u LEFT JOIN manager_pins p ON p.id = u.id
    WHERE u.business_id = ${context.businessId} AND u.is_active AND (u.role = 'admin' OR EXISTS (
      SELECT FROM branch_assignments a
      WHERE a.user_id = u.id AND a.branch_id = ANY (${branchIds}::uuid[])
        AND coalesce(a.role, u.role) = ANY (${OVERRIDING_ROLES}::text[])))
    ORDER BY u.name, u.id`);
  return { managers };
}
