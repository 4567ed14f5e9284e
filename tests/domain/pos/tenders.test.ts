import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { adjustToChargedTotal } from '@persiana/domain/pos/adjustToChargedTotal';
import { CASH_ROUNDING_STEPS, roundCashTotal } from '@persiana/domain/pos/cashRounding';
import { applyTenders, assertTenderIsValid, COUNTER_METHODS } from '@persiana/domain/pos/tenders';
import { sumDiscounts } from '@persiana/domain/pricing/cart';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { assertPaymentsCoverTotal, computeChange } from '@persiana/domain/sales/payments';
import { assertProperty } from '../../support/assertProperty';

const amountArbitrary = fc.integer({ min: 0, max: 100_000_000 });
const tenderArbitrary = fc.record({
  method: fc.constantFrom(...COUNTER_METHODS),
  amount: fc.option(amountArbitrary),
  plan: fc.option(fc.record({ count: fc.constant(3), surchargeRate: fc.nat(10_000) })),
});

test('a card payment and then cash give change only on the cash', () => {
  const { payments } = applyTenders(750_000, [
    { method: 'terminal', amount: 300_000 },
    { method: 'cash', amount: 1_000_000 },
  ]);
  assert.equal(computeChange(payments), 550_000);
});

test('a surcharge falls only on the financed part', () => {
  const { surcharge } = applyTenders(100_000, [
    { method: 'cash', amount: 40_000 },
    { method: 'terminal', amount: null, plan: { count: 3, surchargeRate: 1000 } },
  ]);
  assert.equal(surcharge, 6000);
});

test('payments and the remainder add up to the amount due plus surcharges', () => {
  assertProperty(
    fc.property(amountArbitrary, fc.array(tenderArbitrary), (amountDue, tenders) => {
      const { payments, remaining, surcharge } = applyTenders(amountDue, tenders);
      assertPaymentsCoverTotal(payments, amountDue + surcharge - remaining);
    }),
  );
});

test('only cash may exceed the amount due', () => {
  assert.throws(() => assertTenderIsValid({ method: 'transfer', amount: 101 }, 100), /efectivo/);
});

test('a barcode scanned into the cash field is refused', () => {
  assert.throws(
    () => assertTenderIsValid({ method: 'cash', amount: 7_791_234_500 }, 100),
    /vuelto/,
  );
});

test('the lines of an adjusted cart add up to the charged total', () => {
  assertProperty(
    fc.property(
      fc.array(amountArbitrary, { minLength: 1 }),
      amountArbitrary,
      (prices, chargedTotal) => {
        const cart = priceCart({
          lines: prices.map((unitPrice) => ({ unitPrice, quantity: 1000 })),
        });
        const { lines } = adjustToChargedTotal(cart, chargedTotal);
        assert.equal(
          sumBy(lines, (line) => line.total),
          chargedTotal,
        );
        for (const line of lines) {
          assert.ok(line.total >= 0);
          assert.equal(line.total, line.subtotal - sumDiscounts(line) + line.surcharge);
        }
      },
    ),
  );
});

function listRoundedTotals(prices, step, methods = ['cash']) {
  const cart = priceCart({ lines: prices.map((unitPrice) => ({ unitPrice, quantity: 1000 })) });
  const payments = methods.map((method) => ({ method }));
  return roundCashTotal(cart, step, payments).lines.map((line) => line.total);
}

test('cash rounding comes off the line that is not round', () => {
  assert.deepEqual(listRoundedTotals([90_000, 203_750], 5000), [90_000, 200_000]);
});

test('a sale that is partly paid by card is not rounded', () => {
  assert.deepEqual(listRoundedTotals([203_750], 5000, ['cash', 'terminal']), [203_750]);
});

test('cash rounding never makes a sale free', () => {
  assert.deepEqual(listRoundedTotals([4000], 5000), [4000]);
});

test('rounded lines are never negative, and add up to the multiple below the total', () => {
  const pricesArbitrary = fc.array(fc.nat(30_000)).map((prices) => [10_000, ...prices]);
  const stepArbitrary = fc.constantFrom(...CASH_ROUNDING_STEPS.filter((step) => step > 0));
  assertProperty(
    fc.property(pricesArbitrary, stepArbitrary, (prices, step) => {
      const totals = listRoundedTotals(prices, step);
      assert.ok(Math.min(...totals) >= 0);
      assert.equal(sum(totals), Math.floor(sum(prices) / step) * step);
    }),
  );
});
