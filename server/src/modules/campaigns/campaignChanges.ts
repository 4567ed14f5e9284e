import type { AuditAction } from '@persiana/domain/audit/auditEvents';
import {
  CAMPAIGN_STATUS_LABELS,
  CAMPAIGN_TRANSITIONS,
  type CampaignStatus,
} from '@persiana/domain/campaigns/campaign';
import { assertTransition } from '@persiana/domain/transitions';
import { lockOwnedRow } from '../../db/model';
import type { CommandContext } from '../../http/context';
import { recordAudit } from '../audit';
import { Campaign } from './models';
import { assertRulesAccess } from './segmentQuery';

export async function lockCampaign(context: CommandContext, campaignId: string): Promise<Campaign> {
  const campaign = await lockOwnedRow(context, Campaign, campaignId);
  assertRulesAccess(context, campaign.rules);
  return campaign;
}

export function recordCampaignChange(
  context: CommandContext,
  action: AuditAction,
  { id, subject, status }: Campaign,
) {
  context.publish('campaigns');
  return recordAudit(context, [
    { action, entity: 'campaign', entityId: id, label: subject, after: { status } },
  ]);
}

/** Also saves the other changes made to the locked `campaign`. */
export async function saveCampaignStatus(
  context: CommandContext,
  campaign: Campaign,
  status: CampaignStatus,
): Promise<void> {
  assertTransition(CAMPAIGN_TRANSITIONS, CAMPAIGN_STATUS_LABELS, campaign.status, status);
  campaign.status = status;
  await campaign.save({ transaction: context.transaction });
  await recordCampaignChange(context, 'update', campaign);
}
