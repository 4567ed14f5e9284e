import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  assertPaymentsCoverTotal,
  computeChange,
  PAYMENT_METHOD_CODES,
} from '@persiana/domain/sales/payments';
import { assertProperty } from '../support/assertProperty';

const anyAmount = fc.integer({ min: 0, max: 1_000_000_000 });
const anyPayment = fc
  .tuple(fc.constantFrom(...PAYMENT_METHOD_CODES), anyAmount, anyAmount)
  .map(([method, amount, change]) => ({
    method,
    amount,
    tendered: method === 'cash' ? amount + change : null,
  }));
const anyPayments = fc.array(anyPayment, { maxLength: 10 });

const sumAmounts = (payments) => sumBy(payments, (payment) => payment.amount);

test('what the customer hands over, less the change, is the total', () => {
  assertProperty(
    fc.property(anyPayments, (payments) => {
      const handedOver = sumBy(payments, ({ tendered, amount }) => tendered ?? amount);
      assertPaymentsCoverTotal(payments, handedOver - computeChange(payments));
    }),
  );
});

test('payments that miss the total by one centavo are refused', () => {
  assertProperty(
    fc.property(anyPayments, fc.constantFrom(-1, 1), (payments, offset) => {
      assert.throws(() => assertPaymentsCoverTotal(payments, sumAmounts(payments) + offset), {
        code: 'payment_mismatch',
      });
    }),
  );
});
