import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCouponRefusal } from '@persiana/domain/promotions/coupons';

const coupon = {
  code: 'HOLA',
  isActive: true,
  maxUses: null,
  useCount: 0,
  startsAt: null,
  endsAt: null,
  productIds: [],
  categoryIds: [],
  weekdays: [],
  paymentMethods: [],
};

// Thursday 7 January at 23:30 in Argentina, which is already Friday in UTC.
const sale = {
  soldAt: new Date('2027-01-08T02:30:00Z'),
  paymentMethods: ['cash', 'terminal'],
  lines: [{ productId: 'yerba', categoryId: null }],
};

for (const [overrides, expected] of [
  [{ isActive: false }, 'no está activo'],
  [{ maxUses: 1, useCount: 1 }, 'ya alcanzó su límite de usos'],
  [{ endsAt: '2027-01-07T03:00:00Z' }, 'venció el 06/01/2027'],
  [{ startsAt: '2027-01-08T03:00:00Z' }, 'vale recién desde el 08/01/2027'],
  [{ weekdays: [0, 5, 6] }, 'vale solo los viernes, sábados y domingos'],
  [{ paymentMethods: ['cash', 'transfer'] }, 'vale solo pagando con efectivo o transferencia'],
  [{ productIds: ['mate'] }, 'no aplica a ninguno de estos productos'],
]) {
  test(`a coupon is refused with "${expected}"`, () => {
    assert.equal(
      findCouponRefusal({ ...coupon, ...overrides }, sale),
      `El cupón HOLA ${expected}.`,
    );
  });
}

test('a coupon is valid until midnight of its last day in Argentina', () => {
  assert.equal(findCouponRefusal({ ...coupon, endsAt: '2027-01-08T03:00:00Z' }, sale), null);
});

test('the payment method is not checked before one is chosen', () => {
  assert.equal(
    findCouponRefusal({ ...coupon, paymentMethods: ['cash'] }, { soldAt: sale.soldAt }),
    null,
  );
});
