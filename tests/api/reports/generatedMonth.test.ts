import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { keyBy, mapValues, pick, sumBy } from 'es-toolkit';
import { financeApi } from '@persiana/contracts/finance';
import { reportsApi } from '@persiana/contracts/reports';
import { foldPendingTotals } from '@persiana/server/modules/reports/index';
import {
  computeCommission,
  computeFlow,
  computeGroups,
  computeProfit,
  computeProfitBreakdown,
  computeSales,
  computeSaleTotals,
  computeStockValue,
  filterRows,
  getMonday,
} from '../../support/generatedMonth/expectedFigures';
import { MONTH, simulateMonth, PREVIOUS_PERIOD } from '../../support/generatedMonth/simulateMonth';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const INTERVAL_KEYS = {
  day: ({ date }) => date,
  week: ({ date }) => (getMonday(date) < MONTH.from ? MONTH.from : getMonday(date)),
  month: () => MONTH.from,
};

const DIMENSION_KEYS = {
  hour: (line) => line.hour,
  branch: (line) => line.branchId,
  channel: (line) => line.channel,
  method: (line) => line.method,
  seller: (line) => line.seller.id,
};

const METHOD_LABELS = { cash: 'Efectivo', terminal: 'Tarjeta', transfer: 'Transferencia' };

let shop;
let lines;
let linesAndNotes;
let money;
let stockedProducts;

before(async () => {
  shop = await simulateMonth(server);
  lines = filterRows(shop.journal.lines, MONTH);
  linesAndNotes = [...lines, ...filterRows(shop.journal.notes, MONTH)];
  stockedProducts = [...shop.products, shop.shirt];
  money = filterRows(shop.journal.money, MONTH);
});

function readReport(endpoint, filters = {}) {
  return shop.admin.call(endpoint, { ...MONTH, ...filters });
}

/** `rows`, keyed by `keyField`, have exactly the keys of `expected` and the same figures. */
function assertGroups(rows, keyField, expected) {
  const fields = Object.keys(Object.values(expected)[0]);
  const rowsByKey = keyBy(rows, (row) => row[keyField]);
  assert.deepEqual(
    mapValues(rowsByKey, (row) => pick(row, fields)),
    expected,
  );
}

function sumCsvColumn({ content }, title) {
  const [header, ...rows] = content
    .trim()
    .split('\r\n')
    .map((row) => row.split(';'));
  return sumBy(rows, (row) => Number(row[header.indexOf(title)].replace(',', '')));
}

function defineSalesTests() {
  test('sales totals', async () => {
    const { totals } = await readReport(reportsApi.getSalesReport, { groupBy: 'day' });
    assert.deepEqual(totals, computeSaleTotals(lines));
  });

  test('sales totals of one branch', async () => {
    const filters = { ...MONTH, branchId: shop.secondBranchId, groupBy: 'day' };
    const { totals } = await readReport(reportsApi.getSalesReport, filters);
    assert.deepEqual(totals, computeSaleTotals(filterRows(lines, filters)));
  });

  test('sales totals of the previous period', async () => {
    const { previousTotals } = await readReport(reportsApi.getSalesReport, { groupBy: 'day' });
    assert.deepEqual(
      previousTotals,
      computeSaleTotals(filterRows(shop.journal.lines, PREVIOUS_PERIOD)),
    );
  });

  for (const [groupBy, getKey] of Object.entries({ ...INTERVAL_KEYS, ...DIMENSION_KEYS })) {
    test(`sales by ${groupBy}`, async () => {
      const { rows } = await readReport(reportsApi.getSalesReport, { groupBy });
      assertGroups(rows, 'key', computeGroups(lines, getKey, computeSales));
    });
  }

  test('sales by category', async () => {
    const { rows } = await readReport(reportsApi.getSalesReport, { groupBy: 'category' });
    const getLabel = ({ product }) => product.category ?? 'Sin categoría';
    assertGroups(rows, 'label', computeGroups(lines, getLabel, computeSales));
  });

  test("each seller's total in the previous period", async () => {
    const { rows } = await readReport(reportsApi.getSalesReport, { groupBy: 'seller' });
    const previousLines = filterRows(shop.journal.lines, PREVIOUS_PERIOD);
    const computeFigures = (group) => ({ previousTotal: computeSales(group).total });
    assertGroups(rows, 'key', computeGroups(previousLines, DIMENSION_KEYS.seller, computeFigures));
  });

  test("the last day is compared with the previous period's last day", async () => {
    const { rows } = await readReport(reportsApi.getSalesReport, { groupBy: 'day' });
    const previousLines = shop.journal.lines.filter(({ date }) => date === PREVIOUS_PERIOD.to);
    assert.equal(rows.at(-1).previousTotal, computeSales(previousLines).total);
  });
}

