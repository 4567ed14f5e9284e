/** Loads the campaign that the route names, and stands in for its screen until then. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { campaignsApi, type CampaignDetail } from '@persiana/contracts/campaigns';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export function CampaignLoader({ children }: { children(campaign: CampaignDetail): ReactNode }) {
  const { t } = useTranslation('campaigns');
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const query = useApiQuery(campaignsApi.getCampaign, { campaignId });
  if (query.data) return children(query.data);
  return (
    <Page isNarrow title={t('campaign')} parent="/campaigns" permission="campaigns.manage">
      <QueryView query={query}>{children}</QueryView>
    </Page>
  );
}
