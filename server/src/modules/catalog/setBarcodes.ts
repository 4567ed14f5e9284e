import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { recordAudit } from '../audit';
import { attachCatalogData } from './attachCatalogData';
import { lockProductsOfVariants } from './lockProducts';
import { reindexProducts } from './reindexProducts';

export async function setBarcodes(
  scope: TransactionScope,
  updates: readonly { variantId: string; barcode: string | null }[],
): Promise<void> {
  if (updates.length === 0) return;
  await lockProductsOfVariants(scope, updates);
  const variants = await attachCatalogData(
    scope,
    updates.map(({ variantId, barcode }) => ({ variantId, newBarcode: barcode })),
  );
  const changes = variants.filter(({ barcode, newBarcode }) => barcode !== newBarcode);
  if (changes.length === 0) return;

  const variantIds = changes.map(({ variantId }) => variantId);
  const barcodes = changes.map(({ newBarcode }) => newBarcode);
  const keys = barcodes.map((barcode) => barcode && getBarcodeKey(barcode));
  // The unique index is checked row by row, so two variants can swap codes only through null.
  await scope.execute(sql`
    UPDATE variants SET barcode_key = NULL
    WHERE id = ANY (${variantIds}::uuid[]) AND barcode IS NOT NULL`);
  await scope.execute(sql`
    UPDATE variants v SET barcode = c.barcode, barcode_key = c.barcode_key
    FROM unnest(${variantIds}::uuid[], ${barcodes}::text[], ${keys}::text[])
      AS c (id, barcode, barcode_key)
    WHERE v.id = c.id`);
  await recordAudit(
    scope,
    changes.map(({ productId, name, barcode, newBarcode }) => ({
      action: 'update',
      entity: 'product',
      entityId: productId,
      label: name,
      before: { barcode },
      after: { barcode: newBarcode },
    })),
  );
  await reindexProducts(
    scope,
    changes.map(({ productId }) => productId),
  );
}
