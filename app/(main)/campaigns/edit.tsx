import { CampaignEditor } from '@/components/domain/campaigns/CampaignEditor';
import { CampaignLoader } from '@/components/domain/campaigns/CampaignLoader';

export default function EditCampaignScreen() {
  return <CampaignLoader>{(campaign) => <CampaignEditor source={campaign} />}</CampaignLoader>;
}
