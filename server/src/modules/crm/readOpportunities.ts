import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { crmApi, OpportunityDetail, StageTotal } from '@persiana/contracts/crm';
import { OPPORTUNITY_STAGES } from '@persiana/domain/crm/stages';
import { buildPage, buildPageClause } from '../../db/paging';
import { buildFilter, sql, type Sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import type { Reply } from '../../http/route';

function selectOpportunities(context: RequestContext, conditions: Sql) {
  return context.query<Reply<OpportunityDetail>>(sql`
    SELECT o.id, o.title, o.customer_id, c.name AS customer_name, o.value, o.owner_id,
      u.name AS owner_name, o.notes, o.stage, o.stage_changed_at, o.quote_id, o.version
    FROM opportunities o JOIN customers c ON c.id = o.customer_id JOIN users u ON u.id = o.owner_id
    WHERE o.business_id = ${context.businessId} ${conditions}`);
}

export async function getOpportunity(
  context: RequestContext,
  { opportunityId }: { opportunityId: string },
) {
  const [opportunity] = await selectOpportunities(context, sql`AND o.id = ${opportunityId}`);
  if (!opportunity) throw createNotFoundError('No encontramos esa oportunidad.');
  return opportunity;
}

export async function listOpportunities(
  context: RequestContext,
  { stage, ownerId, customerId, cursor }: ParsedInputOf<typeof crmApi.listOpportunities>,
) {
  const rows = await selectOpportunities(
    context,
    sql`${buildFilter(stage, sql`o.stage = ${stage}`)}
      ${buildFilter(ownerId, sql`o.owner_id = ${ownerId}`)}
      ${buildFilter(customerId, sql`o.customer_id = ${customerId}`)}
      ${buildPageClause(cursor, { columns: [sql`o.stage_changed_at`, sql`o.id`], type: 'timestamptz', direction: 'DESC' })}`,
  );
  return buildPage(rows, (row) => row.stageChangedAt);
}

export async function getPipeline(context: RequestContext, { ownerId }: { ownerId?: string }) {
  const totals = await context.query<StageTotal>(sql`
    SELECT stage, count(*) AS count, sum(value) AS value FROM opportunities
    WHERE business_id = ${context.businessId} ${buildFilter(ownerId, sql`owner_id = ${ownerId}`)}
    GROUP BY stage`);
  return {
    stages: OPPORTUNITY_STAGES.map(
      (stage) => totals.find((total) => total.stage === stage) ?? { stage, count: 0, value: 0 },
    ),
  };
}
