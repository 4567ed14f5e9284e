import { formatVariantName, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';

/** Refuses a variant with stock, whose units would otherwise vanish from every screen. */
export async function archiveVariants(
  scope: TransactionScope,
  productName: string,
  variantIds: string[],
): Promise<void> {
  if (variantIds.length === 0) return;
  const [stocked] = await scope.query<{ attrs: VariantAttributes }>(sql`
    SELECT attrs FROM variants v
    WHERE id = ANY (${variantIds}::uuid[]) AND (
      EXISTS (SELECT 1 FROM stock_lots WHERE variant_id = v.id AND (quantity <> 0 OR reserved <> 0))
      OR EXISTS (SELECT 1 FROM stock_in_transit WHERE variant_id = v.id))
    LIMIT 1`);
  if (stocked) {
    const name = formatVariantName(productName, stocked.attrs);
    throw new RuleViolation(
      'variant_has_stock',
      `${name} todavía tiene stock en una sucursal o en tránsito. Dejalo en cero antes de quitar la variante.`,
    );
  }
  await scope.execute(
    sql`UPDATE variants SET is_archived = true WHERE id = ANY (${variantIds}::uuid[])`,
  );
}
