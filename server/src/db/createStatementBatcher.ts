import { isPrepared, markPrepared } from './preparedStatements';
import { camelizeKeys, type Scope } from './scope';
import { join, raw, sql, type Sql } from './sql';

/** A larger batch comes from a loop, and each length of it would stay prepared on the connection. */
export const MAX_PREPARED_BATCH_SIZE = 12;

type JsonRow = Record<string, unknown>;

interface BatchEntry {
  statement: Sql;
  returnsRows: boolean;
}

/** One statement with one row, whose column `i` holds the rows of entry `i` as JSON. */
function combineStatements(entries: BatchEntry[]): Sql {
  const clauses = entries.map(({ statement }, index) => sql`${raw(`s${index}`)} AS (${statement})`);
  const columns = entries.flatMap(({ returnsRows }, index) =>
    returnsRows ? `(SELECT json_agg(s${index}) FROM s${index}) AS "${index}"` : [],
  );
  const batch = sql`WITH ${join(clauses)} SELECT ${raw(columns.join(', '))}`;
  const isReusable =
    entries.length <= MAX_PREPARED_BATCH_SIZE &&
    entries.every(({ statement }) => isPrepared(statement));
  return isReusable ? markPrepared(batch) : batch;
}

/** Sends the statements that are started in the same tick as one, saving their round trips. */
export function createStatementBatcher(query: Scope['query']) {
  let entries: BatchEntry[] = [];
  let rowsByEntry = Promise.resolve<JsonRow[][]>([]);

  async function flushOnNextTick(): Promise<JsonRow[][]> {
    await new Promise((resolve) => process.nextTick(resolve));
    const batch = entries;
    entries = [];
    const [first] = batch;
    if (first && batch.length === 1) return [await query<JsonRow>(first.statement)];
    const [columns] = await query<Record<number, JsonRow[] | null>>(combineStatements(batch));
    return batch.map((_entry, index) => columns?.[index]?.map(camelizeKeys) ?? []);
  }

  /** Returns the entry's index in the batch. */
  function addEntry(entry: BatchEntry): number {
    if (entries.length === 0) rowsByEntry = flushOnNextTick();
    return entries.push(entry) - 1;
  }

  return {
    async queryInBatch<Row>(statement: Sql, buildDependentWrite?: (rows: Sql) => Sql) {
      const index = addEntry({ statement, returnsRows: true });
      if (buildDependentWrite) {
        addEntry({ statement: buildDependentWrite(raw(`s${index}`)), returnsRows: false });
      }
      return (await rowsByEntry)[index] as Row[];
    },

    async execute(statement: Sql): Promise<void> {
      addEntry({ statement, returnsRows: false });
      await rowsByEntry;
    },
  };
}
