import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productImportApi } from '@persiana/contracts/productImport';
import { buildExportRows } from '@persiana/domain/productImport/exportRows';
import { formatCsvRows } from '@persiana/domain/text/csv';
import { buildFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { loadCatalogProducts } from './loadCatalogProducts';

const PRODUCTS_PER_PAGE = 1000;

export async function exportProducts(
  context: RequestContext,
  { branchId, cursor }: ParsedInputOf<typeof productImportApi.exportProducts>,
) {
  const rows = await context.query<{ id: string }>(sql`
    SELECT id FROM products
    WHERE business_id = ${context.businessId} AND NOT is_archived ${buildFilter(cursor, sql`id > ${cursor}`)}
    ORDER BY id LIMIT ${PRODUCTS_PER_PAGE}`);
  const productIds = rows.map(({ id }) => id);
  const products = await loadCatalogProducts(context, branchId, productIds);
  return {
    csvRows: formatCsvRows(products.flatMap(buildExportRows)),
    nextCursor: productIds[PRODUCTS_PER_PAGE - 1] ?? null,
  };
}
