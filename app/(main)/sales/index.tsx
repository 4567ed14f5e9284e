import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { PeriodFilter } from '@/components/domain/filters/PeriodFilter';
import { SaleDetailView } from '@/components/domain/sales/SaleDetailView';
import { SaleFilterBar } from '@/components/domain/sales/SaleFilterBar';
import { SaleList } from '@/components/domain/sales/SaleList';
import { Page, SplitView } from '@/components/ui';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/useApiQuery';
import { useSaleFilters } from '@/hooks/sales/useSaleFilters';
import { useIsWide } from '@/hooks/useIsWide';

export default function SaleHistoryScreen() {
  const { t } = useTranslation('sales');
  const isWide = useIsWide();
  const { filters, period: chosenPeriod, updateFilters } = useSaleFilters();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState(filters.search ?? '');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  // A customer rarely knows the date of a receipt, so a search covers all dates.
  const period = search ? null : chosenPeriod;
  return (
    <Page title={t('title')} parent="/more" permission="sales.view" scrolls={false}>
      <SplitView
        detail={selectedId && <SaleDetailView key={selectedId} saleId={selectedId} />}
        detailTitle={t('sale', { code: formatSaleCode(selectedId ?? '') })}
        onCloseDetail={() => setSelectedId(null)}
      >
        <SaleFilterBar
          searchText={searchText}
          onChangeSearchText={setSearchText}
          filters={filters}
          onChange={updateFilters}
        />
        {period && <PeriodFilter value={period} onChange={updateFilters} />}
        <SaleList
          filters={{ ...filters, from: period?.from, to: period?.to, search }}
          selectedId={selectedId}
          onSelect={(saleId) => (isWide ? setSelectedId(saleId) : router.push(`/sales/${saleId}`))}
        />
      </SplitView>
    </Page>
  );
}
