import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { posApi } from '@persiana/contracts/pos';
import { registersApi } from '@persiana/contracts/registers';
import { computeChange } from '@persiana/domain/sales/payments';
import { createProduct } from '../../support/products';
import { getSale } from '../../support/refunds';
import { approveRegister, closeRegister, getShift } from '../../support/registers';
import {
  buildSaleCommand,
  confirmSale,
  ensureRegister,
  getExpectedCash,
} from '../../support/sales';

import { addBranch, addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function openShift(openingFloat = 1_800_000) {
  const shop = await createShop(server);
  const registerId = await ensureRegister(shop.admin, shop.branchId, openingFloat);
  return { shop, admin: shop.admin, registerId };
}

async function listShiftIds(user, filters = {}) {
  return (await user.call(registersApi.listRegisters, filters)).items.map(({ id }) => id);
}

test('scenario: a split payment with change is expected per method', async () => {
  const { shop, admin, registerId } = await openShift(500_000);
  const saleId = await confirmSale(shop, [await createProduct(shop, { price: 750_000 })], {
    payments: [
      { method: 'terminal', amount: 300_000, reference: '0451' },
      { method: 'cash', amount: 450_000, tendered: 1_000_000 },
    ],
  });
  assert.equal(computeChange((await getSale(shop, saleId)).payments), 550_000);
  assert.deepEqual((await getShift(admin, registerId)).expected, {
    cash: 950_000,
    terminal: 300_000,
  });
});

test('scenario: a close $50 short keeps the difference and moves no money', async () => {
  const { admin, registerId } = await openShift(1_800_000);
  await admin.call(registersApi.closeRegister, {
    registerId,
    counted: { cash: 1_795_000 },
    note: 'Un vuelto de más',
  });
  const { status, expected, counted, totals } = await getShift(admin, registerId);
  assert.deepEqual([status, counted.cash - expected.cash], ['closed', -5000]);
  assert.deepEqual(totals, [{ kind: 'float', method: 'cash', amount: 1_800_000 }]);
});

for (const [description, count] of [
  ['a shortage', { counted: { cash: 1_795_000 } }],
  ['a surplus', { counted: { cash: 1_800_001 } }],
  ['differences that cancel out', { counted: { cash: 1_700_000, terminal: 100_000 } }],
  ['a shortage and a blank note', { counted: { cash: 0 }, note: '   ' }],
]) {
  test(`closing with ${description} asks for a note`, async () => {
    const { admin, registerId } = await openShift(1_800_000);
    const refusal = await admin.expectRefusal(registersApi.closeRegister, { registerId, ...count });
    assert.equal(refusal.code, 'note_required');
  });
}

test('a register closes only once', async () => {
  const { shop, admin, registerId } = await openShift(0);
  await closeRegister(admin, shop.branchId);
  const refusal = await admin.expectRefusal(registersApi.closeRegister, {
    registerId,
    counted: { cash: 0 },
  });
  assert.equal(refusal.status, 409);
});

test('cash in and cash out change the expected cash', async () => {
  const { shop, admin, registerId } = await openShift(100_000);
  await admin.call(registersApi.moveCash, {
    registerId,
    kind: 'cashIn',
    amount: 50_000,
    reason: 'Cambio',
  });
  await admin.call(registersApi.moveCash, {
    registerId,
    kind: 'cashOut',
    amount: 20_000,
    reason: 'Flete',
  });
  assert.equal(await getExpectedCash(admin, shop.branchId), 130_000);
});

test('a repeated cash movement counts once', async () => {
  const { shop, admin, registerId } = await openShift(0);
  const command = {
    commandId: randomUUID(),
    registerId,
    kind: 'cashIn',
    amount: 500,
    reason: 'Cambio',
  };
  await Promise.all([
    admin.call(registersApi.moveCash, command),
    admin.call(registersApi.moveCash, command),
  ]);
  assert.equal(await getExpectedCash(admin, shop.branchId), 500);
});

test('concurrent withdrawals cannot take more than the drawer holds', async () => {
  const { admin, registerId } = await openShift(100_000);
  const withdrawCash = () =>
    admin.request(registersApi.moveCash, {
      registerId,
      kind: 'cashOut',
      amount: 60_000,
      reason: 'Retiro',
    });
  const replies = await Promise.all([withdrawCash(), withdrawCash()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

test('a closed register takes no cash movement', async () => {
  const { shop, admin, registerId } = await openShift();
  await closeRegister(admin, shop.branchId);
  const command = { registerId, kind: 'cashIn', amount: 500, reason: 'Cambio' };
  assert.equal((await admin.expectRefusal(registersApi.moveCash, command)).code, 'register_closed');
});

test("a cashier cannot close another user's register", async () => {
  const { shop, registerId } = await openShift(0);
  const cashier = await addMember(shop, 'cashier');
  const refusal = await cashier.expectRefusal(registersApi.closeRegister, {
    registerId,
    counted: { cash: 0 },
  });
  assert.equal(refusal.status, 403);
});

test("a manager can close another user's register", async () => {
  const { shop, registerId } = await openShift(0);
  const manager = await addMember(shop, 'manager');
  await manager.call(registersApi.closeRegister, { registerId, counted: { cash: 0 } });
  assert.equal((await getShift(manager, registerId)).status, 'closed');
});

test("a cashier's history holds only their own shifts", async () => {
  const { shop } = await openShift();
  const cashier = await addMember(shop, 'cashier');
  const ownRegisterId = await ensureRegister(cashier, shop.branchId);
  assert.deepEqual(await listShiftIds(cashier), [ownRegisterId]);
});

test('the history can be limited to a branch', async () => {
  const { shop, admin, registerId } = await openShift();
  await ensureRegister(admin, await addBranch(shop));
  assert.deepEqual(await listShiftIds(admin, { branchId: shop.branchId }), [registerId]);
});

test('an open shift cannot be approved', async () => {
  const { admin, registerId } = await openShift();
  const refusal = await admin.expectRefusal(registersApi.approveRegister, {
    registerId,
    version: 0,
  });
  assert.equal(refusal.code, 'invalid_transition');
});

async function closeWithQueuedSale() {
  const shift = await openShift(0);
  const product = await createProduct(shift.shop, { price: 100_000 });
  const queuedSale = await buildSaleCommand(shift.shop, [product], { isHandedOver: true });
  await closeRegister(shift.admin, shift.shop.branchId);
  return { ...shift, queuedSale };
}

test('a late sale recomputes a closed shift and reopens its approval', async () => {
  const { admin, registerId, queuedSale } = await closeWithQueuedSale();
  await approveRegister(admin, registerId);
  await admin.call(posApi.confirmSale, queuedSale);
  const { status, expected, lateSaleCount } = await getShift(admin, registerId);
  assert.deepEqual(
    { status, expected, lateSaleCount },
    { status: 'closed', expected: { cash: 100_000 }, lateSaleCount: 1 },
  );
});

test('an approval of figures that a late sale changed is refused', async () => {
  const { admin, registerId, queuedSale } = await closeWithQueuedSale();
  const { version } = await getShift(admin, registerId);
  await admin.call(posApi.confirmSale, queuedSale);
  const refusal = await admin.expectRefusal(registersApi.approveRegister, { registerId, version });
  assert.equal(refusal.code, 'stale_version');
});

test('a sale that races the close is counted in its shift', async () => {
  const { shop, admin, registerId } = await openShift(0);
  const product = await createProduct(shop, { price: 100_000 });
  const sale = await buildSaleCommand(shop, [product], { isHandedOver: true });
  await Promise.all([
    admin.call(posApi.confirmSale, sale),
    admin.call(registersApi.closeRegister, {
      registerId,
      counted: { cash: 100_000 },
      note: 'Falta una venta',
    }),
  ]);
  assert.deepEqual((await getShift(admin, registerId)).expected, { cash: 100_000 });
});
