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
    SELECT v.attrs FROM variants v JOIN stock_lots l ON l.variant_id = v.id
    WHERE v.id = ANY (${variantIds}::uuid[]) AND (l.quantity <> 0 OR l.reserved <> 0) LIMIT 1`);
  if (stocked) {
    const name = formatVariantName(productName, stocked.attrs);
    throw new RuleViolation(
      'variant_has_stock',
      `${name} todavía tiene stock. Ajustalo a cero en cada sucursal antes de quitar la variante.`,
    );
  }
  await scope.execute(
    sql`UPDATE variants SET is_archived = true WHERE id = ANY (${variantIds}::uuid[])`,
  );
}
