import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ExpiryAlert, LowStockAlert, stockApi } from '@persiana/contracts/stock';
import { EXPIRY_WARNING_DAYS } from '@persiana/domain/stock/expiry';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { queryVariantRows } from './queryVariantRows';
import { buildAnyBranchSql, buildAvailableSql } from './stockSql';

type AlertFilter = ParsedInputOf<typeof stockApi.listLowStockAlerts>;

const ALERT_COLUMNS = sql`a.id, a.variant_id, p.name, v.attrs, p.unit, b.name AS branch_name`;

const ALERT_JOINS = sql`
  JOIN variants v ON v.id = a.variant_id
  JOIN products p ON p.id = v.product_id
  JOIN branches b ON b.id = a.branch_id`;

function buildLowStockSource(context: RequestContext, { branchId }: AlertFilter): Sql {
  return sql`
    low_stock_alerts a ${ALERT_JOINS} WHERE a.branch_id = ${buildAnyBranchSql(context, branchId)}`;
}

function buildExpirySource(context: RequestContext, { branchId }: AlertFilter): Sql {
  return sql`
    stock_lots a ${ALERT_JOINS}
    WHERE a.branch_id = ${buildAnyBranchSql(context, branchId)} AND a.quantity > 0
      AND a.expiry <= ${shiftDate(getBusinessDate(), EXPIRY_WARNING_DAYS)}
      AND NOT v.is_archived AND NOT p.is_archived`;
}

export async function listLowStockAlerts(context: RequestContext, filter: AlertFilter) {
  const pageClause = buildPageClause(filter.cursor, {
    columns: [sql`a.alerted_at`, sql`a.id`],
    type: 'timestamptz',
    direction: 'DESC',
  });
  const rows = await queryVariantRows<Reply<LowStockAlert>>(
    context,
    sql`
    SELECT ${ALERT_COLUMNS}, a.minimum, a.alerted_at,
      ${buildAvailableSql(sql`a.branch_id`, sql`a.variant_id`)} AS available
    FROM ${buildLowStockSource(context, filter)} ${pageClause}`,
  );
  return buildPage(rows, (row) => row.alertedAt);
}

export async function listExpiryAlerts(context: RequestContext, filter: AlertFilter) {
  const pageClause = buildPageClause(filter.cursor, {
    columns: [sql`a.expiry`, sql`a.id`],
    type: 'date',
    direction: 'ASC',
  });
  const rows = await queryVariantRows<ExpiryAlert>(
    context,
    sql`
    SELECT ${ALERT_COLUMNS}, a.batch_code, a.expiry, a.quantity
    FROM ${buildExpirySource(context, filter)} ${pageClause}`,
  );
  return buildPage(rows, (row) => row.expiry);
}

async function countRows(context: RequestContext, source: Sql): Promise<number> {
  const [row] = await context.query<{ count: number }>(sql`SELECT count(*) FROM ${source}`);
  return row?.count ?? 0;
}

export async function countStockAlerts(context: RequestContext, filter: AlertFilter) {
  const [lowStockCount, expiryCount] = await Promise.all([
    countRows(context, buildLowStockSource(context, filter)),
    countRows(context, buildExpirySource(context, filter)),
  ]);
  return { lowStockCount, expiryCount };
}
