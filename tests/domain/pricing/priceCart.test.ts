import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumDiscounts } from '@persiana/domain/pricing/cart';
import { priceCart } from '@persiana/domain/pricing/priceCart';
import { assertProperty } from '../../support/assertProperty';

const THURSDAY_NIGHT = new Date('2027-01-08T01:00:00Z');

function buildLine(unitPrice, quantity = 1000, productId = 'p1') {
  return { productId, categoryId: null, quantity, unitPrice, vatRate: '21' };
}

function buildPromotion(benefit, overrides = {}) {
  const scope = { productIds: [], categoryIds: [], weekdays: [], paymentMethods: [] };
  return { id: 'promo', name: '', benefit, startsAt: null, endsAt: null, ...scope, ...overrides };
}

function getLineTotals(cart) {
  return priceCart({ soldAt: THURSDAY_NIGHT, ...cart }).lines.map((line) => line.total);
}

for (const [unitPrice, quantity, rate, expected] of [
  [230, 1000, 500, 219],
  [119, 5000, 3000, 417],
]) {
  test(`${quantity} thousandths at ${unitPrice} less ${rate} basis points is ${expected}`, () => {
    const promotions = [buildPromotion({ type: 'percent', rate })];
    const lines = [buildLine(unitPrice, quantity)];
    assert.deepEqual(getLineTotals({ lines, promotions }), [expected]);
  });
}

test('a fixed coupon is spread over the lines', () => {
  const coupon = buildPromotion({ type: 'fixed', amount: 100 });
  const lines = [buildLine(1000), buildLine(1000), buildLine(1000)];
  assert.deepEqual(getLineTotals({ lines, coupon }), [966, 967, 967]);
});

test('2x1 discounts the cheaper unit and shares the saving', () => {
  const promotions = [buildPromotion({ type: 'nXm', takeCount: 2, payCount: 1 })];
  const lines = [buildLine(3000), buildLine(1000)];
  assert.deepEqual(getLineTotals({ lines, promotions }), [2250, 750]);
});

test('a line takes only its best automatic promotion', () => {
  const promotions = [1000, 2000].map((rate) =>
    buildPromotion({ type: 'percent', rate }, { id: `promo${rate}` }),
  );
  assert.deepEqual(getLineTotals({ lines: [buildLine(1000)], promotions }), [800]);
});

test('a weekday promotion follows the Argentine day', () => {
  const promotions = [buildPromotion({ type: 'percent', rate: 1000 }, { weekdays: [4] })];
  assert.deepEqual(getLineTotals({ lines: [buildLine(1000)], promotions }), [900]);
});

test('a cash promotion does not apply to a payment split with a card', () => {
  const promotions = [buildPromotion({ type: 'fixed', amount: 1 }, { paymentMethods: ['cash'] })];
  const cart = { lines: [buildLine(1000)], promotions, paymentMethods: ['cash', 'terminal'] };
  assert.deepEqual(getLineTotals(cart), [1000]);
});

test('every line and the cart add up, and no total is negative', () => {
  const discount = fc.oneof(
    fc.record({ type: fc.constant('percent'), rate: fc.nat(10_000) }),
    fc.record({ type: fc.constant('fixed'), amount: fc.nat(5_000_000) }),
  );
  const promotion = fc
    .tuple(
      fc.oneof(discount, fc.constant({ type: 'nXm', takeCount: 3, payCount: 2 })),
      fc.record({ id: fc.uuid(), productIds: fc.subarray(['p1', 'p2']) }),
    )
    .map((parameters) => buildPromotion(...parameters));
  const line = fc
    .tuple(fc.nat(2_000_000), fc.integer({ min: 1, max: 9000 }), fc.constantFrom('p1', 'p2'))
    .map((parameters) => buildLine(...parameters));
  const carts = fc.record({
    lines: fc.array(line, { minLength: 1 }),
    promotions: fc.array(promotion, { maxLength: 3 }),
    manualDiscount: fc.option(discount),
    coupon: fc.option(promotion),
    surcharge: fc.nat(100_000),
  });
  assertProperty(
    fc.property(carts, (cart) => {
      const priced = priceCart({ soldAt: THURSDAY_NIGHT, ...cart });
      for (const amounts of [priced, ...priced.lines]) {
        assert.ok(amounts.total >= 0);
        assert.equal(amounts.total, amounts.subtotal - sumDiscounts(amounts) + amounts.surcharge);
      }
    }),
  );
});
