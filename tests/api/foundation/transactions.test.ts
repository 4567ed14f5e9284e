import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { posApi } from '@persiana/contracts/pos';
import { markPrepared } from '@persiana/server/db/preparedStatements';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { sql } from '@persiana/server/db/sql';
import { getSqlState } from '@persiana/server/db/sqlState';
import { toHttpError } from '@persiana/server/http/toHttpError';
import { recordAudit } from '@persiana/server/modules/audit/index';
import { createProduct } from '../../support/products';
import { buildSaleCommand } from '../../support/sales';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';

const DIVISION_BY_ZERO = '22012';

const server = setUpTestServer();

function recordLabel(scope, label) {
  return recordAudit(scope, [
    { action: 'update', entity: 'business', entityId: scope.businessId, label },
  ]);
}

/** The labels of the audit events that the transaction of `work` commits. */
async function listCommittedLabels(work) {
  const { businessId } = await createShop(server);
  await runTransaction(createScope(server.runtime, businessId), work);
  const { rows } = await server.pool.query(
    'SELECT label FROM audit_events WHERE business_id = $1 AND user_id IS NULL ORDER BY id',
    [businessId],
  );
  return rows.map(({ label }) => label);
}

test('a deferred write that is executed early is not repeated at commit', async () => {
  const labels = await listCommittedLabels(async (scope) => {
    await recordLabel(scope, 'early');
    await scope.executeDeferredWrites();
    await recordLabel(scope, 'late');
  });
  assert.deepEqual(labels, ['early', 'late']);
});

test('a rolled-back run discards only its own deferred writes', async () => {
  const labels = await listCommittedLabels(async (scope) => {
    await recordLabel(scope, 'before');
    await scope.runAndRollBack(async () => {
      await recordLabel(scope, 'executed in the run');
      await scope.executeDeferredWrites();
      await recordLabel(scope, 'deferred in the run');
    });
  });
  assert.deepEqual(labels, ['before']);
});

test('statements sent behind a failed one fail with its error', async () => {
  const { businessId } = await createShop(server);
  const preparedStatement = markPrepared(sql`SELECT ${1}::integer`);
  const statements = [sql`SELECT 1 / 0`, preparedStatement, preparedStatement];

  const outcomes = await runTransaction(createScope(server.runtime, businessId), (scope) =>
    Promise.allSettled(statements.map((statement) => scope.query(statement))),
  );

  assert.deepEqual(
    outcomes.map(({ reason }) => getSqlState(reason)),
    [DIVISION_BY_ZERO, DIVISION_BY_ZERO, DIVISION_BY_ZERO],
  );
});

test('a deadlock on each of three attempts is a 503, which a till retries', async () => {
  const { businessId } = await createShop(server);
  let attemptCount = 0;

  const transaction = runTransaction(createScope(server.runtime, businessId), (scope) => {
    attemptCount += 1;
    return scope.query(sql`DO 'BEGIN RAISE deadlock_detected; END'`);
  });

  await assert.rejects(transaction, (error) => toHttpError(error).status === 503);
  assert.equal(attemptCount, 3);
});

for (const lineCount of [1, 8]) {
  test(`a sale of ${lineCount} lines sends BEGIN, its reads, its writes and COMMIT`, async (context) => {
    const shop = await createShop(server);
    const products = await Promise.all(range(lineCount).map(() => createProduct(shop)));
    const command = await buildSaleCommand(shop, products);
    const { mock } = context.mock.method(server.runtime.sequelize, 'query');

    await shop.admin.call(posApi.confirmSale, command);

    // Jobs send statements too, so only those of the sale's transaction count.
    const statements = mock.calls.map((call) => call.arguments[1] ?? {});
    const { transaction } = statements.find(({ bind }) => bind?.includes(command.commandId));
    const saleStatements = statements.filter(
      ({ transaction: other }) => other?.id === transaction.id,
    );
    assert.equal(saleStatements.length, 4);
  });
}
