import { groupBy, orderBy } from 'es-toolkit';
import type { CashFlow, CashFlowFilters, FlowRow } from '@persiana/contracts/finance';
import { ENTRY_CATEGORY_LABELS, type EntryCategory } from '@persiana/domain/finance/entries';
import {
  MONEY_MOVEMENT_KIND_LABELS,
  type MoneyMovementKind,
} from '@persiana/domain/registers/moneyMovements';
import { formatIntervalLabel } from '@persiana/domain/reports/dateLabels';
import { sumFields } from '@persiana/domain/reports/figures';
import { includesDate, splitPeriod, type DateRange } from '@persiana/domain/reports/intervals';
import { PAYMENT_LABELS, type PaymentMethod } from '@persiana/domain/sales/payments';
import {
  BUSINESS_TIME_ZONE,
  formatDate,
  getDateInterval,
  type IsoDate,
} from '@persiana/domain/time';
import { sql } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { buildReportFile, listReportBranchIds, toMoneyCells } from '../reports';

// Floats, deposits and withdrawals only move cash between a drawer and the safe.
const INFLOW_KINDS: MoneyMovementKind[] = ['sale', 'collection', 'income'];
const OUTFLOW_KINDS: MoneyMovementKind[] = ['refund', 'expense'];

interface DailyFlow {
  date: IsoDate;
  method: PaymentMethod;
  kind: MoneyMovementKind;
  category: EntryCategory | null;
  inflow: number;
  outflow: number;
}

/** The side goes by kind and not by sign, so that voiding an expense is not an inflow. */
function listDailyFlows(context: RequestContext, filters: CashFlowFilters) {
  const { start, end } = getDateInterval(filters.from, filters.to);
  const isInflow = sql`kind = ANY (${INFLOW_KINDS}::text[])`;
  // Summed by hour first, because converting each movement's time zone would double the time.
  return context.query<DailyFlow>(sql`
    WITH hourly AS (
      SELECT date_bin('1 hour', m.occurred_at, ${start}) AS started_at, m.method, m.kind, e.category,
        sum(m.amount) AS amount
      FROM money_movements m
      LEFT JOIN finance_entries e ON e.business_id = ${context.businessId} AND e.id = m.reference_id
      WHERE m.branch_id = ANY (${listReportBranchIds(context, filters)}::uuid[])
        AND m.occurred_at >= ${start} AND m.occurred_at < ${end}
        AND m.kind = ANY (${[...INFLOW_KINDS, ...OUTFLOW_KINDS]}::text[])
      GROUP BY 1, 2, 3, 4
    )
    SELECT (started_at AT TIME ZONE ${BUSINESS_TIME_ZONE})::date AS date, method, kind, category,
      CASE WHEN ${isInflow} THEN sum(amount) ELSE 0 END AS inflow,
      CASE WHEN ${isInflow} THEN 0 ELSE -sum(amount) END AS outflow
    FROM hourly GROUP BY 1, 2, 3, 4 HAVING sum(amount) <> 0`);
}

function sumFlows(flows: DailyFlow[]) {
  return sumFields(flows, ['inflow', 'outflow']);
}

function filterFlows(flows: DailyFlow[], range: DateRange): DailyFlow[] {
  return flows.filter(({ date }) => includesDate(range, date));
}

function groupFlows(flows: DailyFlow[], getLabel: (flow: DailyFlow) => string): FlowRow[] {
  const groups = Object.entries(groupBy(flows, getLabel));
  const rows = groups.map(([label, group]) => ({ label, ...sumFlows(group) }));
  return orderBy(rows, ['inflow', 'outflow'], ['desc', 'desc']);
}

function getMethodLabel({ method }: DailyFlow): string {
  return PAYMENT_LABELS[method];
}

function getConceptLabel({ kind, category }: DailyFlow): string {
  return category ? ENTRY_CATEGORY_LABELS[category] : MONEY_MOVEMENT_KIND_LABELS[kind];
}

export async function getCashFlow(
  context: RequestContext,
  filters: CashFlowFilters,
): Promise<CashFlow> {
  const flows = await listDailyFlows(context, filters);
  return {
    totals: sumFlows(flows),
    intervals: splitPeriod(filters, filters.interval).map((range) => ({
      ...range,
      ...sumFlows(filterFlows(flows, range)),
      label: formatIntervalLabel(range, filters.interval),
    })),
    methods: groupFlows(flows, getMethodLabel),
    concepts: groupFlows(flows, getConceptLabel),
  };
}

export async function exportCashFlow(context: RequestContext, filters: CashFlowFilters) {
  const flows = await listDailyFlows(context, filters);
  return buildReportFile('flujo-de-fondos', filters, [
    ['Desde', 'Hasta', 'Medio', 'Entradas', 'Salidas', 'Saldo'],
    ...splitPeriod(filters, filters.interval).flatMap((range) =>
      groupFlows(filterFlows(flows, range), getMethodLabel).map(({ label, inflow, outflow }) => [
        formatDate(range.from),
        formatDate(range.to),
        label,
        ...toMoneyCells(inflow, outflow, inflow - outflow),
      ]),
    ),
  ]);
}
