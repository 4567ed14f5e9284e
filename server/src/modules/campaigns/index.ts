import { campaignsApi } from '@persiana/contracts/campaigns';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { CAMPAIGN_CHECKS } from './checks';
import { resumeCampaignsJob, sendCampaignJob } from './delivery/jobs';
import { createCampaign, deleteCampaign, updateCampaign } from './drafts';
import { getCampaign, listCampaigns } from './readCampaigns';
import { resumeCampaign, retryCampaign } from './restartCampaign';
import { countSegment, deleteSegment, listSegments, saveSegment } from './segments';
import { sendTestMessage } from './sendTestMessage';
import { startCampaign } from './startCampaign';
import { stopCampaign } from './stopCampaign';
import { createUnsubscribeRouter } from './unsubscribe/createUnsubscribeRouter';

export const campaignsModule: ServerModule = {
  routes: [
    defineRoute(campaignsApi.countSegment, countSegment),
    defineRoute(campaignsApi.listSegments, listSegments),
    defineCommand(campaignsApi.saveSegment, saveSegment),
    defineCommand(campaignsApi.deleteSegment, deleteSegment),
    defineRoute(campaignsApi.listCampaigns, listCampaigns),
    defineRoute(campaignsApi.getCampaign, getCampaign),
    defineCommand(campaignsApi.createCampaign, createCampaign),
    defineCommand(campaignsApi.updateCampaign, updateCampaign),
    defineCommand(campaignsApi.deleteCampaign, deleteCampaign),
    defineRoute(campaignsApi.sendTestMessage, sendTestMessage),
    defineCommand(campaignsApi.sendCampaign, startCampaign),
    defineCommand(campaignsApi.stopCampaign, stopCampaign),
    defineCommand(campaignsApi.resumeCampaign, resumeCampaign),
    defineCommand(campaignsApi.retryCampaign, retryCampaign),
  ],
  createRouter: createUnsubscribeRouter,
  jobs: [sendCampaignJob, resumeCampaignsJob],
  checks: CAMPAIGN_CHECKS,
};
