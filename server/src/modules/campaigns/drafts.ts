import { omit } from 'es-toolkit';
import type { campaignsApi } from '@persiana/contracts/campaigns';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { CommandContext } from '../../http/context';
import { assertVersion, createConflictError } from '../../http/errors';
import { lockCampaign, recordCampaignChange } from './campaignChanges';
import { Campaign } from './models';
import { assertRulesAccess } from './segmentQuery';

async function lockDraft(context: CommandContext, campaignId: string): Promise<Campaign> {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.status !== 'draft') {
    throw createConflictError(
      'campaign_started',
      'Esta campaña ya se envió y no se puede cambiar.',
    );
  }
  return campaign;
}

export async function createCampaign(
  context: CommandContext,
  input: ParsedInputOf<typeof campaignsApi.createCampaign>,
) {
  const { businessId, transaction } = context;
  assertRulesAccess(context, input.rules);
  const campaign = await Campaign.create(
    { ...omit(input, ['commandId']), businessId, status: 'draft' },
    { transaction },
  );
  await recordCampaignChange(context, 'create', campaign);
  return { id: campaign.id };
}

export async function updateCampaign(
  context: CommandContext,
  { campaignId, version, ...fields }: ParsedInputOf<typeof campaignsApi.updateCampaign>,
) {
  assertRulesAccess(context, fields.rules);
  const campaign = await lockDraft(context, campaignId);
  assertVersion(campaign.version, version);
  await campaign.update({ ...fields, version: version + 1 }, { transaction: context.transaction });
  await recordCampaignChange(context, 'update', campaign);
  return {};
}

export async function deleteCampaign(
  context: CommandContext,
  { campaignId }: { campaignId: string },
) {
  const campaign = await lockDraft(context, campaignId);
  await campaign.destroy({ transaction: context.transaction });
  await recordCampaignChange(context, 'delete', campaign);
  return {};
}
