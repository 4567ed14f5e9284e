import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { crmApi, TaskDetail } from '@persiana/contracts/crm';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';

export async function listTasks(
  context: RequestContext,
  input: ParsedInputOf<typeof crmApi.listTasks>,
) {
  const { isDone, dueBy, assigneeId, customerId, opportunityId, cursor } = input;
  const direction = isDone ? 'DESC' : 'ASC';
  const rows = await context.query<TaskDetail>(sql`
    SELECT t.id, t.title, t.due_date, t.assignee_id, u.name AS assignee_name, t.customer_id,
      c.name AS customer_name, t.opportunity_id, t.done_at IS NOT NULL AS is_done, t.version
    FROM tasks t JOIN users u ON u.id = t.assignee_id LEFT JOIN customers c ON c.id = t.customer_id
    WHERE t.business_id = ${context.businessId}
      AND ${isDone ? sql`t.done_at IS NOT NULL` : sql`t.done_at IS NULL`}
      ${buildFilter(dueBy, sql`t.due_date <= ${dueBy}`)}
      ${buildFilter(assigneeId, sql`t.assignee_id = ${assigneeId}`)}
      ${buildFilter(customerId, sql`t.customer_id = ${customerId}`)}
      ${buildFilter(opportunityId, sql`t.opportunity_id = ${opportunityId}`)}
      ${buildPageClause(cursor, { columns: [sql`t.due_date`, sql`t.id`], type: 'date', direction })}`);
  return buildPage(rows, (row) => row.dueDate);
}
