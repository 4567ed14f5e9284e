import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { OrderListItem, ordersApi } from '@persiana/contracts/orders';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, buildSearchFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply, ReplyOf } from '../../http/route';

const LIST_COLUMNS = sql`
  id, branch_id, number, channel, status, is_unread, has_withdrawal, contact, total, activity_at,
  jsonb_array_length(lines) AS line_count,
  (total = 0 AND lines <> '[]') OR EXISTS (
    SELECT FROM order_payments p WHERE p.order_id = orders.id AND p.status = 'received'
  ) AS is_paid`;

function buildInboxFilter({ businessId, branchIds }: RequestContext) {
  return sql`business_id = ${businessId} AND branch_id = ANY (${branchIds}::uuid[])`;
}

export async function listOrders(
  context: RequestContext,
  { status, channel, search, cursor }: ParsedInputOf<typeof ordersApi.listOrders>,
) {
  const rows = await context.query<Reply<OrderListItem>>(sql`
    SELECT ${LIST_COLUMNS} FROM orders
    WHERE ${buildInboxFilter(context)}
      ${buildFilter(status, sql`status = ${status}`)}
      ${buildFilter(channel, sql`channel = ${channel}`)}
      ${buildSearchFilter(sql`search_text`, search)}
      ${buildPageClause(cursor, { columns: [sql`activity_at`, sql`id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.activityAt);
}

export async function countUnreadOrders(context: RequestContext) {
  type UnreadCount = ReplyOf<typeof ordersApi.countUnreadOrders>['counts'][number];
  const unreadOrders = sql`orders WHERE is_unread AND ${buildInboxFilter(context)}`;
  const counts = await context.query<UnreadCount>(
    sql`SELECT status, channel, count(*) FROM ${unreadOrders} GROUP BY status, channel`,
  );
  const [latest = null] = await context.query<Reply<OrderListItem>>(
    sql`SELECT ${LIST_COLUMNS} FROM ${unreadOrders} ORDER BY activity_at DESC LIMIT 1`,
  );
  return { counts, latest };
}
