import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { deriveOrderStatus } from '@persiana/domain/wholesale/dropshipStatus';
import { findOwnProductId, findOwnVariant } from '@persiana/domain/wholesale/matchVariants';
import { computeResaleCost, computeResalePrice } from '@persiana/domain/wholesale/resalePricing';

describe('a supplier price of $1,210 with a 50% markup', () => {
  const supplierPrice = { unitPrice: 121_000, vatRate: '21' } as const;
  const cases = [
    { supplier: 'RI', reseller: 'RI', cost: 100_000, price: 181_500 },
    { supplier: 'RI', reseller: 'Monotributo', cost: 121_000, price: 181_500 },
    { supplier: 'Monotributo', reseller: 'RI', cost: 121_000, price: 219_615 },
  ] as const;
  for (const { cost, price, ...conditions } of cases) {
    test(`from ${conditions.supplier} to ${conditions.reseller}`, () => {
      assert.equal(computeResaleCost(supplierPrice, conditions), cost);
      assert.equal(computeResalePrice(supplierPrice, 5000, conditions), price);
    });
  }
});

describe('matching variants', () => {
  function buildPair(barcode, overrides = {}) {
    const shared = { attrs: {}, unit: 'unit' } as const;
    const item = { ...shared, variantId: 'supplied', barcode };
    const own = {
      ...shared,
      id: 'own',
      productId: 'product',
      barcodeKey: getBarcodeKey(barcode),
      isArchived: false,
      supplierVariantIds: [],
      ...overrides,
    };
    return { item, own };
  }

  test("a manufacturer's barcode matches", () => {
    const { item, own } = buildPair('7790001000019');
    assert.equal(findOwnVariant(item, [own]), own);
  });

  for (const barcode of ['2990000000019', '1001']) {
    test(`the in-store code ${barcode} does not match`, () => {
      const { item, own } = buildPair(barcode);
      assert.equal(findOwnVariant(item, [own]), undefined);
    });
  }

  test('a variant sold in another unit does not match', () => {
    const { item, own } = buildPair('7790001000019', { unit: 'kg' });
    assert.equal(findOwnVariant(item, [own]), undefined);
  });

  test('new variants do not join a product with other options', () => {
    const { item, own } = buildPair('7790001000019', { attrs: { Color: 'Azul' } });
    assert.equal(findOwnProductId([item], [own]), undefined);
  });
});

describe('an order that two suppliers ship', () => {
  const lines = ['first', 'second'].map((variantId) => ({ variantId, isDropship: true }));
  const cases = [
    ['shipped', 'accepted', 'accepted'],
    ['shipped', 'cancelled', 'accepted'],
    ['delivered', 'shipped', 'shipped'],
    ['delivered', 'delivered', 'delivered'],
  ] as const;
  for (const [first, second, expected] of cases) {
    test(`is ${expected} when their orders are ${first} and ${second}`, () => {
      const shipments = [
        { status: first, sourceVariantIds: ['first'] },
        { status: second, sourceVariantIds: ['second'] },
      ];
      assert.equal(deriveOrderStatus({ status: 'accepted', lines }, shipments), expected);
    });
  }
});
