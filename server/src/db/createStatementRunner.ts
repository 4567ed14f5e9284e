import { chunk, limitAsync } from 'es-toolkit';
import type { Sequelize, Transaction } from 'sequelize';
import { createStatementBatcher, MAX_PREPARED_BATCH_SIZE } from './createStatementBatcher';
import { queryRows } from './scope';
import { sql, type Sql } from './sql';

/** The methods of a `TransactionScope` that send SQL. */
export function createStatementRunner(sequelize: Sequelize, transaction: Transaction) {
  // One connection runs one statement at a time.
  const query = limitAsync(
    <Row>(statement: Sql) => queryRows<Row>(sequelize, statement, transaction),
    1,
  );
  const { execute, queryInBatch } = createStatementBatcher(query);
  const deferredWrites: Sql[] = [];

  return {
    query,
    queryInBatch,
    execute,
    deferWrite: (statement: Sql) => void deferredWrites.push(statement),

    async runAndRollBack(work: () => Promise<unknown>): Promise<void> {
      const earlierWriteCount = deferredWrites.length;
      await query(sql`SAVEPOINT trial`);
      try {
        await work();
      } finally {
        await query(sql`ROLLBACK TO SAVEPOINT trial`);
        deferredWrites.splice(earlierWriteCount);
      }
    },

    async executeDeferredWrites(): Promise<void> {
      for (const batch of chunk(deferredWrites, MAX_PREPARED_BATCH_SIZE)) {
        await Promise.all(batch.map(execute));
      }
    },
  };
}
