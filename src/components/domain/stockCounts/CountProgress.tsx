/** A count's lines, or its unsent entries while there is no connection, under any refusals. */
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { CountDetail } from '@persiana/contracts/stockCounts';
import { Notice } from '@/components/ui';
import { useQueuedEntries } from '@/hooks/stockCounts/useQueuedEntries';
import { countQueue } from '@/services/stockCounts/deviceCountQueue';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { CountLineList } from './CountLineList';
import { UnsentEntryList } from './UnsentEntryList';

const MAX_LISTED_REASONS = 3;

export function CountProgress({ count }: { count: CountDetail }) {
  const { t } = useTranslation('stockCounts');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const entries = useQueuedEntries(count.id);
  const unsentEntries = entries.filter((entry) => entry.status === 'unsent');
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
      {!isOnline && unsentEntries.length > 0 ? (
        <UnsentEntryList entries={unsentEntries} />
      ) : (
        <CountLineList count={count} />
      )}
    </>
  );
}
