import { chunk } from 'es-toolkit';
import type { Sequelize, Transaction } from 'sequelize';
import { createStatementBatcher, MAX_PREPARED_BATCH_SIZE } from './createStatementBatcher';
import { queryRows } from './scope';
import { sql, type Sql } from './sql';

/** The methods of a `TransactionScope` that send SQL. */
export function createStatementRunner(sequelize: Sequelize, transaction: Transaction) {
  const query = <Row>(statement: Sql) => queryRows<Row>(sequelize, statement, transaction);
  const { execute, queryInBatch } = createStatementBatcher(query);
  let deferredWrites: Sql[] = [];

  async function executeDeferredWrites(): Promise<void> {
    for (const batch of chunk(deferredWrites.splice(0), MAX_PREPARED_BATCH_SIZE)) {
      await Promise.all(batch.map(execute));
    }
  }

  return {
    query,
    queryInBatch,
    execute,
    deferWrite: (statement: Sql) => void deferredWrites.push(statement),
    executeDeferredWrites,

    async runAndRollBack(work: () => Promise<unknown>): Promise<void> {
      const earlierWrites = deferredWrites.splice(0);
      await query(sql`SAVEPOINT trial`);
      try {
        await work();
      } finally {
        await query(sql`ROLLBACK TO SAVEPOINT trial`);
        deferredWrites = earlierWrites;
      }
    },
  };
}
