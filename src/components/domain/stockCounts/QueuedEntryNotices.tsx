import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useQueuedEntries } from '@/hooks/stockCounts/useQueuedEntries';
import { countQueue } from '@/services/stockCounts/deviceCountQueue';
import { useConnectionStore } from '@/stores/useConnectionStore';

const MAX_LISTED_REASONS = 3;

export function QueuedEntryNotices({ countId }: { countId: string }) {
  const { t } = useTranslation('stockCounts');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const entries = useQueuedEntries(countId);
  const unsentEntries = entries.filter((entry) => entry.status === 'unsent');
  const lastUnsent = unsentEntries.at(-1);
  const refusedEntries = entries.filter((entry) => entry.status === 'refused');
  const reasons = uniq(refusedEntries.map((entry) => entry.message)).slice(-MAX_LISTED_REASONS);
  return (
    <>
      {refusedEntries.length > 0 && (
        <Notice
          tone="bad"
          message={t('refusedEntries', {
            count: refusedEntries.length,
            reasons: reasons.join(' '),
          })}
          action={{ label: t('dismiss'), onPress: () => countQueue.removeEntries(refusedEntries) }}
        />
      )}
      {!isOnline && lastUnsent && (
        <Notice
          tone="caution"
          message={t('unsentEntries', {
            count: unsentEntries.length,
            last: lastUnsent.description,
          })}
        />
      )}
    </>
  );
}
