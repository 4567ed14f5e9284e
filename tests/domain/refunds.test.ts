import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { apportionAmount } from '@persiana/domain/numbers/apportionAmount';
import { multiplyByQuantity } from '@persiana/domain/numbers/quantity';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import { getDefaultRefundMethod, REFUND_METHODS } from '@persiana/domain/refunds/refund';
import {
  listReturnedLots,
  prorateAmount,
  selectRequestedParts,
  toCreditLine,
  toPaidAmounts,
} from '@persiana/domain/refunds/refundLines';

import { PAYMENT_METHOD_CODES, sumPayments } from '@persiana/domain/sales/payments';
import { assertProperty } from '../support/assertProperty';

const anyAmount = fc.integer({ min: 0, max: 1_000_000_000 });
const anyQuantities = fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1, maxLength: 8 });
const anyPayments = fc.array(
  fc.record({ method: fc.constantFrom(...PAYMENT_METHOD_CODES), amount: anyAmount }),
  { maxLength: 6 },
);

function buildLine(overrides = {}) {
  const amounts = { unitPrice: 100, discount: 0, surcharge: 0, total: 300 };
  return {
    id: 'line',
    name: 'Yerba',
    unit: 'unit',
    quantity: 3000,
    refundedQuantity: 0,
    ...amounts,
    ...overrides,
  };
}

/** Successive refunds of `quantities`, which together return a whole line. */
function buildParts(quantities, line = {}) {
  return quantities.map((quantity, index) => ({
    quantity,
    line: buildLine({
      ...line,
      quantity: sum(quantities),
      refundedQuantity: sum(quantities.slice(0, index)),
    }),
  }));
}

test('all refunds of a line add up exactly to its amount', () => {
  assertProperty(
    fc.property(anyAmount, anyQuantities, (amount, quantities) => {
      assert.equal(
        sumBy(buildParts(quantities), (part) => prorateAmount(amount, part)),
        amount,
      );
    }),
  );
});

test('a refund is within a centavo of its exact share', () => {
  assertProperty(
    fc.property(anyAmount, anyQuantities, (amount, quantities) => {
      for (const part of buildParts(quantities)) {
        const exactShare = (amount * part.quantity) / part.line.quantity;
        assert.ok(Math.abs(prorateAmount(amount, part) - exactShare) < 1);
      }
    }),
  );
});

test('a credit line adds up, with no negative discount or surcharge', () => {
  const anyLine = fc.record({ unitPrice: anyAmount, surcharge: anyAmount, total: anyAmount });
  assertProperty(
    fc.property(anyLine, anyQuantities, (line, quantities) => {
      for (const part of buildParts(quantities, line)) {
        const { unitPrice, quantity, discount, surcharge, total } = toCreditLine(part);
        assert.equal(multiplyByQuantity(unitPrice, quantity) - discount + surcharge, total);
        assert.ok(discount >= 0 && surcharge >= 0);
      }
    }),
  );
});

test('all refunds of a line give each lot back what it supplied', () => {
  assertProperty(
    fc.property(anyQuantities, anyQuantities, (quantities, lotWeights) => {
      const lots = apportionAmount(sum(quantities), lotWeights).map((quantity, index) => ({
        batchCode: `L${index}`,
        expiry: null,
        quantity,
      }));
      const returnedLots = buildParts(quantities).flatMap((part) => listReturnedLots(lots, part));
      for (const { batchCode, quantity } of lots) {
        assert.equal(
          sumBy(returnedLots, (lot) => (lot.batchCode === batchCode ? lot.quantity : 0)),
          quantity,
        );
      }
    }),
  );
});

test('the payments of a refund add up to its amount', () => {
  const anyMethod = fc.constantFrom(...REFUND_METHODS);
  assertProperty(
    fc.property(
      anyAmount,
      anyMethod,
      anyPayments,
      anyPayments,
      (amount, method, paid, refunded) => {
        const payments = planRefundPayments(amount, method, { paid, refunded });
        assert.equal(
          sumBy(payments, (payment) => payment.amount),
          amount,
        );
      },
    ),
  );
});

test('refunding a whole sale in parts gives each method back what it paid', () => {
  assertProperty(
    fc.property(anyPayments, anyQuantities, (paid, weights) => {
      const refunded = [];
      for (const amount of apportionAmount(
        sumBy(paid, (payment) => payment.amount),
        weights,
      )) {
        refunded.push(...planRefundPayments(amount, 'original', { paid, refunded }));
      }
      for (const method of PAYMENT_METHOD_CODES) {
        assert.equal(sumPayments(refunded, method), sumPayments(paid, method));
      }
    }),
  );
});

test('a refund reduces the debt before it hands back cash', () => {
  const paid = [
    { method: 'cash', amount: 3000 },
    { method: 'account', amount: 5000 },
  ];
  assert.deepEqual(planRefundPayments(6000, 'original', { paid, refunded: [] }), [
    { method: 'account', amount: 5000 },
    { method: 'cash', amount: 1000 },
  ]);
});

test('an online payment is refunded by transfer by default', () => {
  const paymentHistory = { paid: [{ method: 'online', amount: 5000 }], refunded: [] };
  assert.equal(getDefaultRefundMethod({ customerId: null, paymentHistory }), 'transfer');
});

test('a swap of goods sold by amount adds no surcharge', () => {
  const [part] = buildParts([112], { unitPrice: 890_000, total: 100_000 });
  assert.equal(toPaidAmounts(part).surcharge, 0);
});

const ONE_UNIT_OF_LINE = { saleLineId: 'line', quantity: 1000 };

for (const [description, requestedLines, code] of [
  ['more than is left', [{ saleLineId: 'line', quantity: 4000 }], 'exceeds_sold_quantity'],
  ['half a unit', [{ saleLineId: 'line', quantity: 500 }], 'fractional_quantity'],
  ['a line of another sale', [{ saleLineId: 'other', quantity: 1000 }], 'unknown_line'],
  ['one line listed twice', [ONE_UNIT_OF_LINE, ONE_UNIT_OF_LINE], 'unknown_line'],
]) {
  test(`a return of ${description} is refused`, () => {
    assert.throws(() => selectRequestedParts([buildLine()], requestedLines), { code });
  });
}
