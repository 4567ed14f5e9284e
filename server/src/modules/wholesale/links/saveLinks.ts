import { uniqBy } from 'es-toolkit';
import type { Rate } from '@persiana/domain/numbers/rate';
import { generateId } from '../../../db/model';
import type { TransactionScope } from '../../../db/scope';
import { buildInsert, sql } from '../../../db/sql';
import type { SupplierAccess } from '../crossing/supplierAccess';
import type { ImportedVariant } from './importVariants';

/** The link stays, so that later receipts still find the variant. */
export const STOP_FOLLOWING = sql`
  UPDATE variant_links SET markup_rate = NULL, supplier_price = NULL, is_dropship = false`;

/** With `terms`, each variant follows this supplier's price instead of any other supplier's. */
export async function saveLinks(
  scope: TransactionScope,
  { affiliationId }: SupplierAccess,
  variants: ImportedVariant[],
  terms: { markupRate: Rate; isDropship: boolean } | null,
): Promise<void> {
  if (variants.length === 0) return;
  const rows = uniqBy(variants, (variant) => variant.ownVariantId).map((variant) => ({
    id: generateId(),
    affiliationId,
    variantId: variant.ownVariantId,
    supplierVariantId: variant.id,
    markupRate: terms && terms.markupRate,
    supplierPrice: terms && variant.unitPrice,
    isDropship: terms?.isDropship ?? false,
  }));
  if (terms) {
    await scope.execute(sql`${STOP_FOLLOWING}
      WHERE markup_rate IS NOT NULL AND variant_id = ANY (${rows.map((row) => row.variantId)}::uuid[])`);
  }
  await scope.execute(sql`
    ${buildInsert('variant_links', scope.businessId, rows)}
    ON CONFLICT (affiliation_id, supplier_variant_id) DO UPDATE
    SET variant_id = excluded.variant_id, markup_rate = excluded.markup_rate,
      supplier_price = excluded.supplier_price, is_dropship = excluded.is_dropship`);
  scope.publish('wholesale');
}
