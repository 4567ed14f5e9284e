import { CampaignLoader } from '@/components/domain/campaigns/CampaignLoader';
import { DraftCampaignPage } from '@/components/domain/campaigns/DraftCampaignPage';
import { StartedCampaignPage } from '@/components/domain/campaigns/StartedCampaignPage';

export default function CampaignScreen() {
  return (
    <CampaignLoader>
      {(campaign) =>
        campaign.status === 'draft' ? (
          <DraftCampaignPage campaign={campaign} />
        ) : (
          <StartedCampaignPage campaign={campaign} />
        )
      }
    </CampaignLoader>
  );
}
