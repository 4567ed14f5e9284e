import { join, raw, sql, type Sql } from './sql';

const SELECT_STATEMENT = /^\s*SELECT\b/;

function combineStatements(statements: Sql[]): Sql {
  const [first] = statements;
  if (first && statements.length === 1) return first;
  const clauses = statements.map((statement, index) => sql`${raw(`w${index}`)} AS (${statement})`);
  // PostgreSQL always runs the INSERTs and UPDATEs of a WITH, but a SELECT only if it is read.
  const reads = statements.flatMap((statement, index) =>
    SELECT_STATEMENT.test(statement.text) ? [`(SELECT count(*) FROM w${index})`] : [],
  );
  return sql`WITH ${join(clauses)} SELECT ${raw(reads.join(', '))}`;
}

/** Sends the writes that are started in the same tick as one statement, saving their round trips. */
export function createWriteBatcher(send: (statement: Sql) => Promise<unknown>) {
  let statements: Sql[] = [];
  let completion = Promise.resolve();

  async function flushOnNextTick(): Promise<void> {
    await new Promise((resolve) => process.nextTick(resolve));
    const batch = statements;
    statements = [];
    await send(combineStatements(batch));
  }

  return function execute(statement: Sql): Promise<void> {
    statements.push(statement);
    if (statements.length === 1) completion = flushOnNextTick();
    return completion;
  };
}
