import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useQueuedScans } from '@/hooks/stockCounts/useQueuedScans';
import { scanQueue } from '@/services/stockCounts/deviceScanQueue';
import { useConnectionStore } from '@/stores/useConnectionStore';

const MAX_LISTED_REASONS = 3;

export function QueuedScanNotices({ countId }: { countId: string }) {
  const { t } = useTranslation('stock');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const scans = useQueuedScans(countId);
  const unsentCount = scans.filter((scan) => scan.status === 'unsent').length;
  const refusedScans = scans.filter((scan) => scan.status === 'refused');
  const reasons = uniq(refusedScans.map((scan) => scan.message)).slice(-MAX_LISTED_REASONS);

  return (
    <>
      {refusedScans.length > 0 && (
        <Notice
          tone="bad"
          message={t('counts.refusedScans', {
            count: refusedScans.length,
            reasons: reasons.join(' '),
          })}
          action={{
            label: t('counts.dismiss'),
            onPress: () => void scanQueue.removeScans(refusedScans),
          }}
        />
      )}
      {!isOnline && unsentCount > 0 && (
        <Notice tone="caution" message={t('counts.unsentScans', { count: unsentCount })} />
      )}
    </>
  );
}
