import { useTranslation } from 'react-i18next';
import type { CampaignSummary } from '@persiana/contracts/campaigns';
import { CAMPAIGN_STATUS_LABELS } from '@persiana/domain/campaigns/campaign';
import { StatusTag } from '@/components/ui';

const STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'create' },
  sending: { tone: 'info', icon: 'send' },
  sent: { tone: 'good' },
  stopped: { tone: 'caution', icon: 'stop-circle' },
} as const;

export function CampaignStatusTag({
  campaign: { status, failedCount },
}: {
  campaign: CampaignSummary;
}) {
  const { t } = useTranslation('campaigns');
  if (status === 'sent' && failedCount > 0)
    return <StatusTag tone="caution" label={t('progress.hasFailures')} />;
  return <StatusTag label={CAMPAIGN_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
