import { limitAsync } from 'es-toolkit';
import type { ChangeEvent } from '@persiana/contracts/core/events';
import { createWriteBatcher } from './createWriteBatcher';
import { queryRows, type Scope, type TransactionScope } from './scope';
import { buildInsert, type Sql } from './sql';
import { DEADLOCK_DETECTED, getSqlState } from './sqlState';

const MAX_ATTEMPTS = 3;

type Work<Outer, Result> = (scope: Outer & TransactionScope) => Promise<Result>;

async function runAttempt<Outer extends Scope, Result>(outer: Outer, work: Work<Outer, Result>) {
  const { sequelize, events } = outer.runtime;
  const changes: ChangeEvent[] = [];
  const result = await sequelize.transaction((transaction) => {
    // One connection runs one statement at a time.
    const query = limitAsync(
      <Row>(statement: Sql) => queryRows<Row>(sequelize, statement, transaction),
      1,
    );
    const execute = createWriteBatcher(query);
    const scope: TransactionScope = {
      ...outer,
      transaction,
      query,
      execute,
      async insert(table, rows) {
        if (rows.length > 0) await execute(buildInsert(table, outer.businessId, rows));
      },
      publish: (topic, branchId = null) => void changes.push({ topic, branchId }),
    };
    return work({ ...outer, ...scope });
  });
  events.publish(outer.businessId, changes);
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
