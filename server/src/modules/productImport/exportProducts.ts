import { chunk } from 'es-toolkit';
import { buildExportRows, EXPORT_HEADERS } from '@persiana/domain/productImport/exportRows';
import { buildCsvFile, formatCsvRows } from '@persiana/domain/text/csv';
import { getBusinessDate } from '@persiana/domain/time';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { loadCatalogProducts } from './loadCatalogProducts';

const PRODUCTS_PER_QUERY = 2000;

export async function exportProducts(context: RequestContext, { branchId }: { branchId: string }) {
  const file = buildCsvFile(`productos-${getBusinessDate()}`, [EXPORT_HEADERS]);
  const rows = await context.query<{ id: string }>(sql`
    SELECT id FROM products WHERE business_id = ${context.businessId} AND NOT is_archived ORDER BY id`);
  const productIds = rows.map(({ id }) => id);
  for (const ids of chunk(productIds, PRODUCTS_PER_QUERY)) {
    const products = await loadCatalogProducts(
      context,
      branchId,
      sql`SELECT unnest(${ids}::uuid[])`,
    );
    file.content += formatCsvRows(products.flatMap(buildExportRows));
  }
  return file;
}
