import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { computeAverageCost, suggestPrice } from '@persiana/domain/purchasing/costs';
import { planRestock } from '@persiana/domain/purchasing/planRestock';
import { planCountAdjustment } from '@persiana/domain/stockCounts/planCountAdjustment';
import { assertProperty } from '../../support/assertProperty';

const quantityArbitrary = fc.nat(50_000);

const positionArbitrary = fc.record({
  branchId: fc.uuid(),
  available: quantityArbitrary,
  incoming: fc.constant(0),
  minimum: quantityArbitrary,
  sold: quantityArbitrary,
});

test("a count's shortfall takes free units of every lot before reserved ones", () => {
  const lots = [
    { batchCode: 'A', expiry: '2030-01-01', quantity: 3000, available: 1000 },
    { batchCode: 'B', expiry: null, quantity: 2000, available: 2000 },
  ];
  const changes = planCountAdjustment(lots, -4000).map(({ batchCode, quantity }) => [
    batchCode,
    quantity,
  ]);
  assert.deepEqual(changes, [
    ['A', -1000],
    ['B', -2000],
    ['A', -1000],
  ]);
});

test("a count's shortfall stops at zero", () => {
  const lots = [{ batchCode: null, expiry: null, quantity: 1000, available: 1000 }];
  assert.equal(
    sumBy(planCountAdjustment(lots, -5000), (change) => change.quantity),
    -1000,
  );
});

test('a restock plan leaves the branch above its minimum', () => {
  assertProperty(
    fc.property(positionArbitrary, fc.array(positionArbitrary), (position, others) => {
      const { transfers, purchase } = planRestock(position, others);
      return (
        position.available + sumBy(transfers, (part) => part.quantity) + purchase > position.minimum
      );
    }),
  );
});

test('a proposed transfer leaves its source above its own minimum', () => {
  assertProperty(
    fc.property(positionArbitrary, positionArbitrary, (position, source) =>
      planRestock(position, [source]).transfers.every(
        ({ quantity }) => source.available - quantity > source.minimum,
      ),
    ),
  );
});

test('a suggested price keeps the markup and rounds up to ten pesos', () => {
  assert.equal(suggestPrice(325_000, 178_750, 196_500), 358_000);
});

test('free units lower the average cost', () => {
  assert.equal(
    computeAverageCost([
      { quantity: 10_000, unitCost: 120_000 },
      { quantity: 2000, unitCost: 0 },
    ]),
    100_000,
  );
});
