import { CampaignEditor } from '@/components/domain/campaigns/CampaignEditor';

export default function NewCampaignScreen() {
  return <CampaignEditor />;
}
