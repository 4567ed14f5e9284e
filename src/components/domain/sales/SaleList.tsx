import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { salesApi, type SaleFilters, type SaleSummary } from '@persiana/contracts/sales';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { formatMoney } from '@persiana/domain/numbers/money';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { SETTLEMENT_METHOD_LABELS } from '@persiana/domain/sales/payments';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { formatDateTime, formatTime } from '@persiana/domain/time';
import { DataList } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { EmptySaleList } from './EmptySaleList';
import { SaleStatusTag } from './SaleStatusTag';
import { SalesTotalsTiles } from './SalesTotalsTiles';

interface SaleListProps {
  filters: SaleFilters;
  selectedId: string | null;
  onSelect(saleId: string): void;
}

const formatCustomer = (sale: SaleSummary) => sale.customerName ?? FINAL_CONSUMER.name;
const formatMethods = (sale: SaleSummary) =>
  sale.methods.map((method) => SETTLEMENT_METHOD_LABELS[method]).join(' + ');

export function SaleList({ filters, selectedId, onSelect }: SaleListProps) {
  const { t } = useTranslation('sales');
  const query = usePagedQuery(salesApi.listSales, filters);
  const isSingleDay = filters.from !== undefined && filters.from === filters.to;
  const formatSoldAt = isSingleDay ? formatTime : formatDateTime;
  return (
    <DataList
      query={query}
      header={<SalesTotalsTiles filters={filters} />}
      empty={<EmptySaleList filters={filters} />}
      selectedId={selectedId}
      onPressItem={(sale) => onSelect(sale.id)}
      columns={[
        { title: t('code'), flex: 1.7, render: (sale) => formatSaleCode(sale.id) },
        { title: t('date'), flex: 1.45, render: (sale) => formatDateTime(sale.soldAt) },
        { title: t('filters.customerId'), flex: 1.6, render: formatCustomer },
        { title: t('filters.branchId'), render: (sale) => sale.branchName },
        { title: t('payment'), flex: 1.3, render: formatMethods },
        {
          title: t('filters.status'),
          flex: 1.4,
          noWrap: true,
          render: (sale) => <SaleStatusTag sale={sale} methods={sale.methods} />,
        },
        {
          title: t('total'),
          flex: 1.2,
          isNumeric: true,
          render: (sale) => formatMoney(sale.total),
        },
      ]}
      describeItem={(sale) => ({
        title: formatCustomer(sale),
        subtitle: compact([
          formatSoldAt(sale.soldAt),
          formatMethods(sale),
          sale.channel !== 'pos' && SALE_CHANNEL_LABELS[sale.channel],
        ]).join(' · '),
        value: formatMoney(sale.total),
        status: <SaleStatusTag sale={sale} methods={sale.methods} />,
      })}
    />
  );
}
