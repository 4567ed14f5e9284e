/** Each report's figures, from the lines and the money of a journal. */
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { OPENING_UNIT_COUNT } from './createMonthShop';
import { CUSTOM_ITEM } from './journal';

const DAY_MS = 86_400_000;

function sumField(rows, field) {
  return sumBy(rows, (row) => row[field] ?? 0);
}

function sumPositive(rows, field) {
  return sumBy(rows, (row) => Math.max(row[field], 0));
}

function sumNegative(rows, field) {
  return sumPositive(rows, field) - sumField(rows, field);
}

export function filterRows(rows, { from, to, branchId }) {
  return rows.filter(
    (row) => row.date >= from && row.date <= to && (!branchId || row.branchId === branchId),
  );
}

export function computeGroups(rows, getKey, computeFigures) {
  return mapValues(groupBy(rows, getKey), (group) => computeFigures(group));
}

export function getMonday(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return new Date(Date.parse(date) - daysSinceMonday * DAY_MS).toISOString().slice(0, 10);
}

export function computeSales(lines) {
  return {
    sold: sumPositive(lines, 'total'),
    refunded: sumNegative(lines, 'total'),
    total: sumField(lines, 'total'),
  };
}

export function computeSaleTotals(lines) {
  return { ...computeSales(lines), saleCount: sumField(lines, 'saleCount') };
}

export function computeProfit(lines) {
  return {
    net: sumField(lines, 'net'),
    uncostedNet: sumBy(lines, ({ net, cost }) => (cost === null ? net : 0)),
    cost: sumField(lines, 'cost'),
    profit: sumBy(lines, ({ net, cost, payout = 0 }) => (cost === null ? 0 : net - cost - payout)),
  };
}

export function computeProfitBreakdown(rows) {
  const sumNet = (isIncluded) => sumField(rows.filter(isIncluded), 'net');
  return {
    ...computeProfit(rows),
    productNet: sumNet(({ product }) => product?.id),
    uncostedProductNet: sumNet(({ product, cost }) => product?.id && cost === null),
    customNet: sumNet(({ product }) => product === CUSTOM_ITEM),
    creditNoteNet: sumNet(({ kind }) => kind === 'creditNote'),
    debitNoteNet: sumNet(({ kind }) => kind === 'debitNote'),
    shippingNet: 0,
    exchangePayouts: sumField(rows, 'payout'),
  };
}

export function computeCommission(lines) {
  return {
    saleCount: sumField(lines, 'saleCount'),
    net: sumField(lines, 'net'),
    earned: sumPositive(lines, 'commission'),
    deducted: sumNegative(lines, 'commission'),
    commission: sumField(lines, 'commission'),
  };
}

export function computeFlow(movements) {
  return { inflow: sumPositive(movements, 'amount'), outflow: sumNegative(movements, 'amount') };
}

export function computeStockValue({ journal, branchIds }, product) {
  const lines = journal.lines.filter((line) => line.product === product);
  const unitCount = OPENING_UNIT_COUNT * branchIds.length - sumField(lines, 'unitCount');
  return {
    costValue: product.cost && unitCount * product.cost,
    retailValue: unitCount * product.price,
  };
}
