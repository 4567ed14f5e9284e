import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { financeApi } from '@persiana/contracts/finance';
import type { ReportFilters } from '@persiana/contracts/reports';
import { getPresetPeriod } from '@persiana/domain/periods';
import { suggestInterval, type Interval } from '@persiana/domain/reports/intervals';
import { CashFlowView } from '@/components/domain/finance/CashFlowView';
import { EntryList } from '@/components/domain/finance/EntryList';
import { NewEntrySheet } from '@/components/domain/finance/NewEntrySheet';
import { ReportFilterBar } from '@/components/domain/reports/ReportFilterBar';
import { Page, TabStrip, type MenuAction } from '@/components/ui';
import { useExportAction } from '@/hooks/reports/useExportAction';
import { callApi } from '@/services/api/callApi';

const VIEWS = ['cashFlow', 'entries'] as const;

export default function FinanceScreen() {
  const { t } = useTranslation('finance');
  const [view, setView] = useState<(typeof VIEWS)[number]>('cashFlow');
  const [filters, setFilters] = useState<ReportFilters>(() => getPresetPeriod('last30Days'));
  const [chosenInterval, setChosenInterval] = useState<Interval>();
  const [isAdding, setIsAdding] = useState(false);
  const flowFilters = { ...filters, interval: chosenInterval ?? suggestInterval(filters) };

  const addAction: MenuAction = {
    label: t('entries.add'),
    icon: 'add',
    onPress: () => setIsAdding(true),
  };
  const exportAction = useExportAction(() =>
    view === 'cashFlow'
      ? callApi(financeApi.exportCashFlow, flowFilters)
      : callApi(financeApi.exportEntries, filters),
  );

  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="finance.manage"
      actions={[addAction, exportAction]}
    >
      <TabStrip
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ReportFilterBar permission="finance.manage" value={filters} onChange={setFilters} />
      {view === 'cashFlow' ? (
        <CashFlowView
          filters={flowFilters}
          onChangeInterval={setChosenInterval}
          addAction={addAction}
        />
      ) : (
        <EntryList filters={filters} addAction={addAction} />
      )}
      {isAdding && (
        <NewEntrySheet initialBranchId={filters.branchId} onClose={() => setIsAdding(false)} />
      )}
    </Page>
  );
}
