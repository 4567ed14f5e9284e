import type { CatalogEntry } from '@persiana/contracts/sync';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import type { Centavos } from '@persiana/domain/numbers/money';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { buildAnyId, markPrepared } from '../../db/preparedStatements';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { CATALOG_ENTRY_COLUMNS } from './catalogEntryColumns';

interface VariantRow extends CatalogEntry {
  businessId: string;
  unitCost: Centavos | null;
}

export type CatalogLine<Line> = VariantRow & { name: string } & Line;

/** Adds each line's variant data, cost included, and refuses a variant of another business. */
export async function attachCatalogData<Line extends { variantId: string }>(
  scope: Scope,
  lines: readonly Line[],
): Promise<CatalogLine<Line>[]> {
  // The business is checked below: in the query, stale statistics would favour its index over the ids.
  const variants = await scope.queryInBatch<VariantRow>(
    markPrepared(sql`
    SELECT ${CATALOG_ENTRY_COLUMNS}, p.cost AS unit_cost, v.business_id
    FROM variants v JOIN products p ON p.id = v.product_id
    WHERE v.id = ${buildAnyId(lines.map((line) => line.variantId))}`),
  );
  const variantsById = new Map(variants.map((variant) => [variant.variantId, variant]));

  return lines.map((line, index) => {
    const variant = variantsById.get(line.variantId);
    if (variant?.businessId !== scope.businessId) {
      const message = 'Uno de los productos no está en el catálogo.';
      throw new RuleViolation('unknown_variant', message, `lines.${index}.variantId`);
    }
    return { ...variant, name: formatVariantName(variant.productName, variant.attrs), ...line };
  });
}
