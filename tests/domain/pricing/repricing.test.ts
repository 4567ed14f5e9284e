import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  computeNewPrice,
  computeUnitProfit,
  ROUNDING_STEPS,
} from '@persiana/domain/pricing/repricing';
import { VAT_RATES } from '@persiana/domain/tax/vat';
import { assertProperty } from '../../support/assertProperty';

const item = { price: 123_400, cost: 100_000, vatRate: '21' };
const amount = fc.integer({ min: 1, max: 1e9 });
const rate = fc.integer({ min: 0, max: 100_000 });

function buildRule(overrides) {
  return { method: 'raise', rate: 1000, roundingStep: 1, roundingMode: 'up', ...overrides };
}

for (const [title, rule, seller, expected] of [
  ['a raise adds its percentage', {}, 'RI', 135_740],
  ['a reduction subtracts its percentage', { method: 'lower' }, 'RI', 111_060],
  ['rounding up takes the next multiple', { roundingStep: 5000 }, 'RI', 140_000],
  [
    'rounding to the nearest may go down',
    { roundingStep: 5000, roundingMode: 'nearest' },
    'RI',
    135_000,
  ],
  ["an RI seller's markup adds VAT", { method: 'markup', rate: 5000 }, 'RI', 181_500],
  [
    "a Monotributo seller's markup adds no VAT",
    { method: 'markup', rate: 5000 },
    'Monotributo',
    150_000,
  ],
]) {
  test(title, () => assert.equal(computeNewPrice(item, buildRule(rule), seller), expected));
}

test('a markup skips a product with no cost', () => {
  assert.equal(
    computeNewPrice({ ...item, cost: null }, buildRule({ method: 'markup' }), 'RI'),
    null,
  );
});

test('rounding never gives a price of zero', () => {
  const rule = buildRule({ roundingStep: 10_000, roundingMode: 'nearest' });
  assert.equal(computeNewPrice({ ...item, price: 100 }, rule, 'RI'), 10_000);
});

test('rounding up gives the smallest multiple that is not below the exact price', () => {
  assertProperty(
    fc.property(
      amount,
      rate,
      fc.constantFrom(...ROUNDING_STEPS),
      (price, raiseRate, roundingStep) => {
        const exact = computeNewPrice({ ...item, price }, buildRule({ rate: raiseRate }), 'RI');
        const rounded = computeNewPrice(
          { ...item, price },
          buildRule({ rate: raiseRate, roundingStep }),
          'RI',
        );
        return rounded % roundingStep === 0 && rounded >= exact && rounded - exact < roundingStep;
      },
    ),
  );
});

test('the profit after a markup is that share of the cost, within a centavo', () => {
  assertProperty(
    fc.property(
      amount,
      rate,
      fc.constantFrom(...VAT_RATES),
      fc.constantFrom('RI', 'Monotributo'),
      (cost, markupRate, vatRate, seller) => {
        const price = computeNewPrice(
          { price: 1, cost, vatRate },
          buildRule({ method: 'markup', rate: markupRate }),
          seller,
        );
        return (
          Math.abs(
            computeUnitProfit({ price, cost, vatRate }, seller) - (cost * markupRate) / 10_000,
          ) <= 1
        );
      },
    ),
  );
});
