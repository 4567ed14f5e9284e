import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stockApi, type ExpiryAlert, type LowStockAlert } from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { EXPIRY_WARNING_DAYS } from '@persiana/domain/stock/expiry';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { formatDateTime } from '@persiana/domain/time';
import { DataList, MessageView } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { ExpiryTag } from './ExpiryTag';
import { StockLevelTag } from './StockLevelTag';
import type { VariantSelection } from './StockSplitView';
import { joinDetails } from './stockText';

interface AlertListProps extends VariantSelection {
  branchId: string | undefined;
  header?: ReactElement;
}

export function LowStockList({ branchId, ...listProps }: AlertListProps) {
  const { t } = useTranslation(['stock', 'common']);
  const query = usePagedQuery(stockApi.listLowStockAlerts, { branchId });
  return (
    <DataList<LowStockAlert>
      query={query}
      {...listProps}
      empty={
        <MessageView
          tone="good"
          icon="checkmark-done"
          title={t('alerts.noLowStock.title')}
          body={t('alerts.noLowStock.body')}
        />
      }
      columns={[
        { title: t('product'), flex: 2.5, render: (alert) => alert.name },
        { title: t('common:branch'), render: (alert) => alert.branchName },
        { title: t('alerts.since'), flex: 1.3, render: (alert) => formatDateTime(alert.alertedAt) },
        {
          title: t('status'),
          flex: 1.8,
          noWrap: true,
          render: (alert) => <StockLevelTag isLow available={alert.available} />,
        },
        {
          title: t('minimum.short'),
          isNumeric: true,
          render: (alert) => formatQuantityWithUnit(alert.minimum, alert.unit),
        },
        {
          title: t('figures.available'),
          isNumeric: true,
          render: (alert) => formatQuantityWithUnit(alert.available, alert.unit),
        },
      ]}
      describeItem={(alert) => ({
        title: alert.name,
        subtitle: joinDetails([
          alert.branchName,
          `${t('minimum.short')} ${formatQuantityValue(alert.minimum)}`,
        ]),
        value: formatQuantityWithUnit(alert.available, alert.unit),
        status: <StockLevelTag isLow available={alert.available} />,
      })}
    />
  );
}

export function ExpiryList({ branchId, ...listProps }: AlertListProps) {
  const { t } = useTranslation(['stock', 'common']);
  const query = usePagedQuery(stockApi.listExpiryAlerts, { branchId });
  return (
    <DataList<ExpiryAlert>
      query={query}
      {...listProps}
      empty={
        <MessageView
          tone="good"
          icon="checkmark-done"
          title={t('alerts.noExpiry.title')}
          body={t('alerts.noExpiry.body', { days: EXPIRY_WARNING_DAYS })}
        />
      }
      columns={[
        { title: t('product'), flex: 2.5, render: (alert) => alert.name },
        { title: t('common:branch'), render: (alert) => alert.branchName },
        { title: t('lot'), flex: 2, render: (alert) => formatLot(alert) },
        {
          title: t('status'),
          flex: 1.3,
          noWrap: true,
          render: (alert) => <ExpiryTag expiry={alert.expiry} />,
        },
        {
          title: t('quantity'),
          isNumeric: true,
          render: (alert) => formatQuantityWithUnit(alert.quantity, alert.unit),
        },
      ]}
      describeItem={(alert) => ({
        title: alert.name,
        subtitle: joinDetails([alert.branchName, formatLot(alert)]),
        value: formatQuantityWithUnit(alert.quantity, alert.unit),
        status: <ExpiryTag expiry={alert.expiry} />,
      })}
    />
  );
}
