import { runTransaction } from '../../../db/runTransaction';
import { createScope, queryRows, type TransactionScope } from '../../../db/scope';
import { empty, sql, type Sql } from '../../../db/sql';
import { enqueueJob, type JobHandler } from '../../../jobs/job';
import type { Runtime } from '../../../runtime';
import { sendCampaign } from './sendCampaign';

/** Behind every other job, whose priority is 0. */
const CAMPAIGN_JOB_PRIORITY = 100;

interface CampaignKey {
  businessId: string;
  campaignId: string;
}

/** Campaigns get one worker of each process, so a slow mail server cannot hold up invoices. */
const busyRuntimes = new WeakSet<Runtime>();

const LONGEST_WAITING = sql`
  AND EXISTS (SELECT 1 FROM campaign_recipients WHERE campaign_id = c.id AND status = 'pending')
  ORDER BY last_batch_at NULLS FIRST LIMIT 1`;

export function enqueueCampaign(scope: TransactionScope, campaignId: string): Promise<void> {
  const options = { priority: CAMPAIGN_JOB_PRIORITY, key: `campaign:${campaignId}` };
  return enqueueJob(scope, sendCampaignJob, { businessId: scope.businessId, campaignId }, options);
}

async function enqueueSendingCampaigns(runtime: Runtime, selection: Sql): Promise<void> {
  const campaigns = await queryRows<CampaignKey>(
    runtime.sequelize,
    sql`SELECT business_id, id AS campaign_id FROM campaigns c WHERE status = 'sending' ${selection}`,
  );
  for (const { businessId, campaignId } of campaigns) {
    await runTransaction(createScope(runtime, businessId), (scope) =>
      enqueueCampaign(scope, campaignId),
    );
  }
}

/** Sends one batch, then queues the campaign that has waited longest, which may be the same one. */
export const sendCampaignJob: JobHandler<CampaignKey> = {
  name: 'sendCampaign',
  async run(runtime, { businessId, campaignId }) {
    if (busyRuntimes.has(runtime)) return;
    busyRuntimes.add(runtime);
    try {
      await sendCampaign(createScope(runtime, businessId), campaignId);
    } finally {
      busyRuntimes.delete(runtime);
    }
    await enqueueSendingCampaigns(runtime, LONGEST_WAITING);
  },
};

/** Takes up the campaigns whose job was lost with a killed worker. */
export const resumeCampaignsJob: JobHandler<void> = {
  name: 'resumeCampaigns',
  schedule: '* * * * *',
  run: (runtime) => enqueueSendingCampaigns(runtime, empty),
};
