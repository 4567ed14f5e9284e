import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { campaignsApi } from '@persiana/contracts/campaigns';
import { CampaignEditor } from '@/components/domain/campaigns/CampaignEditor';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function EditCampaignScreen() {
  const { t } = useTranslation('campaigns');
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const query = useApiQuery(campaignsApi.getCampaign, { campaignId });
  return (
    <FormLoader
      query={query}
      title={t('campaign')}
      parent="/campaigns"
      permission="campaigns.manage"
    >
      {(campaign) => <CampaignEditor source={campaign} />}
    </FormLoader>
  );
}
