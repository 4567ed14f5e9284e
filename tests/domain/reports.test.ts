import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { splitIntoSpans } from '@persiana/domain/reports/dateSpans';
import {
  computeMargin,
  computeShare,
  formatCompactAmount,
  getKnownProfit,
} from '@persiana/domain/reports/figures';
import { INTERVALS, listDates, splitPeriod } from '@persiana/domain/reports/intervals';
import { settleLines } from '@persiana/domain/sales/settleLines';
import { shiftDate } from '@persiana/domain/time';
import { assertProperty } from '../support/assertProperty';

const periods = fc.tuple(fc.nat(4000), fc.nat(400)).map(([offset, length]) => ({
  from: shiftDate('2020-01-01', offset),
  to: shiftDate('2020-01-01', offset + length),
}));

test('spans cover each day of a period once', () => {
  const property = fc.property(periods, (period) => {
    const dates = splitIntoSpans(period.from, period.to).flatMap(({ firstDate, dayCount }) =>
      range(dayCount).map((offset) => shiftDate(firstDate, offset)),
    );
    assert.deepEqual(dates, listDates(period));
  });
  assertProperty(property, 60);
});

test('a period of about a year takes at most 34 spans', () => {
  assertProperty(fc.property(periods, ({ from, to }) => splitIntoSpans(from, to).length <= 34));
});

test('intervals cover each day of a period once', () => {
  const property = fc.property(periods, fc.constantFrom(...INTERVALS), (period, interval) => {
    assert.deepEqual(splitPeriod(period, interval).flatMap(listDates), listDates(period));
  });
  assertProperty(property, 60);
});

test('weeks run from Monday to Sunday', () => {
  assert.deepEqual(splitPeriod({ from: '2027-01-01', to: '2027-01-05' }, 'week'), [
    { from: '2027-01-01', to: '2027-01-03' },
    { from: '2027-01-04', to: '2027-01-05' },
  ]);
});

for (const [description, line, expected] of [
  ['goods earn the rate on their net', { total: 121_000 }, 10_000],
  ['an installment surcharge earns nothing', { total: 133_100, surcharge: 12_100 }, 10_000],
  ['shipping earns nothing', { total: 121_000, isShipping: true }, 0],
]) {
  test(`commission: ${description}`, () => {
    const [{ commission }] = settleLines(
      [{ vatRate: '21', unitCost: null, surcharge: 0, ...line }],
      'RI',
      1000,
    );
    assert.equal(commission, expected);
  });
}

test('a share of nothing is unknown', () => {
  assert.equal(computeShare(100, 0), null);
});

test('the margin leaves out sales with no cost', () => {
  assert.equal(computeMargin({ net: 3000, uncostedNet: 2000, profit: 250 }), 2500);
});

test('the profit is unknown when nothing sold had a cost', () => {
  assert.equal(getKnownProfit({ net: 2000, uncostedNet: 2000, profit: 0 }), null);
});

test('axis amounts are shortened to thousands and millions of pesos', () => {
  assert.deepEqual([80_000, 25_000_000, 150_000_000].map(formatCompactAmount), [
    '800',
    '250 mil',
    '1,5 M',
  ]);
});
