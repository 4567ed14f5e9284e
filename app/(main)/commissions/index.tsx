import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportsApi, type ReportFilters } from '@persiana/contracts/reports';
import { getPresetPeriod } from '@persiana/domain/periods';
import { CommissionsView } from '@/components/domain/reports/CommissionsView';
import { ReportFilterBar } from '@/components/domain/reports/ReportFilterBar';
import { Page } from '@/components/ui';
import { useExportAction } from '@/hooks/reports/useExportAction';
import { callApi } from '@/services/api/callApi';

export default function CommissionsScreen() {
  const { t } = useTranslation('reports');
  const [filters, setFilters] = useState<ReportFilters>(() => getPresetPeriod('thisMonth'));
  const exportAction = useExportAction(() => callApi(reportsApi.exportCommissions, filters));
  return (
    <Page
      title={t('commissions.title')}
      parent="/more"
      permission="commissions.viewOwn"
      actions={[exportAction]}
    >
      <ReportFilterBar permission="commissions.viewOwn" value={filters} onChange={setFilters} />
      <CommissionsView filters={filters} />
    </Page>
  );
}
