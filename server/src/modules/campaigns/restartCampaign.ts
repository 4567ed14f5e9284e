/** Sending a started campaign again, only to the recipients that did not get it. */
import { sql } from '../../db/sql';
import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { lockCampaign, saveCampaignStatus } from './campaignChanges';
import { enqueueCampaign } from './delivery/jobs';
import type { Campaign } from './models';
import { resolveCouponOffer } from './resolveCouponOffer';

/** The coupon may have ended or changed since the campaign started. */
async function restartCampaign(context: CommandContext, campaign: Campaign): Promise<void> {
  const advice = 'Reactivalo en Promociones, o duplicá la campaña y elegí otro.';
  campaign.set(await resolveCouponOffer(context, campaign.couponCode, advice));
  await saveCampaignStatus(context, campaign, 'sending');
  await enqueueCampaign(context, campaign.id);
}

/** Failed messages stay failed, since one that a killed worker had claimed may have left. */
export async function resumeCampaign(
  context: CommandContext,
  { campaignId }: { campaignId: string },
) {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.status !== 'stopped') {
    throw createConflictError('campaign_not_stopped', 'Esta campaña no está detenida.');
  }
  await restartCampaign(context, campaign);
  return {};
}

export async function retryCampaign(
  context: CommandContext,
  { campaignId }: { campaignId: string },
) {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.failedCount === 0) {
    throw createConflictError('nothing_to_retry', 'Esta campaña no tiene correos fallidos.');
  }
  if (campaign.status !== 'sent') {
    const message = 'Los correos fallidos se reintentan cuando la campaña termina de enviarse.';
    throw createConflictError('campaign_not_finished', message);
  }
  campaign.failedCount = 0;
  await context.execute(sql`
    UPDATE campaign_recipients SET status = 'pending' WHERE campaign_id = ${campaignId} AND status = 'failed'`);
  await restartCampaign(context, campaign);
  return {};
}
