import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productImportApi } from '@persiana/contracts/productImport';
import { omitRetailList } from '@persiana/domain/pricing/priceLists';
import { buildExportRows } from '@persiana/domain/productImport/exportRows';
import { formatCsvRows } from '@persiana/domain/text/csv';
import { buildFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { listPriceListRules } from '../catalog';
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
  const priceLists = await listPriceListRules(context);
  const priceListNames = omitRetailList(priceLists).map(({ name }) => name);
  return {
    csvRows: formatCsvRows(buildExportRows(products, priceListNames)),
    priceListNames,
    nextCursor: productIds[PRODUCTS_PER_PAGE - 1] ?? null,
  };
}
