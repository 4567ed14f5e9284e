import type { Scope } from '../../db/scope';
import { join, sql } from '../../db/sql';
import { UNRECEIVED_SUPPLIER_ORDERS } from './unreceivedSupplierOrders';

/** What must be done before the branch can be archived, in the user's words. */
export async function listArchiveBlockers(scope: Scope, branchId: string): Promise<string[]> {
  const isAtBranch = sql`business_id = ${scope.businessId} AND branch_id = ${branchId}`;
  const blockers = [
    {
      remedy: 'cerrar sus cajas',
      records: sql`registers WHERE ${isAtBranch} AND status = 'open'`,
    },
    {
      remedy: 'entregar o cancelar sus pedidos',
      records: sql`orders WHERE ${isAtBranch} AND status IN ('new', 'accepted', 'prepared')`,
    },
    {
      remedy: 'terminar sus transferencias',
      records: sql`
        transfers WHERE business_id = ${scope.businessId} AND status IN ('draft', 'sent', 'discrepancy')
          AND ${branchId} IN (from_branch_id, to_branch_id)`,
    },
    {
      remedy: 'terminar su recuento',
      records: sql`stock_counts WHERE ${isAtBranch} AND status IN ('counting', 'submitted')`,
    },
    {
      remedy: 'transferir o ajustar su stock hasta que quede en cero',
      records: sql`stock_lots WHERE ${isAtBranch} AND quantity > 0`,
    },
    {
      remedy: 'quitarla de la tienda online',
      records: sql`
        stores WHERE business_id = ${scope.businessId} AND is_open
          AND (branch_id = ${branchId} OR published -> 'pickupBranchIds' @> to_jsonb(${branchId}::text))`,
    },
    {
      remedy: 'elegir otra sucursal para la venta mayorista',
      records: sql`supplier_profiles WHERE ${isAtBranch}`,
    },
    {
      remedy: 'recibir o cancelar sus pedidos a mayoristas',
      records: sql`${UNRECEIVED_SUPPLIER_ORDERS} WHERE ${isAtBranch}`,
    },
    {
      remedy: 'pasar a otra sucursal a quienes solo trabajan ahí',
      records: sql`
        users u WHERE is_active AND role <> 'admin'
          AND id IN (SELECT user_id FROM branch_assignments WHERE ${isAtBranch})
          AND NOT EXISTS (
            SELECT FROM branch_assignments a JOIN branches b ON b.id = a.branch_id
            WHERE a.user_id = u.id AND b.id <> ${branchId} AND NOT b.is_archived)`,
    },
  ];
  const queries = blockers.map(
    ({ remedy, records }) =>
      sql`SELECT ${remedy}::text AS remedy WHERE EXISTS (SELECT FROM ${records})`,
  );
  const rows = await scope.query<{ remedy: string }>(join(queries, ' UNION ALL '));
  return rows.map(({ remedy }) => remedy);
}
