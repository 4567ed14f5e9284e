import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { reportsApi, type Commission, type ReportFilters } from '@persiana/contracts/reports';
import { formatMoney } from '@persiana/domain/numbers/money';
import { sumFields } from '@persiana/domain/reports/figures';
import { AppText, FittedAmount, GradientPanel, QueryView, ShortTable } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';
import { NoSalesView } from './NoSalesView';
import { buildMoneyColumn, openSales } from './reportParts';

function CommissionTotalPanel({ items }: { items: Commission[] }) {
  const { t } = useTranslation('reports');
  const seesAllSellers = usePermission('reports.view');
  const { commission, net } = sumFields(items, ['commission', 'net']);
  return (
    <GradientPanel>
      <AppText variant="overline" color="onBrandMuted">
        {t(seesAllSellers ? 'commissions.total' : 'commissions.ownTotal')}
      </AppText>
      <FittedAmount variant="hero" color="onBrand" value={formatMoney(commission)} />
      <AppText color="onBrandMuted">
        {t('commissions.summary', { amount: formatMoney(net) })}
      </AppText>
    </GradientPanel>
  );
}

export function CommissionsView({ filters }: { filters: ReportFilters }) {
  const { t } = useTranslation('reports');
  const query = useApiQuery(reportsApi.listCommissions, filters);
  if (query.data?.items.length === 0) return <NoSalesView />;
  return (
    <QueryView query={query}>
      {({ items }) => (
        <>
          <CommissionTotalPanel items={items} />
          <ShortTable<Commission>
            items={items}
            onPressItem={({ id }) => openSales({ ...filters, sellerId: id })}
            columns={[
              { title: t('commissions.seller'), flex: 1.2, render: (row) => row.name },
              {
                title: t('sales.count'),
                flex: 0.5,
                isNumeric: true,
                render: (row) => row.saleCount,
              },
              buildMoneyColumn(t('net'), (row) => row.net),
              buildMoneyColumn(t('commissions.earned'), (row) => row.earned),
              buildMoneyColumn(t('commissions.deducted'), (row) => -row.deducted || null),
              buildMoneyColumn(t('commissions.commission'), (row) => row.commission),
            ]}
            describeItem={({ name, saleCount, net, deducted, commission }) => ({
              title: name,
              subtitle: compact([
                `${t('saleCount', { count: saleCount })} · ${formatMoney(net)}`,
                deducted > 0 && t('commissions.deductedAmount', { amount: formatMoney(-deducted) }),
              ]).join('\n'),
              value: formatMoney(commission),
            })}
          />
          <AppText variant="caption">{t('commissions.basis')}</AppText>
        </>
      )}
    </QueryView>
  );
}
