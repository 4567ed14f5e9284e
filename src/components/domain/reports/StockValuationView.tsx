import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { reportsApi, type ProductValue, type StockFilters } from '@persiana/contracts/reports';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  AppText,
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
import { buildMoneyColumn } from './reportParts';

function CostLabel({ amount }: { amount: number | null }) {
  const { t } = useTranslation('reports');
  if (amount === null) return <StatusTag tone="caution" label={t('profit.noCost')} />;
  return (
    <AppText variant="caption">{t('stock.costAmount', { amount: formatMoney(amount) })}</AppText>
  );
}

function ProductValueTable({ filters }: { filters: StockFilters }) {
  const { t } = useTranslation('reports');
  const query = usePagedQuery(reportsApi.listProductValues, filters);
  return (
    <PagedTable<ProductValue>
      query={query}
      empty={null}
      onPressItem={({ id }) => router.push(`/products/${id}`)}
      columns={[
        { title: t('product'), flex: 2, render: (row) => row.name },
        {
          title: t('quantity'),
          isNumeric: true,
          render: (row) => formatQuantityWithUnit(row.quantity, row.unit),
        },
        buildMoneyColumn(t('stock.costValue'), (row) => row.costValue),
        buildMoneyColumn(t('stock.retailValue'), (row) => row.retailValue),
      ]}
      describeItem={(row) => ({
        title: row.name,
        subtitle: formatQuantityWithUnit(row.quantity, row.unit),
        value: formatMoney(row.retailValue),
        status: <CostLabel amount={row.costValue} />,
      })}
    />
  );
}

export function StockValuationView({ filters }: { filters: StockFilters }) {
  const { t } = useTranslation('reports');
  const { selection } = filters;
  const query = useApiQuery(reportsApi.getStockValuation, filters);
  if (query.data?.branches.length === 0) {
    return (
      <MessageView
        icon="cube-outline"
        title={t(`stock.${selection}.emptyTitle`)}
        body={t(`stock.${selection}.emptyBody`)}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({ totals, branches }) => (
        <>
          <Columns minWidth={150}>
            <FigureTile
              label={t('stock.costValue')}
              value={formatMoney(totals.costValue)}
              caption={t('stock.productCount', {
                count: totals.productCount - totals.uncostedCount,
              })}
              color="brand"
            />
            <FigureTile
              label={t('stock.retailValue')}
              value={formatMoney(totals.retailValue)}
              caption={t('stock.retailBasis')}
            />
          </Columns>
          {totals.uncostedCount > 0 && (
            <Notice tone="caution" message={t('stock.uncosted', { count: totals.uncostedCount })} />
          )}
          <AppText variant="caption">{t(`stock.${selection}.basis`)}</AppText>
          {branches.length > 1 && (
            <Section title={t('byBranch')}>
              <RowPanel>
                {branches.map((branch) => (
                  <ListRow
                    key={branch.id}
                    title={branch.name}
                    subtitle={t('stock.productCount', { count: branch.productCount })}
                    value={formatMoney(branch.retailValue)}
                    status={<CostLabel amount={branch.costValue} />}
                  />
                ))}
              </RowPanel>
            </Section>
          )}
          <Section title={t('byProduct')}>
            <ProductValueTable filters={filters} />
          </Section>
        </>
      )}
    </QueryView>
  );
}