function defineProfitTests() {
  test('profit per branch', async () => {
    const { branches } = await readReport(reportsApi.getProfitability);
    assertGroups(
      branches,
      'id',
      computeGroups(linesAndNotes, DIMENSION_KEYS.branch, computeProfitBreakdown),
    );
  });

  test('profit per product, at the cost of the day of each sale', async () => {
    const { items } = await readReport(reportsApi.listProductProfits);
    assertGroups(
      items,
      'id',
      computeGroups(
        lines.filter(({ product }) => product.id),
        (line) => line.product.id,
        computeProfit,
      ),
    );
  });

  test('profit of a whole year', async () => {
    const { totals } = await readReport(reportsApi.getProfitability, {
      from: '2024-10-01',
      to: '2025-09-30',
    });
    assert.deepEqual(
      totals,
      computeProfitBreakdown([...shop.journal.lines, ...shop.journal.notes]),
    );
  });

  test('commissions per seller', async () => {
    const { items } = await readReport(reportsApi.listCommissions);
    assertGroups(items, 'id', computeGroups(lines, DIMENSION_KEYS.seller, computeCommission));
  });

  test('commissions of one branch', async () => {
    const filters = { ...MONTH, branchId: shop.secondBranchId };
    const { items } = await readReport(reportsApi.listCommissions, filters);
    assertGroups(
      items,
      'id',
      computeGroups(filterRows(lines, filters), DIMENSION_KEYS.seller, computeCommission),
    );
  });

  test('goods that did not sell', async () => {
    const { items } = await readReport(reportsApi.listProductValues, { selection: 'unsold' });
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Termo'],
    );
  });
}

describe('with the last days still pending', () => {
  defineSalesTests();
  defineProfitTests();
});

describe('with every day folded into the totals', () => {
  before(() => foldPendingTotals(server.runtime));
  defineSalesTests();
  defineProfitTests();
});

for (const [interval, getKey] of Object.entries(INTERVAL_KEYS)) {
  test(`cash flow by ${interval}`, async () => {
    const { intervals } = await readReport(financeApi.getCashFlow, { interval });
    assertGroups(intervals, 'from', computeGroups(money, getKey, computeFlow));
  });
}

test('cash flow by method', async () => {
  const { methods } = await readReport(financeApi.getCashFlow, { interval: 'month' });
  assertGroups(
    methods,
    'label',
    computeGroups(money, ({ method }) => METHOD_LABELS[method], computeFlow),
  );
});

test('cash flow by concept', async () => {
  const { concepts } = await readReport(financeApi.getCashFlow, { interval: 'month' });
  assertGroups(
    concepts,
    'label',
    computeGroups(money, ({ concept }) => concept, computeFlow),
  );
});

test('stock value per product', async () => {
  const { items } = await readReport(reportsApi.listProductValues, { selection: 'all' });
  const entries = stockedProducts.map((product) => [product.id, computeStockValue(shop, product)]);
  assertGroups(items, 'id', Object.fromEntries(entries));
});

test('stock value in total', async () => {
  const { totals } = await readReport(reportsApi.getStockValuation, { selection: 'all' });
  const values = stockedProducts.map((product) => computeStockValue(shop, product));
  assert.deepEqual(totals, {
    productCount: 6,
    uncostedCount: 1,
    costValue: sumBy(values, ({ costValue }) => costValue ?? 0),
    retailValue: sumBy(values, ({ retailValue }) => retailValue),
  });
});

test('a salesperson gets only their own commission', async () => {
  const [seller] = shop.sellers;
  const { items } = await seller.call(reportsApi.listCommissions, MONTH);
  const ownLines = lines.filter((line) => line.seller === seller);
  assertGroups(items, 'id', { [seller.id]: computeCommission(ownLines) });
});

test('the sales export adds up to the total', async () => {
  const file = await readReport(reportsApi.exportSalesReport, { groupBy: 'day' });
  assert.equal(sumCsvColumn(file, 'Total'), computeSales(lines).total);
});

test('the profitability export adds up to the profit', async () => {
  const file = await readReport(reportsApi.exportProfitability);
  assert.equal(sumCsvColumn(file, 'Ganancia'), computeProfit(linesAndNotes).profit);
});

test('the profitability export adds up to the net', async () => {
  const file = await readReport(reportsApi.exportProfitability);
  assert.equal(sumCsvColumn(file, 'Venta neta'), computeProfit(linesAndNotes).net);
});

test('the commissions export adds up to the commissions', async () => {
  const file = await readReport(reportsApi.exportCommissions);
  assert.equal(sumCsvColumn(file, 'Comisión'), computeCommission(lines).commission);
});

test('the cash flow export adds up to the money that moved', async () => {
  const file = await readReport(financeApi.exportCashFlow, { interval: 'week' });
  assert.equal(
    sumCsvColumn(file, 'Saldo'),
    sumBy(money, ({ amount }) => amount),
  );
});

test('the stock export adds up to the retail value', async () => {
  const file = await readReport(reportsApi.exportStockValuation, { selection: 'all' });
  const expected = sumBy(
    stockedProducts,
    (product) => computeStockValue(shop, product).retailValue,
  );
  assert.equal(sumCsvColumn(file, 'Valor de venta'), expected);
});
