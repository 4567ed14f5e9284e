import { uniq, zip } from 'es-toolkit';
import { generateBarcode, getBarcodeKey } from '@persiana/domain/catalog/barcode';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { attachCatalogData } from '../attachCatalogData';
import { lockProductsOfVariants } from '../lockProducts';
import { setBarcodes } from '../setBarcodes';

/** Draws again after a collision, which is rare among a billion codes. */
async function generateUnusedBarcodes(scope: Scope, count: number): Promise<string[]> {
  for (;;) {
    const barcodes = uniq(Array.from({ length: count }, generateBarcode));
    const used = await scope.query(sql`
      SELECT 1 FROM variants WHERE business_id = ${scope.businessId} AND NOT is_archived
        AND barcode_key = ANY (${barcodes.map(getBarcodeKey)}::text[])`);
    if (barcodes.length === count && used.length === 0) return barcodes;
  }
}

export async function generateBarcodes(
  scope: TransactionScope,
  { variantIds }: { variantIds: string[] },
) {
  const references = uniq(variantIds).map((variantId) => ({ variantId }));
  await lockProductsOfVariants(scope, references);
  const variants = await attachCatalogData(scope, references);
  const unusedBarcodes = await generateUnusedBarcodes(scope, variants.length);
  const updates = zip(variants, unusedBarcodes).map(([{ variantId, barcode }, unusedBarcode]) => ({
    variantId,
    barcode: barcode ?? unusedBarcode,
  }));
  await setBarcodes(scope, updates);
  return {
    barcodes: Object.fromEntries(updates.map(({ variantId, barcode }) => [variantId, barcode])),
  };
}
