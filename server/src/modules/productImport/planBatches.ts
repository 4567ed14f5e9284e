import type { ImportedProduct } from '@persiana/domain/productImport/importedProduct';
import type { MatchState } from '@persiana/domain/productImport/matchProduct';
import { planImport, type ImportPlan } from '@persiana/domain/productImport/planImport';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertRowCount } from '@persiana/domain/spreadsheets/worksheet';
import type { Scope } from '../../db/scope';
import { sql, type Sql } from '../../db/sql';
import type { ProductImport } from './findImport';
import { loadCatalogProducts } from './loadCatalogProducts';

interface FileSummary {
  batchCount: number;
  rowCount: number;
  barcodeKeysByBatch: string[][];
  sharedSkuKeys: string[];
}

async function loadMatchState(scope: Scope, batches: Sql, batchCount: number): Promise<MatchState> {
  const [file] = await scope.query<FileSummary>(sql`
    SELECT count(*) AS batch_count, sum(row_count) AS row_count,
      json_agg(barcode_keys) AS barcode_keys_by_batch,
      ARRAY(SELECT key FROM ${batches}, unnest(sku_keys) key GROUP BY key HAVING count(*) > 1)
        AS shared_sku_keys
    FROM ${batches}`);
  if (file?.batchCount !== batchCount) {
    throw new RuleViolation(
      'incomplete_import',
      'La planilla no llegó completa. Volvé a elegir el archivo.',
    );
  }
  assertRowCount(file.rowCount);
  const barcodeKeys = file.barcodeKeysByBatch.flat();
  const fileBarcodeKeys = new Set(barcodeKeys);
  if (fileBarcodeKeys.size < barcodeKeys.length) {
    throw new RuleViolation('duplicate_barcode', 'La planilla tiene códigos de barras repetidos.');
  }
  return { fileBarcodeKeys, sharedSkuKeys: new Set(file.sharedSkuKeys), matchedIds: new Set() };
}

/** For each batch, the stored products with an id, name, SKU or barcode that it mentions. */
async function loadCandidateIds(scope: Scope, batches: Sql) {
  // A full join is never planned as a nested loop, which stale statistics would make quadratic.
  const rows = await scope.query<{ batchIndex: number | null; productIds: string[] | null }>(sql`
    SELECT batch_index, json_agg(DISTINCT product_id) FILTER (WHERE file.key = catalog.key) AS product_ids
    FROM (
      SELECT batch_index, lower(unnest(exported_ids::text[] || names || sku_keys || barcode_keys)) AS key
      FROM ${batches}
    ) file FULL JOIN (
      SELECT id AS product_id, lower(unnest(ARRAY[id::text, name, sku])) AS key
      FROM products WHERE business_id = ${scope.businessId}
      UNION ALL
      SELECT product_id, lower(barcode_key)
      FROM variants WHERE business_id = ${scope.businessId} AND NOT is_archived
    ) catalog ON file.key = catalog.key
    GROUP BY batch_index`);
  return new Map(rows.map(({ batchIndex, productIds }) => [batchIndex, productIds]));
}

/** Plans the staged batches one at a time. Only keys and ids are held for the whole file. */
export async function* planBatches(
  scope: Scope,
  { id, branchId, batchCount }: ProductImport,
  acceptsRenames: boolean,
): AsyncGenerator<ImportPlan> {
  const batches = sql`(
    SELECT * FROM product_import_batches WHERE business_id = ${scope.businessId} AND import_id = ${id}
  ) batches`;
  const state = await loadMatchState(scope, batches, batchCount);
  const candidateIdsByBatch = await loadCandidateIds(scope, batches);

  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const [batch] = await scope.query<{ products: ImportedProduct[] }>(
      sql`SELECT products FROM ${batches} WHERE batch_index = ${batchIndex}`,
    );
    const candidateIds = candidateIdsByBatch.get(batchIndex);
    candidateIdsByBatch.delete(batchIndex);
    const catalog = candidateIds ? await loadCatalogProducts(scope, branchId, candidateIds) : [];
    yield planImport(batch?.products ?? [], catalog, state, acceptsRenames);
  }
}
