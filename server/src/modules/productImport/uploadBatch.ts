import { compact, uniq } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productImportApi } from '@persiana/contracts/productImport';
import { getSkuKey, listBarcodeKeys } from '@persiana/domain/productImport/matchProduct';
import { generateId } from '../../db/model';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { findImport } from './findImport';

type BatchInput = ParsedInputOf<typeof productImportApi.uploadProductImportBatch>;

export async function uploadBatch(
  context: RequestContext,
  { importId, batchIndex, products }: BatchInput,
) {
  const { batchCount, totals } = await findImport(context, importId);
  if (totals || batchIndex >= batchCount) {
    throw createConflictError('unexpected_batch', 'Esta importación ya recibió todas sus filas.');
  }
  const rowNumbers = new Set(products.flatMap(({ variants }) => variants.map(({ row }) => row)));
  const listValues = (field: 'exportedId' | 'name' | 'sku') =>
    compact(products.map((product) => product[field]));
  await context.query(sql`
    INSERT INTO product_import_batches (id, business_id, import_id, batch_index, row_count,
      exported_ids, names, sku_keys, barcode_keys, products)
    VALUES (${generateId()}, ${context.businessId}, ${importId}, ${batchIndex}, ${rowNumbers.size},
      ${listValues('exportedId')}, ${uniq(listValues('name'))}, ${listValues('sku').map(getSkuKey)},
      ${products.flatMap(listBarcodeKeys)}, ${JSON.stringify(products)})
    ON CONFLICT (import_id, batch_index) DO NOTHING`);
  return {};
}
