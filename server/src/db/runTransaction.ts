import type { ChangeEvent } from '@persiana/contracts/core/events';
import { createStatementRunner } from './createStatementRunner';
import { markPrepared } from './preparedStatements';
import type { Scope, TransactionScope } from './scope';
import { buildInsert } from './sql';
import { DEADLOCK_DETECTED, getSqlState } from './sqlState';

const MAX_ATTEMPTS = 3;

type Work<Outer, Result> = (scope: Outer & TransactionScope) => Promise<Result>;

async function runAttempt<Outer extends Scope, Result>(outer: Outer, work: Work<Outer, Result>) {
  const { runtime } = outer;
  const changesByBusiness: Record<string, ChangeEvent[]> = {};
  const result = await runtime.sequelize.transaction(async (transaction) => {
    const runner = createStatementRunner(runtime.sequelize, transaction);

    function createTransactionScope(businessId: string, userId: string | null): TransactionScope {
      const changes = (changesByBusiness[businessId] ??= []);
      return {
        runtime,
        businessId,
        userId,
        transaction,
        ...runner,
        async insert(table, rows) {
          if (rows.length === 0) return;
          await runner.execute(markPrepared(buildInsert(table, businessId, rows)));
        },
        publish: (topic, branchId = null) => void changes.push({ topic, branchId }),
        enterBusiness: (otherBusinessId) => createTransactionScope(otherBusinessId, null),
      };
    }

    const workResult = await work({
      ...outer,
      ...createTransactionScope(outer.businessId, outer.userId),
    });
    await runner.executeDeferredWrites();
    return workResult;
  });
  for (const [businessId, changes] of Object.entries(changesByBusiness)) {
    runtime.events.publish(businessId, changes);
  }
  return result;
}

/** Runs one use case atomically. `work` is run again after a deadlock, so it calls nothing outside. */
export async function runTransaction<Outer extends Scope, Result>(
  outer: Outer,
  work: Work<Outer, Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runAttempt(outer, work);
    } catch (error) {
      if (getSqlState(error) !== DEADLOCK_DETECTED || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
