import assert from 'node:assert/strict';
import { test } from 'node:test';
import { salesApi } from '@persiana/contracts/sales';
import { terminalApi } from '@persiana/contracts/terminal';
import {
  settleChargeJob,
  sweepChargesJob,
} from '@persiana/server/modules/pos/terminal/sweepCharges';
import { DECLINING_TERMINAL_ID, WAITING_TERMINAL_ID } from '../../../dev/standIns/cardTerminal';
import { listOpenReviews } from '../../support/offlineSales';
import { createProduct } from '../../support/products';
import { confirmSale } from '../../support/sales';
import { addMember, createShop } from '../../support/shop';
import { buildChargeCommand } from '../../support/terminal';
import { setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const SOLD = { chargedAmount: 100_000, hasSale: true };
const NOT_SOLD = { chargedAmount: 0, hasSale: false };

async function setUpCharge({ stock = 1000, ...options } = {}) {
  const shop = await createShop(server);
  const product = await createProduct(shop, { price: 100_000, stock });
  const command = await buildChargeCommand(shop, [product], options);
  const { commandId: id, branchId } = command;
  return {
    shop,
    product,
    command,
    charge: async () => (await shop.admin.call(terminalApi.chargeSale, command)).status,
    cancel: async () =>
      (await shop.admin.call(terminalApi.cancelCharge, { chargeId: id, branchId })).status,
    getOutcome: async () => ({
      chargedAmount: await server.standIns.terminal.getChargedAmount(id),
      hasSale: (await shop.admin.request(salesApi.getSale, { saleId: id })).status === 200,
    }),
  };
}

test('an approved charge records its sale with the approval reference', async () => {
  const { shop, command, charge } = await setUpCharge();
  assert.equal(await charge(), 'completed');
  const sale = await shop.admin.call(salesApi.getSale, { saleId: command.commandId });
  assert.match(sale.payments[0].reference, /^\d{6}$/);
});

test('repeated requests reach the terminal once', async (t) => {
  const chargeTerminal = t.mock.method(server.standIns.terminal, 'chargeTerminal');
  const { charge, getOutcome } = await setUpCharge();
  await Promise.all([charge(), charge(), charge()]);
  assert.equal(chargeTerminal.mock.callCount(), 1);
  assert.deepEqual(await getOutcome(), SOLD);
});

test('a sale that breaks a rule never reaches the terminal', async () => {
  const { shop, command, getOutcome } = await setUpCharge({ stock: 0 });
  const refusal = await shop.admin.expectRefusal(terminalApi.chargeSale, command);
  assert.equal(refusal.code, 'insufficient_stock');
  assert.deepEqual(await getOutcome(), NOT_SOLD);
});

test('a declined card records no sale', async () => {
  const { charge, getOutcome } = await setUpCharge({ terminalId: DECLINING_TERMINAL_ID });
  assert.equal(await charge(), 'declined');
  assert.deepEqual(await getOutcome(), NOT_SOLD);
});

test('the trial run before a charge leaves no audit event', async () => {
  const { charge, command } = await setUpCharge({ terminalId: DECLINING_TERMINAL_ID });
  await charge();
  const { rowCount } = await server.pool.query(
    "SELECT FROM audit_events WHERE entity = 'sale' AND entity_id = $1",
    [command.commandId],
  );
  assert.equal(rowCount, 0);
});

test('a timeout leaves the charge pending', async () => {
  const { shop, command } = await setUpCharge();
  server.standIns.switches.terminal.mode = 'timeout';
  const { status, isTerminalReachable } = await shop.admin.call(terminalApi.chargeSale, command);
  assert.deepEqual([status, isTerminalReachable], ['pending', false]);
});

test('a lost approval is recovered by the next request', async () => {
  const { charge, getOutcome } = await setUpCharge();
  server.standIns.switches.terminal.mode = 'lose-reply';
  await charge();
  assert.equal(await charge(), 'completed');
  assert.deepEqual(await getOutcome(), SOLD);
});

test('the sweep completes an approved charge whose device went away', async () => {
  const { charge, getOutcome } = await setUpCharge();
  server.standIns.switches.terminal.mode = 'lose-reply';
  await charge();
  await sweepChargesJob.run(server.runtime);
  await waitUntil(async () => (await getOutcome()).hasSale);
});

test('a charge is refunded if its stock is sold while the card is read', async (t) => {
  const { shop, product, charge, getOutcome } = await setUpCharge();
  const { chargeTerminal } = server.standIns.terminal;
  t.mock.method(server.standIns.terminal, 'chargeTerminal', async (request) => {
    await confirmSale(shop, [product]);
    return chargeTerminal(request);
  });
  assert.equal(await charge(), 'cancelled');
  assert.deepEqual(await getOutcome(), NOT_SOLD);
});

test('a cancellation during an outage is refunded by the sweep', async (t) => {
  const { charge, cancel, getOutcome } = await setUpCharge();
  const { terminal, switches } = server.standIns;
  t.mock.method(terminal, 'getChargeStatus', () => Promise.reject(new Error('No status reply')));
  switches.terminal.mode = 'lose-reply';
  await charge();
  switches.terminal.mode = 'fail';
  assert.equal(await cancel(), 'cancelling');

  switches.terminal.mode = 'succeed';
  await sweepChargesJob.run(server.runtime);
  await waitUntil(async () => (await getOutcome()).chargedAmount === 0);
  assert.deepEqual(await getOutcome(), NOT_SOLD);
});

test('a cancellation that overtakes its request prevents the charge', async () => {
  const { charge, cancel, getOutcome } = await setUpCharge();
  await cancel();
  assert.equal(await charge(), 'cancelled');
  assert.deepEqual(await getOutcome(), NOT_SOLD);
});

test('a cancellation after the sale is recorded changes nothing', async () => {
  const { charge, cancel, getOutcome } = await setUpCharge();
  await charge();
  assert.equal(await cancel(), 'completed');
  assert.deepEqual(await getOutcome(), SOLD);
});

test('a card that is never presented is cancelled after the timeout', async () => {
  const { shop, command, charge } = await setUpCharge({ terminalId: WAITING_TERMINAL_ID });
  await charge();
  const payload = { id: command.commandId, businessId: shop.businessId, hasTimedOut: true };
  await settleChargeJob.run(server.runtime, payload);
  assert.equal(await charge(), 'cancelled');
});

test("a cashier's custom line paid through the terminal is listed for a manager", async () => {
  const shop = await createShop(server);
  const user = await addMember(shop, 'cashier');
  const command = await buildChargeCommand(shop, [{ variantId: null, price: 100_000 }], { user });
  const lines = [{ ...command.lines[0], name: 'Varios', vatRate: '21' }];
  await user.call(terminalApi.chargeSale, { ...command, lines });
  assert.equal((await listOpenReviews(shop)).length, 1);
});
