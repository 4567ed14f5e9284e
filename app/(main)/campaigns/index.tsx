import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { campaignsApi, type CampaignSummary } from '@persiana/contracts/campaigns';
import { DELIVERY_OUTCOMES } from '@persiana/domain/campaigns/campaign';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { CampaignStatusTag } from '@/components/domain/campaigns/CampaignStatusTag';
import { DataList, MessageView, Page, PillButton } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';

const formatCampaignDate = ({ startedAt, createdAt }: CampaignSummary) =>
  formatDate(getBusinessDate(startedAt ?? createdAt));

export default function CampaignsScreen() {
  const { t } = useTranslation('campaigns');
  const query = usePagedQuery(campaignsApi.listCampaigns, {});
  const openEditor = () => router.push('/campaigns/new');
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="campaigns.manage"
      scrolls={false}
      actions={[{ label: t('add'), icon: 'add', onPress: openEditor }]}
    >
      <DataList
        query={query}
        onPressItem={({ id }) => router.push(`/campaigns/${id}`)}
        columns={[
          { title: t('message.subject'), flex: 3.5, render: ({ subject }) => subject },
          { title: t('columns.date'), render: formatCampaignDate },
          {
            title: t('columns.status'),
            flex: 1.2,
            noWrap: true,
            render: (campaign) => <CampaignStatusTag campaign={campaign} />,
          },
          ...DELIVERY_OUTCOMES.map((outcome) => ({
            title: t(`progress.${outcome}`),
            isNumeric: true,
            render: (campaign: CampaignSummary) =>
              campaign.startedAt ? t('segment.count', { total: campaign[`${outcome}Count`] }) : '–',
          })),
        ]}
        describeItem={(campaign) => ({
          title: campaign.subject,
          subtitle: compact([
            formatCampaignDate(campaign),
            campaign.startedAt && t('sentCount', { count: campaign.sentCount }),
          ]).join(' · '),
          status: <CampaignStatusTag campaign={campaign} />,
        })}
        empty={
          <MessageView icon="megaphone-outline" title={t('empty.title')} body={t('empty.body')}>
            <PillButton icon="create-outline" label={t('empty.action')} onPress={openEditor} />
          </MessageView>
        }
      />
    </Page>
  );
}
