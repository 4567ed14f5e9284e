import { useTranslation } from 'react-i18next';
import { financeApi, type CashFlowFilters, type FlowRow } from '@persiana/contracts/finance';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatAxisLabel } from '@persiana/domain/reports/dateLabels';
import { INTERVAL_LABELS, INTERVALS, type Interval } from '@persiana/domain/reports/intervals';
import {
  AppText,
  ChoiceChips,
  Columns,
  FigureTile,
  ListRow,
  MessageView,
  Panel,
  PillButton,
  QueryView,
  RowPanel,
  Section,
  ShortTable,
  type MenuAction,
  type RowContent,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { i18n } from '@/i18n';
import { AmountChart } from '../reports/AmountChart';
import { buildMoneyColumn } from '../reports/reportParts';

interface CashFlowViewProps {
  filters: CashFlowFilters;
  onChangeInterval(interval: Interval): void;
  addAction: MenuAction;
}

function describeFlow({ label, inflow, outflow }: FlowRow): RowContent {
  const amounts = { inflow: formatMoney(inflow), outflow: formatMoney(outflow) };
  const hasBothSides = inflow !== 0 && outflow !== 0;
  return {
    title: label,
    subtitle: hasBothSides ? i18n.t('finance:flow.bothSides', amounts) : null,
    value: formatMoney(inflow - outflow),
  };
}

function FlowSection({ title, rows }: { title: string; rows: FlowRow[] }) {
  return (
    <Section title={title}>
      <RowPanel>
        {rows.map((row) => (
          <ListRow key={row.label} {...describeFlow(row)} />
        ))}
      </RowPanel>
    </Section>
  );
}

export function CashFlowView({ filters, onChangeInterval, addAction }: CashFlowViewProps) {
  const { t } = useTranslation('finance');
  const { interval } = filters;
  const query = useApiQuery(financeApi.getCashFlow, filters);
  if (query.data?.concepts.length === 0) {
    return (
      <MessageView icon="wallet-outline" title={t('flow.emptyTitle')} body={t('flow.emptyBody')}>
        <PillButton variant="secondary" {...addAction} />
      </MessageView>
    );
  }
  return (
    <QueryView query={query}>
      {({ totals: { inflow, outflow }, intervals, methods, concepts }) => (
        <>
          <Columns minWidth={150}>
            <FigureTile icon="arrow-down" label={t('flow.inflow')} value={formatMoney(inflow)} />
            <FigureTile icon="arrow-up" label={t('flow.outflow')} value={formatMoney(outflow)} />
            <FigureTile
              icon="wallet-outline"
              label={t('flow.periodBalance')}
              value={formatMoney(inflow - outflow)}
              color={inflow < outflow ? 'bad' : 'good'}
            />
          </Columns>
          <Panel>
            <ChoiceChips
              label={t('flow.interval')}
              options={INTERVALS.map((value) => ({ value, label: INTERVAL_LABELS[value] }))}
              value={interval}
              onChange={onChangeInterval}
            />
            <AmountChart
              label={t('views.cashFlow')}
              items={intervals}
              getAxisLabel={({ from }) => formatAxisLabel(from, interval)}
              series={[
                { label: t('flow.inflow'), color: 'brand', getAmount: (row) => row.inflow },
                { label: t('flow.outflow'), color: 'caution', getAmount: (row) => row.outflow },
              ]}
            />
          </Panel>
          <AppText variant="caption">{t('flow.basis')}</AppText>
          <Columns minWidth={340} gap="lg">
            <FlowSection title={t('flow.byMethod')} rows={methods} />
            <FlowSection title={t('flow.byConcept')} rows={concepts} />
          </Columns>
          <Section title={t('flow.detail')}>
            <ShortTable<FlowRow>
              items={[...intervals].reverse()}
              describeItem={describeFlow}
              columns={[
                { title: INTERVAL_LABELS[interval], render: (row) => row.label },
                buildMoneyColumn(t('flow.inflow'), (row) => row.inflow || null),
                buildMoneyColumn(t('flow.outflow'), (row) => row.outflow || null),
                buildMoneyColumn(t('flow.balance'), (row) => row.inflow - row.outflow),
              ]}
            />
          </Section>
        </>
      )}
    </QueryView>
  );
}
