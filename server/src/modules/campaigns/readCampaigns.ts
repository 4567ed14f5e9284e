import { omit } from 'es-toolkit';
import type { CampaignSummary } from '@persiana/contracts/campaigns';
import { getOwnedRow } from '../../db/model';
import { buildPage, buildPageClause } from '../../db/paging';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import type { Reply } from '../../http/route';
import { Campaign } from './models';
import { assertRulesAccess, buildRulesAccessFilter } from './segmentQuery';

export async function listCampaigns(context: RequestContext, { cursor }: { cursor?: string }) {
  const rows = await context.query<Reply<CampaignSummary>>(sql`
    SELECT id, subject, status, created_at, started_at,
      recipient_count, sent_count, failed_count, skipped_count
    FROM campaigns WHERE business_id = ${context.businessId} ${buildRulesAccessFilter(context)}
      ${buildPageClause(cursor, { columns: [sql`created_at`, sql`id`], type: 'timestamptz', direction: 'DESC' })}`);
  return buildPage(rows, (row) => row.createdAt);
}

export async function getCampaign(context: RequestContext, { campaignId }: { campaignId: string }) {
  const campaign = await getOwnedRow(context, Campaign, campaignId);
  assertRulesAccess(context, campaign.rules);
  return omit(campaign.get(), ['businessId', 'replyTo', 'lastBatchAt']);
}
