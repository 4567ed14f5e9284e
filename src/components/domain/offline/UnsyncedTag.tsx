import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/ui';

export function UnsyncedTag({ hasFailed }: { hasFailed?: boolean }) {
  const { t } = useTranslation('offline');
  if (hasFailed) return <StatusTag tone="bad" label={t('queue.failed')} />;
  return <StatusTag tone="caution" icon="cloud-upload" label={t('unsynced')} />;
}
