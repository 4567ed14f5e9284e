import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { financeApi } from '@persiana/contracts/finance';
import { registersApi } from '@persiana/contracts/registers';
import { getDateFromToday } from '../../support/accounts';
import { buildExpense, createExpense, getSurroundingDays } from '../../support/finance';
import { closeRegister } from '../../support/registers';
import { ensureRegister, getExpectedCash } from '../../support/sales';
import { addBranch, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function createShopWithCash() {
  const shop = await createShop(server);
  return { shop, registerId: await ensureRegister(shop.admin, shop.branchId, 100_000) };
}

async function getFlowTotals(shop, period = getSurroundingDays()) {
  return (await shop.admin.call(financeApi.getCashFlow, { ...period, interval: 'day' })).totals;
}

function expectEntryRefusal(shop, overrides) {
  return shop.admin.expectRefusal(financeApi.createEntry, buildExpense(shop, overrides));
}

test('an expense paid from a register lowers its expected cash', async () => {
  const { shop, registerId } = await createShopWithCash();
  await createExpense(shop, { registerId, amount: 30_000 });
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 70_000);
});

test('a register cannot pay more cash than it holds', async () => {
  const { shop, registerId } = await createShopWithCash();
  const { code } = await expectEntryRefusal(shop, { registerId, amount: 100_001 });
  assert.equal(code, 'insufficient_cash');
});

test('a closed register pays nothing', async () => {
  const { shop, registerId } = await createShopWithCash();
  await closeRegister(shop.admin, shop.branchId);
  assert.equal((await expectEntryRefusal(shop, { registerId })).code, 'register_closed');
});

test("a register does not pay another branch's expense", async () => {
  const { shop, registerId } = await createShopWithCash();
  const { code } = await expectEntryRefusal(shop, { registerId, branchId: await addBranch(shop) });
  assert.equal(code, 'other_branch');
});

test('an entry cannot be dated in the future', async () => {
  const { code } = await expectEntryRefusal(await createShop(server), {
    date: getDateFromToday(2),
  });
  assert.equal(code, 'future_date');
});

test('an expense cannot have an income category', async () => {
  const { fields } = await expectEntryRefusal(await createShop(server), { category: 'loan' });
  assert.deepEqual(Object.keys(fields), ['category']);
});

test('a repeated command records one expense', async () => {
  const shop = await createShop(server);
  const expense = buildExpense(shop, { commandId: randomUUID(), amount: 30_000 });
  await createExpense(shop, expense);
  await createExpense(shop, expense);
  assert.equal((await getFlowTotals(shop)).outflow, 30_000);
});

test('voiding an expense puts its cash back in the register', async () => {
  const { shop, registerId } = await createShopWithCash();
  await shop.admin.call(financeApi.voidEntry, {
    entryId: await createExpense(shop, { registerId }),
  });
  assert.equal(await getExpectedCash(shop.admin, shop.branchId), 100_000);
});

test('a voided expense leaves the cash flow of its own date', async () => {
  const shop = await createShop(server);
  const date = '2025-03-10';
  await shop.admin.call(financeApi.voidEntry, { entryId: await createExpense(shop, { date }) });
  assert.deepEqual(await getFlowTotals(shop, { from: date, to: date }), { inflow: 0, outflow: 0 });
});

test('an entry is voided only once', async () => {
  const shop = await createShop(server);
  const entryId = await createExpense(shop);
  await shop.admin.call(financeApi.voidEntry, { entryId });
  assert.equal((await shop.admin.expectRefusal(financeApi.voidEntry, { entryId })).status, 409);
});

test('an entry of a closed register cannot be voided', async () => {
  const { shop, registerId } = await createShopWithCash();
  const entryId = await createExpense(shop, { registerId });
  await closeRegister(shop.admin, shop.branchId);
  const { code } = await shop.admin.expectRefusal(financeApi.voidEntry, { entryId });
  assert.equal(code, 'register_closed');
});

test('the float, a withdrawal and the counted cash are not cash flow', async () => {
  const { shop, registerId } = await createShopWithCash();
  await shop.admin.call(registersApi.moveCash, {
    registerId,
    kind: 'cashOut',
    amount: 40_000,
    reason: 'A la caja fuerte',
  });
  await closeRegister(shop.admin, shop.branchId);
  assert.deepEqual(await getFlowTotals(shop), { inflow: 0, outflow: 0 });
});

test('the export has a byte order mark, semicolons, decimal commas and day-first dates', async () => {
  const shop = await createShop(server);
  const date = '2025-03-10';
  await createExpense(shop, { date, amount: 123_450, note: 'Envío' });
  const { content } = await shop.admin.call(financeApi.exportEntries, { from: date, to: date });
  assert.equal(
    content,
    '\ufeffFecha;Sucursal;Tipo;Categoría;Detalle;Medio;Importe;Cargado por\r\n' +
      '10/03/2025;Sucursal 1;Gasto;Fletes;Envío;Efectivo;-1234,50;Ana Prueba\r\n',
  );
});
