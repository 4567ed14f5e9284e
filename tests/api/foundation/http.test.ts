import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { businessApi } from '@persiana/contracts/business';
import { REGISTERED_ENDPOINTS } from '@persiana/contracts/registry';
import { Order } from '@persiana/server/modules/orders/index';
import { buildBusinessInput, createShop } from '../../support/shop';
import { createStore } from '../../support/store';
import { setUpTestServer } from '../../support/testServer';
import { signIn } from '../../support/users';

const server = setUpTestServer();

function postRawBody(body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(`${server.url}/auth/code`, { method: 'POST', headers, body });
}

test('/health answers without a token', async () => {
  assert.deepEqual(await (await fetch(`${server.url}/health`)).json(), { status: 'ok' });
});

test('/openapi.json has one operation per contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map((operation) => operation.operationId),
  );
  assert.deepEqual(
    [...new Set(operationIds)].sort(),
    REGISTERED_ENDPOINTS.map(({ name }) => name).sort(),
  );
});

test('invalid input gives a 422 with a Spanish message per field', async () => {
  const user = await signIn(server);
  const input = buildBusinessInput({ name: '  ', cuit: '30-71234567-2', branchName: 'a\0b' });
  const { status, fields } = await user.expectRefusal(businessApi.createBusiness, input);
  assert.equal(status, 422);
  assert.deepEqual(fields, {
    name: 'Completá este dato.',
    cuit: 'El dígito verificador no coincide. Revisá el CUIT.',
    branchName: 'El texto tiene caracteres no válidos.',
  });
});

test('malformed JSON gives a 400 in the common error shape', async () => {
  const response = await postRawBody('{"email":');
  assert.deepEqual([response.status, (await response.json()).error.code], [400, 'malformed']);
});

test('an oversized body gives a 413', async () => {
  assert.equal((await postRawBody(JSON.stringify({ email: 'a'.repeat(300_000) }))).status, 413);
});

test('an account cannot create a second business', async () => {
  const { admin } = await createShop(server);
  const refusal = await admin.expectRefusal(businessApi.createBusiness, buildBusinessInput());
  assert.equal(refusal.status, 409);
});

test('concurrent repeats of a command run it once and share its result', async () => {
  const { admin } = await createShop(server);
  const command = { commandId: randomUUID(), name: 'Norte', address: 'Calle 3' };
  const results = await Promise.all(
    [1, 2, 3, 4].map(() => admin.call(businessApi.createBranch, command)),
  );
  assert.equal(new Set(results.map(({ id }) => id)).size, 1);
  assert.equal((await admin.call(authApi.getSession)).branches.length, 2);
});

test('a command id reused with other content gives a 409', async () => {
  const { admin } = await createShop(server);
  const command = { commandId: randomUUID(), name: 'Norte', address: 'Calle 3' };
  await admin.call(businessApi.createBranch, command);
  const refusal = await admin.expectRefusal(businessApi.createBranch, { ...command, name: 'Sur' });
  assert.deepEqual([refusal.status, refusal.code], [409, 'command_reused']);
});

test('the database refuses to alter an audit event', async () => {
  await createShop(server);
  for (const statement of ["UPDATE audit_events SET label = ''", 'DELETE FROM audit_events']) {
    await assert.rejects(server.pool.query(statement), /append-only/);
  }
});

test('a store page whose database connection is lost gives a 503', async (testContext) => {
  const { shopper } = await createStore(server);
  testContext.mock.method(Order, 'findOne', async () => {
    throw new Error('Connection terminated unexpectedly');
  });
  assert.equal((await shopper.request('/pedido/any-token')).status, 503);
});
