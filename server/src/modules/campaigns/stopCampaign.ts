import type { CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import { lockCampaign, saveCampaignStatus } from './campaignChanges';

/** No recipient is claimed after the commit. A message that was already claimed is still sent. */
export async function stopCampaign(
  context: CommandContext,
  { campaignId }: { campaignId: string },
) {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.status === 'sent') {
    throw createConflictError('campaign_finished', 'Esta campaña ya terminó de enviarse.');
  }
  if (campaign.status !== 'stopped') await saveCampaignStatus(context, campaign, 'stopped');
  return {};
}
