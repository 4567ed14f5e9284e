import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { computeCreditExcess, getAvailableCredit } from '@persiana/domain/accounts/creditLimit';
import { settleCharges } from '@persiana/domain/accounts/settleCharges';
import { assertProperty } from '../support/assertProperty';

const OLD_CHARGE = { id: 'a', saleId: 'oldSale', dueDate: '2027-01-10', amount: 500 };
const NEW_CHARGE = { id: 'b', saleId: 'newSale', dueDate: '2027-03-10', amount: 300 };
const amountArbitrary = fc.integer({ min: 1, max: 10_000 });

test('a charge passes the limit exactly when it exceeds the available credit', () => {
  const accountArbitrary = fc.record({
    creditLimit: fc.nat(10_000),
    balance: fc.integer({ min: -10_000, max: 20_000 }),
  });
  assertProperty(
    fc.property(accountArbitrary, amountArbitrary, (account, amount) => {
      assert.equal(computeCreditExcess(account, amount) > 0, amount > getAvailableCredit(account));
    }),
  );
});

test('a charge that reaches the limit exactly has no excess', () => {
  assert.equal(computeCreditExcess({ creditLimit: 1000, balance: 900 }, 100), 0);
});

test('a payment has no excess, even on an account above its limit', () => {
  assert.equal(computeCreditExcess({ creditLimit: 1000, balance: 5000 }, -100), 0);
});

test('a payment settles the earliest due charge first', () => {
  assert.deepEqual(settleCharges([NEW_CHARGE, OLD_CHARGE], 600, null), [
    { ...OLD_CHARGE, amount: 0 },
    { ...NEW_CHARGE, amount: 200 },
  ]);
});

test('a return settles its own sale before older debt', () => {
  assert.deepEqual(settleCharges([OLD_CHARGE, NEW_CHARGE], 300, 'newSale'), [
    { ...NEW_CHARGE, amount: 0 },
  ]);
});

test('a credit reduces the open charges by its amount, or to zero', () => {
  assertProperty(
    fc.property(fc.array(amountArbitrary), amountArbitrary, (amounts, credit) => {
      const charges = amounts.map((amount, index) => ({
        ...OLD_CHARGE,
        id: String(index),
        amount,
      }));
      const reduction = sumBy(
        settleCharges(charges, credit, null),
        ({ id, amount }) => amounts[id] - amount,
      );
      assert.equal(
        reduction,
        Math.min(
          credit,
          sumBy(charges, ({ amount }) => amount),
        ),
      );
    }),
  );
});
