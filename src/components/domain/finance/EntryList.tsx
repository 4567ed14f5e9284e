import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { financeApi, type FinanceEntry } from '@persiana/contracts/finance';
import type { ReportFilters } from '@persiana/contracts/reports';
import { ENTRY_CATEGORY_LABELS, getSignedAmount } from '@persiana/domain/finance/entries';
import { MessageView, PagedTable, PillButton, type MenuAction } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { buildMoneyColumn } from '../reports/reportParts';
import {
  describeEntry,
  formatEntryDate,
  formatEntryMethod,
  renderVoidedTag,
} from './describeEntry';
import { EntrySheet } from './EntrySheet';

export function EntryList({
  filters,
  addAction,
}: {
  filters: ReportFilters;
  addAction: MenuAction;
}) {
  const { t } = useTranslation(['finance', 'common']);
  const query = usePagedQuery(financeApi.listEntries, filters);
  const [selectedEntry, setSelectedEntry] = useState<FinanceEntry | null>(null);
  return (
    <>
      <PagedTable<FinanceEntry>
        query={query}
        onPressItem={setSelectedEntry}
        describeItem={describeEntry}
        columns={[
          {
            title: t('entries.category'),
            flex: 1.3,
            render: (entry) => ENTRY_CATEGORY_LABELS[entry.category],
          },
          {
            title: t('entries.note'),
            flex: 1.4,
            render: (entry) => renderVoidedTag(entry) ?? entry.note,
          },
          { title: t('entries.date'), flex: 0.7, render: formatEntryDate },
          { title: t('common:branch'), flex: 0.7, render: (entry) => entry.branchName },
          { title: t('entries.method'), flex: 0.9, render: formatEntryMethod },
          buildMoneyColumn(t('entries.amount'), getSignedAmount),
        ]}
        empty={
          <MessageView
            icon="wallet-outline"
            title={t('entries.emptyTitle')}
            body={t('entries.emptyBody')}
          >
            <PillButton variant="secondary" {...addAction} />
          </MessageView>
        }
      />
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}
