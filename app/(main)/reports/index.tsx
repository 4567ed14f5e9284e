import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportsApi, type ReportFilters, type StockFilters } from '@persiana/contracts/reports';
import { getPresetPeriod, PERIOD_PRESETS } from '@persiana/domain/periods';
import type { SaleGrouping } from '@persiana/domain/reports/groupings';
import { suggestInterval } from '@persiana/domain/reports/intervals';
import { ProfitabilityView } from '@/components/domain/reports/ProfitabilityView';
import { ReportFilterBar } from '@/components/domain/reports/ReportFilterBar';
import { SalesReportView } from '@/components/domain/reports/SalesReportView';
import { StockValuationView } from '@/components/domain/reports/StockValuationView';
import { Page, TabStrip } from '@/components/ui';
import { useExportAction } from '@/hooks/reports/useExportAction';
import { callApi } from '@/services/api/callApi';

const VIEWS = ['sales', 'profitability', 'stock', 'unsold'] as const;

export default function ReportsScreen() {
  const { t } = useTranslation('reports');
  const parameters = useLocalSearchParams<{ view?: string; period?: string }>();
  const view = VIEWS.find((name) => name === parameters.view) ?? 'sales';
  const initialPreset = PERIOD_PRESETS.find((name) => name === parameters.period) ?? 'last7Days';
  const [filters, setFilters] = useState<ReportFilters>(() => getPresetPeriod(initialPreset));
  const [chosenGrouping, setChosenGrouping] = useState<SaleGrouping>();
  const groupBy =
    chosenGrouping ?? (filters.from === filters.to ? 'hour' : suggestInterval(filters));
  const stockFilters: StockFilters = {
    ...filters,
    selection: view === 'unsold' ? 'unsold' : 'all',
  };

  const exportAction = useExportAction(() => {
    if (view === 'sales') return callApi(reportsApi.exportSalesReport, { ...filters, groupBy });
    if (view === 'profitability') return callApi(reportsApi.exportProfitability, filters);
    return callApi(reportsApi.exportStockValuation, stockFilters);
  });

  return (
    <Page title={t('title')} parent="/more" permission="reports.view" actions={[exportAction]}>
      <TabStrip
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={(nextView) => router.setParams({ view: nextView })}
      />
      <ReportFilterBar
        permission="reports.view"
        value={filters}
        onChange={setFilters}
        hidesPeriod={view === 'stock'}
      />
      {view === 'sales' && (
        <SalesReportView filters={filters} groupBy={groupBy} onChangeGrouping={setChosenGrouping} />
      )}
      {view === 'profitability' && <ProfitabilityView filters={filters} />}
      {(view === 'stock' || view === 'unsold') && (
        <StockValuationView key={view} filters={stockFilters} />
      )}
    </Page>
  );
}
