import { randomUUID } from 'node:crypto';
import { campaignsApi } from '@persiana/contracts/campaigns';
import * as campaigns from '../../../support/campaigns';
import { defineBranchSample, defineBusinessSample } from '../sample';

const buildBranchRules = (shop) => ({
  rules: { branch: { id: shop.branchId, name: 'Sucursal 1' } },
});
const buildSegmentInput = ({ shop }) => ({
  name: `Segmento ${randomUUID()}`,
  ...buildBranchRules(shop),
});
const buildCampaignInput = ({ shop }) => ({
  ...campaigns.CAMPAIGN_INPUT,
  ...buildBranchRules(shop),
});
const buildCampaignKey = ({ shop }) => campaigns.createCampaign(shop, buildBranchRules(shop));

export const countSegment = defineBranchSample(({ shop }) => buildBranchRules(shop));
export const listSegments = defineBusinessSample();
export const saveSegment = defineBranchSample(buildSegmentInput);
export const deleteSegment = defineBranchSample(async ({ shop }) => ({
  segmentId: (await shop.admin.call(campaignsApi.saveSegment, buildSegmentInput({ shop }))).id,
}));

export const listCampaigns = defineBusinessSample(async ({ shop }) => {
  await buildCampaignKey({ shop });
  return {};
});
export const getCampaign = defineBranchSample(buildCampaignKey);
export const createCampaign = defineBranchSample(buildCampaignInput);
export const updateCampaign = defineBranchSample(async ({ shop }) => ({
  ...(await buildCampaignKey({ shop })),
  ...buildCampaignInput({ shop }),
  version: 0,
}));
export const deleteCampaign = defineBranchSample(buildCampaignKey);
export const sendTestMessage = defineBranchSample(buildCampaignKey);

export const sendCampaign = defineBusinessSample(async ({ shop }) => {
  await campaigns.createSubscriber(shop);
  return campaigns.createCampaign(shop);
});

async function createStoppedCampaign({ shop }) {
  const key = await buildCampaignKey({ shop });
  await shop.server.pool.query("UPDATE campaigns SET status = 'stopped' WHERE id = $1", [
    key.campaignId,
  ]);
  return key;
}

/** Already stopped, because a campaign that is being sent could finish before the request. */
export const stopCampaign = defineBranchSample(createStoppedCampaign);
export const resumeCampaign = defineBranchSample(createStoppedCampaign);

export const retryCampaign = defineBusinessSample(async ({ shop }) => {
  const { mail } = shop.server.standIns.switches;
  await campaigns.createSubscriber(shop);
  mail.mode = 'fail';
  const key = await campaigns.startCampaign(shop);
  await campaigns.waitForCampaign(shop, key);
  mail.mode = 'succeed';
  return key;
});
