import { omit } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { stockApi, StockSummary } from '@persiana/contracts/stock';
import { stripGtinPadding } from '@persiana/domain/catalog/barcode';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildSearchFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildLotFiguresSql, FIGURE_SUMS } from './buildLotFiguresSql';
import { queryVariantRows } from './queryVariantRows';
import { buildAnyBranchSql } from './stockSql';

const SORT_KEY = sql`left(p.search_text, 100)`;

export async function listStock(
  context: RequestContext,
  { branchId, productId, search, cursor }: ParsedInputOf<typeof stockApi.listStock>,
) {
  const anyBranch = buildAnyBranchSql(context, branchId);
  const rows = await queryVariantRows<StockSummary & { sortKey: string }>(
    context,
    sql`
    SELECT item.*, figures.*, EXISTS (
      SELECT 1 FROM stock_minimums
      WHERE variant_id = item.id AND branch_id = ${anyBranch} AND alerted_at IS NOT NULL
    ) AS is_low
    FROM (
      SELECT v.id, p.name, v.attrs, p.unit, ${SORT_KEY} AS sort_key
      FROM products p JOIN variants v ON v.product_id = p.id
      WHERE p.business_id = ${context.businessId} AND NOT v.is_archived
        AND ${productId ? sql`p.id = ${productId}` : sql`NOT p.is_archived`}
        ${buildSearchFilter(sql`p.search_text`, stripGtinPadding(search ?? ''))}
        ${buildPageClause(cursor, { columns: [SORT_KEY, sql`v.id`], type: 'text', direction: 'ASC' })}
    ) item, LATERAL (
      SELECT ${FIGURE_SUMS} FROM ${buildLotFiguresSql(sql`item.id`, anyBranch)}
    ) figures
    ORDER BY item.sort_key, item.id`,
  );
  const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
  return { items: items.map((row) => omit(row, ['sortKey'])), nextCursor };
}
