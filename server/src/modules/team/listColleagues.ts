import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

export async function listColleagues(context: RequestContext, { branchId }: { branchId?: string }) {
  const branchIds = branchId ? [branchId] : context.branchIds;
  const items = await context.query<{ id: string; name: string; isActive: boolean }>(sql`
    SELECT id, name, is_active FROM users u
    WHERE business_id = ${context.businessId} AND (role = 'admin' OR EXISTS (
      SELECT FROM branch_assignments WHERE user_id = u.id AND branch_id = ANY (${branchIds}::uuid[])))
    ORDER BY name`);
  return { items };
}
