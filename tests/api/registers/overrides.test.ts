import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { auditApi } from '@persiana/contracts/audit';
import { overridesApi } from '@persiana/contracts/overrides';
import { refundsApi } from '@persiana/contracts/refunds';
import { REGISTERED_ENDPOINTS } from '@persiana/contracts/registry';
import { getPresetPeriod } from '@persiana/domain/periods';
import { grantOverride, setPin, TEST_PIN } from '../../support/overrides';
import { createProduct } from '../../support/products';
import { buildReturn } from '../../support/refunds';
import { confirmSale } from '../../support/sales';
import { addBranch, addMember, createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();
const WRONG_PIN = '730264';

async function createCounter() {
  const shop = await createShop(server);
  const cashier = await addMember(shop, 'cashier');
  await setPin(shop.admin);
  const submitPin = (pin, managerId = shop.admin.id) =>
    cashier.request(overridesApi.grantOverride, {
      branchId: shop.branchId,
      managerId,
      pin,
      actions: ['return'],
    });
  return { shop, cashier, submitPin };
}

async function createCashierSale() {
  const shop = await createShop(server);
  const cashier = await addMember(shop, 'cashier');
  const product = await createProduct(shop);
  const saleId = await confirmSale(shop, [{ ...product, quantity: 2000 }], { user: cashier });
  const requestReturn = async (options) =>
    cashier.request(refundsApi.returnGoods, await buildReturn(shop, saleId, options));
  return { shop, cashier, requestReturn };
}

async function listOverrideLabels(shop) {
  const filters = { ...getPresetPeriod('last7Days'), action: 'override' };
  return (await shop.admin.call(auditApi.listAuditEvents, filters)).items.map(({ label }) => label);
}

test("a cashier's return is audited with the manager who authorized it", async () => {
  const { shop, cashier, requestReturn } = await createCashierSale();
  await requestReturn({ overrideId: await grantOverride(shop, cashier, ['return']) });
  assert.deepEqual(await listOverrideLabels(shop), ['Devolución: autorizó Ana Prueba']);
});

const INVALID_OVERRIDES = {
  'no override': () => null,
  'an override for another action': ({ shop, cashier }) =>
    grantOverride(shop, cashier, ['discount']),
  "another user's override": async ({ shop }) =>
    grantOverride(shop, await addMember(shop, 'cashier'), ['return']),
  async 'a used override'({ shop, cashier, requestReturn }) {
    const overrideId = await grantOverride(shop, cashier, ['return']);
    await requestReturn({ overrideId });
    return overrideId;
  },
  async 'an expired override'({ shop, cashier }) {
    const overrideId = await grantOverride(shop, cashier, ['return']);
    await server.pool.query(
      "UPDATE overrides SET expires_at = now() - interval '1 minute' WHERE id = $1",
      [overrideId],
    );
    return overrideId;
  },
};

for (const [description, createOverride] of Object.entries(INVALID_OVERRIDES)) {
  test(`a cashier's return with ${description} is refused`, async () => {
    const fixture = await createCashierSale();
    const { body } = await fixture.requestReturn({ overrideId: await createOverride(fixture) });
    assert.equal(body.error.code, 'override_required');
  });
}

test('a refused command does not use up its override', async () => {
  const { shop, cashier, requestReturn } = await createCashierSale();
  const overrideId = await grantOverride(shop, cashier, ['return']);
  await requestReturn({ overrideId, quantity: 9000 });
  assert.equal((await requestReturn({ overrideId })).status, 200);
});

test('a wrong PIN is refused and audited', async () => {
  const { shop, submitPin } = await createCounter();
  assert.equal((await submitPin(WRONG_PIN)).body.error.code, 'pin_mismatch');
  assert.deepEqual(await listOverrideLabels(shop), ['PIN incorrecto de Ana Prueba']);
});

test('five wrong attempts block even the right PIN', async () => {
  const { submitPin } = await createCounter();
  await Promise.all(range(5).map(() => submitPin(WRONG_PIN)));
  assert.equal((await submitPin(TEST_PIN)).status, 429);
});

test('a blocked PIN says how to go on', async () => {
  const { submitPin } = await createCounter();
  await Promise.all(range(5).map(() => submitPin(WRONG_PIN)));
  assert.match(
    (await submitPin(TEST_PIN)).body.error.message,
    /Ana Prueba puede crear un PIN nuevo/,
  );
});

test('setting a new PIN lifts the block', async () => {
  const { shop, submitPin } = await createCounter();
  await Promise.all(range(5).map(() => submitPin(WRONG_PIN)));
  await setPin(shop.admin, '905173');
  assert.equal((await submitPin('905173')).status, 200);
});

test('a PIN stops working once an administrator resets it', async () => {
  const { shop, submitPin } = await createCounter();
  await shop.admin.call(overridesApi.resetPin, { managerId: shop.admin.id });
  assert.equal((await submitPin(TEST_PIN)).body.error.code, 'pin_not_set');
});

test('the manager of another branch cannot authorize', async () => {
  const { shop, submitPin } = await createCounter();
  const manager = await addMember(shop, 'manager', { branchIds: [await addBranch(shop)] });
  await setPin(manager);
  assert.equal((await submitPin(TEST_PIN, manager.id)).body.error.code, 'pin_not_set');
});

test('a predictable PIN is refused', () => {
  for (const pin of ['111111', '123456', '987654']) {
    assert.equal(overridesApi.setPin.input.safeParse({ pin, repeatedPin: pin }).success, false);
  }
});

test('two managers with the same PIN store different hashes', async () => {
  const counters = [await createCounter(), await createCounter()];
  const { rowCount } = await server.pool.query(
    'SELECT DISTINCT hash FROM manager_pins WHERE id = ANY ($1)',
    [counters.map(({ shop }) => shop.admin.id)],
  );
  assert.equal(rowCount, 2);
});

test('no idempotent command takes a PIN, since its input is hashed and may be queued', () => {
  const offenders = REGISTERED_ENDPOINTS.filter(({ endpoint }) => {
    const { commandId, pin } = endpoint.input.shape;
    return commandId && pin;
  });
  assert.deepEqual(offenders, []);
});
