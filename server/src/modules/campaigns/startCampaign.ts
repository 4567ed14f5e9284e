import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { lockCampaign, saveCampaignStatus } from './campaignChanges';
import { enqueueCampaign } from './delivery/jobs';
import type { Campaign } from './models';
import { resolveCouponOffer } from './resolveCouponOffer';
import { buildSegmentSource, IS_REACHABLE } from './segmentQuery';

async function insertRecipients(context: CommandContext, campaign: Campaign) {
  const [counts] = await context.query<{ recipientCount: number; skippedCount: number }>(sql`
    WITH inserted AS (
      INSERT INTO campaign_recipients (business_id, campaign_id, customer_id, status)
      SELECT c.business_id, ${campaign.id}::uuid, c.id,
        CASE WHEN ${IS_REACHABLE} AND row_number() OVER same_address = 1 THEN 'pending' ELSE 'skipped' END
      ${buildSegmentSource(context, campaign.rules)}
      WINDOW same_address AS (PARTITION BY c.email ORDER BY c.has_opted_in DESC, c.id)
      RETURNING status
    )
    SELECT count(*) AS recipient_count, count(*) FILTER (WHERE status = 'skipped') AS skipped_count
    FROM inserted`);
  if (!counts || counts.recipientCount === counts.skippedCount) {
    throw new RuleViolation(
      'no_recipients',
      'Ningún cliente de este segmento tiene correo y acepta promociones.',
    );
  }
  return counts;
}

/** Fixes a draft's recipients, once. Any later call only makes sure that the job is queued. */
export async function startCampaign(
  context: CommandContext,
  { campaignId }: { campaignId: string },
) {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.status === 'draft') {
    const offer = await resolveCouponOffer(context, campaign.couponCode);
    const counts = await insertRecipients(context, campaign);
    campaign.set({ ...offer, ...counts, replyTo: context.user.email, startedAt: new Date() });
    await saveCampaignStatus(context, campaign, 'sending');
  }
  if (campaign.status === 'sending') await enqueueCampaign(context, campaignId);
  return {};
}
