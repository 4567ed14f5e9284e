import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { UNRECEIVED_SUPPLIER_ORDERS } from '../../business';
import { updateProducts } from '../../catalog';
import { getAffiliatedSupplier } from '../crossing/readAffiliations';
import { STOP_FOLLOWING } from './saveLinks';

/** A receipt matches no archived product, so it would create a duplicate of each. */
async function assertOrdersAreReceived(scope: Scope, supplier: { id: string; name: string }) {
  const [order] = await scope.query(
    sql`SELECT branch_id FROM ${UNRECEIVED_SUPPLIER_ORDERS}
      WHERE business_id = ${scope.businessId} AND affiliation_id = ${supplier.id} LIMIT 1`,
  );
  if (order) {
    const message = `Antes de archivar, recibí o cancelá tus pedidos a ${supplier.name}.`;
    throw new RuleViolation('unreceived_orders', message);
  }
}

/** The products whose every variant follows this supplier, and has no stock on hand or in transit. */
function listUnstockedProducts(scope: Scope, affiliationId: string) {
  return scope.query<{ id: string }>(sql`
    SELECT p.id FROM products p
    JOIN variants v ON v.product_id = p.id AND NOT v.is_archived
    LEFT JOIN variant_links l
      ON l.variant_id = v.id AND l.affiliation_id = ${affiliationId} AND l.markup_rate IS NOT NULL
    WHERE p.business_id = ${scope.businessId} AND NOT p.is_archived
    GROUP BY p.id
    HAVING bool_and(l.id IS NOT NULL
      AND NOT EXISTS (SELECT FROM stock_lots WHERE variant_id = v.id AND quantity <> 0)
      AND NOT EXISTS (
        SELECT FROM transfer_lines line JOIN transfers t ON t.id = line.transfer_id
        WHERE line.variant_id = v.id AND t.status IN ('sent', 'discrepancy')))
    ORDER BY p.id`);
}

export async function unlinkSupplierProducts(
  scope: TransactionScope,
  { affiliationId, archivesUnstocked }: ParsedInputOf<typeof wholesaleApi.unlinkSupplierProducts>,
) {
  const supplier = await getAffiliatedSupplier(scope, { affiliationId });
  if (archivesUnstocked) await assertOrdersAreReceived(scope, supplier);
  const products = archivesUnstocked ? await listUnstockedProducts(scope, affiliationId) : [];
  await updateProducts(
    scope,
    products.map(({ id }) => ({ id, isArchived: true })),
  );
  await scope.execute(sql`${STOP_FOLLOWING} WHERE affiliation_id = ${affiliationId}`);
  scope.publish('wholesale');
  return { archivedCount: products.length };
}
