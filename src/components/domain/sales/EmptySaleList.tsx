/** Why the history is empty. A receipt's code also finds a sale of another branch, for a return. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SaleFilters } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDateTime } from '@persiana/domain/time';
import { LoadingView, MessageView, NoResultsView, PillButton } from '@/components/ui';
import { useReturnableSale } from '@/hooks/refunds/useReturnableSale';
import { REMOVABLE_FILTERS } from '@/hooks/sales/useSaleFilterOptions';

function ReceiptLookupView({ search }: { search: string }) {
  const { t } = useTranslation('sales');
  const { data: sale, isFetching } = useReturnableSale(search);
  if (!sale) {
    if (isFetching) return <LoadingView />;
    return (
      <NoResultsView hint={t('lookup.hint')}>
        <PillButton
          variant="secondary"
          label={t('lookup.findCustomer')}
          onPress={() => router.push('/customers')}
        />
      </NoResultsView>
    );
  }
  return (
    <MessageView
      icon="business-outline"
      title={t('lookup.title', { branch: sale.branchName })}
      body={`${formatDateTime(sale.soldAt)} · ${formatMoney(sale.total)}`}
    >
      <PillButton
        label={t('refund.title')}
        onPress={() => router.push(`/sales/refund?saleId=${sale.id}`)}
      />
    </MessageView>
  );
}

export function EmptySaleList({ filters }: { filters: SaleFilters }) {
  const { t } = useTranslation('sales');
  if (filters.search) return <ReceiptLookupView search={filters.search} />;
  if (REMOVABLE_FILTERS.some((name) => filters[name] !== undefined)) {
    return <NoResultsView />;
  }
  return (
    <MessageView icon="receipt-outline" title={t('empty.title')} body={t('empty.body')}>
      <PillButton label={t('empty.action')} onPress={() => router.dismissTo('/sell')} />
    </MessageView>
  );
}
