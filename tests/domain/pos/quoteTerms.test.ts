import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSaleOverrides } from '@persiana/domain/pos/listSaleOverrides';
import { findQuotedPrice } from '@persiana/domain/pos/quoteTerms';
import { priceCart } from '@persiana/domain/pricing/priceCart';

const QUOTED_LINE = { variantId: 'yerba', quantity: 2000, unitPrice: 1000 };
const QUOTE = {
  lines: [QUOTED_LINE],
  priceListId: null,
  manualDiscount: { type: 'percent', rate: 5000 },
};

function listCashierOverrides(lines) {
  const { manualDiscount } = QUOTE;
  return listSaleOverrides({
    role: 'cashier',
    amounts: priceCart({ lines, manualDiscount }),
    sale: { manualDiscount, allowsCreditExcess: false, exchange: null },
    quote: QUOTE,
  });
}

test('a quoted price holds only up to the quoted quantity', () => {
  assert.equal(findQuotedPrice(QUOTE, 'yerba', [QUOTED_LINE]), 1000);
  assert.equal(findQuotedPrice(QUOTE, 'yerba', [QUOTED_LINE, QUOTED_LINE]), undefined);
});

test("a quote's discount needs an override only when other goods are added", () => {
  assert.deepEqual(listCashierOverrides([QUOTED_LINE]), []);
  assert.deepEqual(listCashierOverrides([QUOTED_LINE, { ...QUOTED_LINE, variantId: 'termo' }]), [
    'discount',
  ]);
});
