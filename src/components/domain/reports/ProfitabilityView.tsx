import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PROFIT_ORDERS,
  reportsApi,
  type ProductProfit,
  type Profit,
  type ProfitOrder,
  type ReportFilters,
} from '@persiana/contracts/reports';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatRate } from '@persiana/domain/numbers/rate';
import { computeMargin, getKnownProfit } from '@persiana/domain/reports/figures';
import {
  AppText,
  ChoiceChips,
  Columns,
  FigureTile,
  ListRow,
  MessageView,
  Notice,
  PagedTable,
  QueryView,
  RowPanel,
  Section,
  StatusTag,
} from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { NoSalesView } from './NoSalesView';
import { ProfitBreakdownSection } from './ProfitBreakdownSection';
import { buildMoneyColumn, formatOptionalMoney, NO_VALUE, openSales } from './reportParts';

function formatMargin(figures: Profit): string {
  const margin = computeMargin(figures);
  return margin === null ? NO_VALUE : formatRate(margin);
}

/** The margin, or a warning in its place when part of what was sold had no cost. */
function MarginLabel({ figures, isBare }: { figures: Profit; isBare?: boolean }) {
  const { t } = useTranslation('reports');
  if (figures.uncostedNet !== 0) {
    const hasNoCost = getKnownProfit(figures) === null;
    return (
      <StatusTag tone="caution" label={t(hasNoCost ? 'profit.noCost' : 'profit.partialCost')} />
    );
  }
  const rate = formatMargin(figures);
  if (isBare) return <AppText variant="number">{rate}</AppText>;
  return <AppText variant="caption">{t('profit.marginRate', { rate })}</AppText>;
}

function ProductProfitTable({ filters, order }: { filters: ReportFilters; order: ProfitOrder }) {
  const { t } = useTranslation('reports');
  const query = usePagedQuery(reportsApi.listProductProfits, { ...filters, order });
  return (
    <PagedTable<ProductProfit>
      query={query}
      empty={
        order === 'uncosted' ? (
          <MessageView tone="good" icon="checkmark-circle-outline" title={t('profit.allCosted')} />
        ) : (
          <MessageView icon="cube-outline" title={t('profit.noProducts')} />
        )
      }
      onPressItem={({ id }) => openSales({ ...filters, productId: id })}
      columns={[
        { title: t('product'), flex: 1.7, render: (row) => row.name },
        {
          title: t('quantity'),
          flex: 0.7,
          isNumeric: true,
          render: (row) => formatQuantityWithUnit(row.quantity, row.unit),
        },
        buildMoneyColumn(t('net'), (row) => row.net),
        buildMoneyColumn(t('profit.cost'), (row) => row.cost || null),
        buildMoneyColumn(t('profit.profit'), getKnownProfit),
        {
          title: t('profit.margin'),
          flex: 0.8,
          isNumeric: true,
          render: (row) => <MarginLabel figures={row} isBare />,
        },
      ]}
      describeItem={(row) => ({
        title: row.name,
        subtitle: `${formatQuantityWithUnit(row.quantity, row.unit)} · ${formatMoney(row.net)}`,
        value: formatOptionalMoney(getKnownProfit(row)),
        status: <MarginLabel figures={row} />,
      })}
    />
  );
}

export function ProfitabilityView({ filters }: { filters: ReportFilters }) {
  const { t } = useTranslation('reports');
  const [order, setOrder] = useState<ProfitOrder>('mostProfit');
  const query = useApiQuery(reportsApi.getProfitability, filters);
  if (query.data?.branches.length === 0) return <NoSalesView />;
  return (
    <QueryView query={query}>
      {({ totals, branches }) => (
        <>
          <Columns minWidth={150}>
            <FigureTile
              label={t('profit.profit')}
              value={formatOptionalMoney(getKnownProfit(totals))}
              color={totals.profit < 0 ? 'bad' : 'good'}
            />
            <FigureTile label={t('profit.margin')} value={formatMargin(totals)} />
            <FigureTile
              label={t('net')}
              value={formatMoney(totals.net)}
              onPress={() => openSales(filters)}
            />
            <FigureTile label={t('profit.cost')} value={formatMoney(totals.cost)} />
          </Columns>
          {totals.uncostedProductNet !== 0 && (
            <Notice
              tone="caution"
              message={t('profit.uncosted', { amount: formatMoney(totals.uncostedProductNet) })}
              action={{ label: t('profit.showUncosted'), onPress: () => setOrder('uncosted') }}
            />
          )}
          {totals.customNet !== 0 && (
            <Notice
              tone="caution"
              message={t('profit.custom', { amount: formatMoney(totals.customNet) })}
              action={{
                label: t('profit.showCustom'),
                onPress: () => openSales({ ...filters, channel: 'pos', lineKind: 'offCatalog' }),
              }}
            />
          )}
          <AppText variant="caption">{t('profit.basis')}</AppText>
          <ProfitBreakdownSection totals={totals} />
          {branches.length > 1 && (
            <Section title={t('byBranch')}>
              <RowPanel>
                {branches.map((branch) => (
                  <ListRow
                    key={branch.id}
                    title={branch.name}
                    subtitle={t('profit.netAmount', { amount: formatMoney(branch.net) })}
                    value={formatOptionalMoney(getKnownProfit(branch))}
                    status={<MarginLabel figures={branch} />}
                    onPress={() => openSales({ ...filters, branchId: branch.id })}
                  />
                ))}
              </RowPanel>
            </Section>
          )}
          <Section title={t('byProduct')}>
            <ChoiceChips
              scrolls
              label={t('profit.orders.label')}
              options={PROFIT_ORDERS.map((value) => ({
                value,
                label: t(`profit.orders.${value}`),
              }))}
              value={order}
              onChange={setOrder}
            />
            <ProductProfitTable filters={filters} order={order} />
          </Section>
        </>
      )}
    </QueryView>
  );
}
