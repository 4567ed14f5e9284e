import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buildAmountPortion,
  computeLineAmount,
  mergePortions,
} from '@persiana/domain/pricing/lineAmounts';
import { assertProperty } from '../../support/assertProperty';

const unitPrice = 890_000;
const CHEESE = { ...buildAmountPortion(200_000, unitPrice), unitPrice };

test('an amount buys the nearest gram', () => {
  assert.equal(CHEESE.quantity, 225);
});

test('a line sold by amount costs exactly that amount', () => {
  assert.equal(computeLineAmount(CHEESE), 200_000);
});

test('a percentage comes off the amount, not off the rounded weight', () => {
  assert.equal(computeLineAmount(CHEESE, unitPrice, 9000), 180_000);
});

test('an amount that does not buy the quantity is ignored', () => {
  assert.equal(computeLineAmount({ ...CHEESE, quantity: 1000 }), unitPrice);
});

test('an amount merged with a weight costs what the two cost apart', () => {
  const positiveInteger = fc.integer({ min: 1, max: 10_000_000 });
  assertProperty(
    fc.property(positiveInteger, positiveInteger, (amount, quantity) => {
      const merged = mergePortions({ quantity }, buildAmountPortion(amount, unitPrice), unitPrice);
      assert.equal(
        computeLineAmount({ ...merged, unitPrice }),
        amount + computeLineAmount({ quantity, unitPrice }),
      );
    }),
  );
});
