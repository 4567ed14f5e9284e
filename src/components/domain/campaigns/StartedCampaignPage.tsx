/** The progress and counts of a campaign that is being sent, or was. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { campaignsApi, type CampaignDetail } from '@persiana/contracts/campaigns';
import { CAMPAIGN_STATUS_LABELS, DELIVERY_OUTCOMES } from '@persiana/domain/campaigns/campaign';
import { formatDateTime } from '@persiana/domain/time';
import {
  AppText,
  Columns,
  FigureTile,
  Notice,
  Page,
  Panel,
  PillButton,
  Section,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { ProgressView } from '../spreadsheets/ProgressView';
import { describeRules } from './describeRules';
import { MessagePreview } from './MessagePreview';

function StopButton({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation('campaigns');
  const stopCampaign = useSendCommand(campaignsApi.stopCampaign);
  const confirmStop = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('stop.title'),
      message: t('stop.body'),
      confirmLabel: t('stop.confirm'),
      cancelLabel: t('stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await stopCampaign({ campaignId });
  });
  return (
    <PillButton
      variant="danger"
      icon="stop-circle-outline"
      label={t('stop.action')}
      loading={confirmStop.isPending}
      onPress={confirmStop.run}
    />
  );
}

function StoppedNotice({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation('campaigns');
  const { id: campaignId, recipientCount, sentCount, failedCount, skippedCount } = campaign;
  const total = recipientCount - skippedCount;
  const pendingCount = total - sentCount - failedCount;
  const resumeCampaign = useSendCommand(campaignsApi.resumeCampaign);
  const confirmResume = useAction(async () => {
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: t('resume.title', { count: pendingCount }),
        message: t('resume.body'),
        confirmLabel: t('resume.confirm'),
      }));
    if (isConfirmed) await resumeCampaign({ campaignId });
  });
  return (
    <Notice
      tone="caution"
      icon="stop-circle"
      message={t('stop.done', { sentCount, total })}
      action={{ label: t('resume.action'), onPress: confirmResume.run }}
    />
  );
}

function DeliveryStatus({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation('campaigns');
  const { id: campaignId, recipientCount, sentCount, failedCount, skippedCount } = campaign;
  const retryCampaign = useAction(useSendCommand(campaignsApi.retryCampaign));
  if (campaign.status === 'sending') {
    return (
      <Panel>
        <ProgressView
          label={t('progress.sending')}
          fraction={(sentCount + failedCount) / Math.max(1, recipientCount - skippedCount)}
        />
        <AppText variant="caption">{t('progress.background')}</AppText>
        <StopButton campaignId={campaignId} />
      </Panel>
    );
  }
  if (campaign.status === 'stopped') return <StoppedNotice campaign={campaign} />;
  if (failedCount > 0) {
    return (
      <Notice
        tone="bad"
        message={t('progress.failures', { count: failedCount })}
        action={{ label: t('progress.retry'), onPress: () => retryCampaign.run({ campaignId }) }}
      />
    );
  }
  const date = formatDateTime(campaign.startedAt ?? campaign.createdAt);
  return <Notice tone="good" message={t('progress.done', { date })} />;
}

export function StartedCampaignPage({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation('campaigns');
  return (
    <Page
      isNarrow
      title={t('campaign')}
      subtitle={CAMPAIGN_STATUS_LABELS[campaign.status]}
      parent="/campaigns"
      permission="campaigns.manage"
      actions={[
        {
          label: t('duplicate'),
          icon: 'copy-outline',
          onPress: () => router.push(`/campaigns/edit?campaignId=${campaign.id}`),
        },
      ]}
    >
      <DeliveryStatus campaign={campaign} />
      <Columns minWidth={100} gap="sm">
        {DELIVERY_OUTCOMES.map((outcome) => (
          <FigureTile
            key={outcome}
            label={t(`progress.${outcome}`)}
            value={t('segment.count', { total: campaign[`${outcome}Count`] })}
          />
        ))}
      </Columns>
      {campaign.skippedCount > 0 && (
        <AppText variant="caption">{t('progress.skippedHint')}</AppText>
      )}
      <Section title={t('segment.conditions')}>
        <Panel>
          <AppText>{describeRules(campaign.rules)}</AppText>
        </Panel>
      </Section>
      <MessagePreview message={campaign} />
    </Page>
  );
}
