/** The last look at a draft: who gets it, what it says, and the button that sends it. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { campaignsApi, type CampaignDetail } from '@persiana/contracts/campaigns';
import { CAMPAIGN_STATUS_LABELS } from '@persiana/domain/campaigns/campaign';
import { AppText, Notice, Page, Panel, PillButton, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { callApi } from '@/services/api/callApi';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { describeRules } from './describeRules';
import { MessagePreview } from './MessagePreview';
import { SegmentCountTiles } from './SegmentCountTiles';

export function DraftCampaignPage({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation(['campaigns', 'common']);
  const { id: campaignId, rules } = campaign;
  const { user } = useWorkspace();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const countQuery = useApiQuery(campaignsApi.countSegment, { rules });
  const reachableCount = countQuery.data?.reachableCount;
  const sendCampaign = useSendCommand(campaignsApi.sendCampaign);
  const deleteCampaign = useSendCommand(campaignsApi.deleteCampaign);

  const sendTest = useAction(async () => {
    await callApi(campaignsApi.sendTestMessage, { campaignId });
    showToast(t('draft.testSent', { email: user.email }));
  });
  const confirmSending = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('draft.sendTitle', { count: reachableCount }),
      message: t('draft.sendBody'),
      confirmLabel: t('draft.sendConfirm'),
    });
    if (isConfirmed) await sendCampaign({ campaignId });
  });
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('draft.deleteTitle'),
      message: t('draft.deleteBody'),
      confirmLabel: t('deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCampaign({ campaignId });
    goBack('/campaigns');
  });

  return (
    <Page
      isNarrow
      title={t('campaign')}
      subtitle={CAMPAIGN_STATUS_LABELS.draft}
      parent="/campaigns"
      permission="campaigns.manage"
      actions={[
        {
          label: t('edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/campaigns/edit?campaignId=${campaignId}`),
        },
        {
          label: t('draft.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion.run,
        },
      ]}
      footer={
        isOnline ? (
          <PillButton
            icon="send"
            label={t('draft.send')}
            disabled={!reachableCount}
            loading={confirmSending.isPending}
            onPress={confirmSending.run}
          />
        ) : (
          <Notice
            tone="caution"
            icon="cloud-offline-outline"
            message={t('common:offline.needed')}
          />
        )
      }
    >
      <Section title={t('segment.title')}>
        <Panel>
          <AppText>{describeRules(rules)}</AppText>
        </Panel>
        <SegmentCountTiles query={countQuery} />
        {reachableCount === 0 && <Notice tone="caution" message={t('draft.nobody')} />}
      </Section>
      <MessagePreview message={campaign} />
      <PillButton
        variant="secondary"
        icon="mail-outline"
        label={t('draft.test')}
        disabled={!isOnline}
        loading={sendTest.isPending}
        onPress={sendTest.run}
      />
    </Page>
  );
}
