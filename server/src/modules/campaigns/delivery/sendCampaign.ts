import type { DeliveryOutcome } from '@persiana/domain/campaigns/campaign';
import { getOwnedRow, lockOwnedRow } from '../../../db/model';
import { runTransaction } from '../../../db/runTransaction';
import type { Scope, TransactionScope } from '../../../db/scope';
import { getBusinessProfile } from '../../business';
import { buildCampaignMessage } from '../buildCampaignMessage';
import { Campaign } from '../models';
import {
  claimRecipient,
  failExpiredClaims,
  recordOutcome,
  type ClaimedRecipient,
} from './recipients';

/** Short, so that progress shows, campaigns take turns, and a stopping server waits little. */
const BATCH_DURATION_MS = 1000;

async function finishBatch(scope: TransactionScope, campaignId: string): Promise<void> {
  const campaign = await lockOwnedRow(scope, Campaign, campaignId);
  const { recipientCount, sentCount, failedCount, skippedCount } = campaign;
  const isComplete = sentCount + failedCount + skippedCount === recipientCount;
  const status = isComplete && campaign.status === 'sending' ? 'sent' : campaign.status;
  await campaign.update({ status, lastBatchAt: new Date() }, { transaction: scope.transaction });
  scope.publish('campaigns');
}

/** Sends the next batch of a started campaign, and marks it sent when no recipient is left. */
export async function sendCampaign(scope: Scope, campaignId: string): Promise<void> {
  const { runtime } = scope;
  const campaign = await getOwnedRow(scope, Campaign, campaignId);
  const content = { ...campaign.get(), businessName: (await getBusinessProfile(scope)).name };

  async function sendMessage({ email, ...recipient }: ClaimedRecipient): Promise<DeliveryOutcome> {
    if (email === null) return 'skipped';
    try {
      await runtime.services.mail.send(
        buildCampaignMessage(runtime, content, { ...recipient, email }),
      );
      return 'sent';
    } catch (err) {
      runtime.logger.warn({ err, campaignId }, 'campaign message was not sent');
      return 'failed';
    }
  }

  const deadline = Date.now() + BATCH_DURATION_MS;
  while (Date.now() < deadline) {
    const recipient = await claimRecipient(scope, campaignId);
    if (!recipient) break;
    await recordOutcome(scope, campaignId, recipient.id, await sendMessage(recipient));
  }
  await failExpiredClaims(scope, campaignId);
  await runTransaction(scope, (transactionScope) => finishBatch(transactionScope, campaignId));
}
