/** Sequelize has no option for pg's named statements, so a comment in the SQL asks the driver for one. */
import { hash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import pg from 'pg';
import { raw, sql, type Sql } from './sql';

const PREPARED_PREFIX = '/* prepared */';

/**
 * Has each connection parse and plan `statement` once. Use it for a frequent statement whose text is
 * fixed and whose best plan does not depend on its values, such as an insert or a look-up by key.
 */
export function markPrepared(statement: Sql): Sql {
  return sql`${raw(PREPARED_PREFIX)}${statement}`;
}

export function isPrepared({ strings: [start = ''] }: Sql): boolean {
  return start.startsWith(PREPARED_PREFIX);
}

/** `ANY (ids)` with the count hidden from the planner, which then keeps one plan: a look-up by index. */
export function buildAnyId(ids: readonly string[]): Sql {
  return sql`ANY (ARRAY(SELECT unnest(${ids}::uuid[])))`;
}

const getStatementName = memoize((text: string) => hash('sha256', text, 'base64url'));

type QueryCallback = (error: Error | null, result?: unknown) => void;

class PreparingClient extends pg.Client {
  private abortCause: Error | null = null;

  constructor(config: pg.ClientConfig) {
    // Sequelize does not pass `pipeline` on. With it, PostgreSQL starts a statement as the previous one ends.
    super({ ...config, pipeline: true });
  }

  override query(text: unknown, ...otherArguments: unknown[]) {
    const isNamed = typeof text === 'string' && text.startsWith(PREPARED_PREFIX);
    const config = isNamed ? { name: getStatementName(text), text } : text;
    const forwardedArguments = otherArguments.map((argument) =>
      typeof argument === 'function' ? this.reportAbortCause(argument as QueryCallback) : argument,
    );
    return Reflect.apply(super.query, this, [config, ...forwardedArguments]);
  }

  /**
   * Statements pipelined behind a failed one fail too, and `Promise.all` may reject with any of them.
   * Each gets the first one's error, so that a deadlock is still retried and a duplicate is still a 409.
   */
  private reportAbortCause(callback: QueryCallback): QueryCallback {
    return (error, result) => {
      if (!(error instanceof pg.DatabaseError)) return callback(error, result);
      // The status is the one in which this statement started; 'E' is an aborted transaction.
      if (this.getTransactionStatus() !== 'E') this.abortCause = error;
      return callback(this.abortCause ?? error);
    };
  }
}

/** For Sequelize's `dialectModule` option. */
export const preparingDriver = { ...pg, Client: PreparingClient };
