import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { campaignsApi } from '@persiana/contracts/campaigns';
import { DraftCampaignPage } from '@/components/domain/campaigns/DraftCampaignPage';
import { StartedCampaignPage } from '@/components/domain/campaigns/StartedCampaignPage';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function CampaignScreen() {
  const { t } = useTranslation('campaigns');
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const query = useApiQuery(campaignsApi.getCampaign, { campaignId });
  const campaign = query.data;
  if (campaign?.status === 'draft') return <DraftCampaignPage campaign={campaign} />;
  if (campaign) return <StartedCampaignPage campaign={campaign} />;
  return (
    <Page isNarrow title={t('campaign')} parent="/campaigns" permission="campaigns.manage">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
