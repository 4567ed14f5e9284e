/** What was counted with no connection, latest first. The count's own lines cannot show it yet. */
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { ListRow, Notice, RowPanel } from '@/components/ui';
import type { QueuedEntry } from '@/persistence/countQueue';

const MAX_LISTED_ENTRIES = 30;

export function UnsentEntryList({ entries }: { entries: QueuedEntry[] }) {
  const { t } = useTranslation('stockCounts');
  const latestEntries = entries.slice(-MAX_LISTED_ENTRIES).reverse();
  return (
    <>
      <Notice tone="caution" message={t('unsentEntries', { count: entries.length })} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <RowPanel>
          {latestEntries.map(({ command, item }) => (
            <ListRow
              key={command.commandId}
              title={item.name}
              subtitle={command.mode === 'replace' ? t('entry.replace') : null}
              value={formatQuantityWithUnit(command.quantity, item.unit)}
            />
          ))}
        </RowPanel>
      </ScrollView>
    </>
  );
}
