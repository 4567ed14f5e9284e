import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { parseQuantityInUnit } from '@persiana/domain/catalog/units';
import { apportionAmount } from '@persiana/domain/numbers/apportionAmount';
import { divideRounded } from '@persiana/domain/numbers/fixedPoint';
import { formatMoney, MAX_AMOUNT, parseMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue, ONE_UNIT, parseQuantity } from '@persiana/domain/numbers/quantity';
import { assertProperty } from '../support/assertProperty';

for (const [text, expected] of [
  ['$ 1.234,5', 123_450],
  ['1234.50', 123_450],
  ['1.800', 180_000],
  [' 20646 ', 2_064_600],
  [',5', 50],
  ['1,234', null],
  ['3.000.00,00', 30_000_000],
  ['3.0000,00', 3_000_000],
  ['1,234.50', null],
  ['1.2.3', null],
  ['mil', null],
  ['', null],
]) {
  test(`parseMoney("${text}") is ${expected}`, () => assert.equal(parseMoney(text), expected));
}

for (const [text, expected] of [
  ['1,2', 1200],
  ['0.250', 250],
  ['1250', 1_250_000],
  ['1.250', null],
]) {
  test(`parseQuantity("${text}") is ${expected}`, () =>
    assert.equal(parseQuantity(text), expected));
}

test('a dot in a weight is the decimal separator', () => {
  assert.equal(parseQuantityInUnit('1.250', 'kg'), 1250);
});

test('a count of whole units parses back with its thousands separators', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1000, max: 10_000_000 }), (unitCount) => {
      const quantity = unitCount * ONE_UNIT;
      assert.equal(parseQuantityInUnit(formatQuantityValue(quantity), 'unit'), quantity);
    }),
  );
});

test('money is formatted in Argentine notation', () => {
  assert.equal(formatMoney(-123_456_750), '−$\u00a01.234.567,50');
});

test('a formatted amount parses back to itself', () => {
  assertProperty(
    fc.property(fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }), (amount) => {
      assert.equal(parseMoney(formatMoney(amount)), amount);
    }),
  );
});

test('halves round away from zero', () => {
  assert.deepEqual([divideRounded([5], 2), divideRounded([-5], 2)], [3, -3]);
});

test('apportioned shares add up to the amount', () => {
  const weights = fc.array(fc.nat(), { minLength: 1 });
  assertProperty(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), weights, (amount, weightList) => {
      assert.equal(sum(apportionAmount(amount, weightList)), amount);
    }),
  );
});
