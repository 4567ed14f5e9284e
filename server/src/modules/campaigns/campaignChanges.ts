import type { AuditAction } from '@persiana/domain/audit/auditEvents';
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
