import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { allocateLines } from '@persiana/domain/stock/allocateLines';
import { assertProperty } from '../../support/assertProperty';

const TODAY = '2027-01-07';

function allocateQuantities(lots, quantities, allowsShortage = false) {
  const lines = quantities.map((quantity) => ({ variantId: 'v', name: 'Yerba', quantity }));
  return allocateLines(lines, () => lots, { date: TODAY, allowsShortage });
}

const UNDATED_LOT = { batchCode: 'undated', expiry: null, available: 1000 };
const DUE_TODAY_LOT = { batchCode: 'today', expiry: TODAY, available: 1000 };

test('a lot with no expiry is used after every dated lot', () => {
  const lines = allocateQuantities([UNDATED_LOT, DUE_TODAY_LOT], [1000, 1000]);
  assert.deepEqual(
    lines.map((line) => line.lots[0].batchCode),
    ['today', 'undated'],
  );
});

test('two lines of one variant cannot both take the last unit', () => {
  assert.throws(() => allocateQuantities([UNDATED_LOT], [1000, 1000]), /hay 1 y pediste 2/);
});

test('an expired lot does not count as stock', () => {
  const expiredLot = { ...DUE_TODAY_LOT, expiry: '2027-01-06' };
  assert.throws(() => allocateQuantities([expiredLot], [1000]), /No hay stock de Yerba/);
});

test("a line's allocations add up to its quantity", () => {
  const lots = fc.uniqueArray(
    fc.record({
      batchCode: fc.string(),
      expiry: fc.constantFrom(null, '2026-01-01', TODAY, '2028-01-01'),
      available: fc.integer({ min: -5000, max: 9000 }),
    }),
    { selector: (lot) => lot.batchCode },
  );
  assertProperty(
    fc.property(lots, fc.array(fc.integer({ min: 1, max: 9000 })), (balances, quantities) => {
      const lines = allocateQuantities(balances, quantities, true);
      const allocated = lines.map((line) => sumBy(line.lots, (lot) => lot.quantity));
      assert.deepEqual(allocated, quantities);
    }),
  );
});
