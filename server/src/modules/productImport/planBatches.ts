import { sumBy } from 'es-toolkit';
import type { ImportedProduct } from '@persiana/domain/productImport/importedProduct';
import { listBarcodeKeys, type MatchState } from '@persiana/domain/productImport/matchProduct';
import { planImport, type ImportPlan } from '@persiana/domain/productImport/planImport';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertRowCount } from '@persiana/domain/spreadsheets/worksheet';
import type { Scope } from '../../db/scope';
import { sql, type Sql } from '../../db/sql';
import type { ProductImport } from './findImport';
import { loadCatalogProducts } from './loadCatalogProducts';

interface BatchKeys {
  rowCount: number;
  barcodeKeys: string[];
  skuKeys: string[];
}

function findDuplicates(keys: string[]): Set<string> {
  const seenKeys = new Set<string>();
  const duplicates = new Set<string>();
  for (const key of keys) {
    if (seenKeys.has(key)) duplicates.add(key);
    seenKeys.add(key);
  }
  return duplicates;
}

async function loadMatchState(
  scope: Scope,
  { id, batchCount }: ProductImport,
): Promise<MatchState> {
  const batches = await scope.query<BatchKeys>(sql`
    SELECT row_count, barcode_keys, sku_keys FROM product_import_batches
    WHERE business_id = ${scope.businessId} AND import_id = ${id}`);
  if (batches.length < batchCount) {
    throw new RuleViolation(
      'incomplete_import',
      'La planilla no llegó completa. Volvé a elegir el archivo.',
    );
  }
  assertRowCount(sumBy(batches, (batch) => batch.rowCount));
  const barcodeKeys = batches.flatMap((batch) => batch.barcodeKeys);
  const fileBarcodeKeys = new Set(barcodeKeys);
  if (fileBarcodeKeys.size < barcodeKeys.length) {
    throw new RuleViolation('duplicate_barcode', 'La planilla tiene códigos de barras repetidos.');
  }
  const sharedSkuKeys = findDuplicates(batches.flatMap((batch) => batch.skuKeys));
  return { fileBarcodeKeys, sharedSkuKeys, matchedIds: new Set() };
}

function buildCandidateQuery(scope: Scope, products: ImportedProduct[], maxProductId: string): Sql {
  const exportedIds = products.flatMap(({ exportedId }) => exportedId ?? []);
  const skus = products.flatMap(({ sku }) => sku ?? []);
  return sql`
    SELECT id FROM products
    WHERE business_id = ${scope.businessId} AND id <= ${maxProductId} AND (
      id IN (SELECT unnest(${exportedIds}::uuid[]))
      OR lower(sku) IN (SELECT lower(unnest(${skus}::text[])))
      OR lower(name) IN (SELECT lower(unnest(${products.map(({ name }) => name)}::text[]))))
    UNION
    SELECT product_id FROM variants
    WHERE business_id = ${scope.businessId} AND NOT is_archived AND barcode_key IS NOT NULL
      AND barcode_key = ANY (${products.flatMap(listBarcodeKeys)}::text[])`;
}

/** Plans the staged batches one at a time, so that memory holds only one and the file's keys. */
export async function* planBatches(
  scope: Scope,
  productImport: ProductImport,
  acceptsRenames: boolean,
): AsyncGenerator<ImportPlan> {
  const { id, branchId, batchCount } = productImport;
  const state = await loadMatchState(scope, productImport);
  // Ids grow with time, so this bound keeps the products that a commit creates from being matched.
  const [newestProduct] = await scope.query<{ id: string }>(sql`
    SELECT id FROM products WHERE business_id = ${scope.businessId} ORDER BY id DESC LIMIT 1`);

  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const [batch] = await scope.query<{ products: ImportedProduct[] }>(sql`
      SELECT products FROM product_import_batches
      WHERE business_id = ${scope.businessId} AND import_id = ${id} AND batch_index = ${batchIndex}`);
    const products = batch?.products ?? [];
    const catalog = newestProduct
      ? await loadCatalogProducts(
          scope,
          branchId,
          buildCandidateQuery(scope, products, newestProduct.id),
        )
      : [];
    yield planImport(products, catalog, state, acceptsRenames);
  }
}
