import { camelCase, mapKeys, memoize } from 'es-toolkit';
import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { Topic } from '@persiana/contracts/core/events';
import type { Runtime } from '../runtime';
import type { Sql } from './sql';

/** Work done for one business. Requests, jobs and store pages all pass one to the use cases. */
export interface Scope {
  runtime: Runtime;
  businessId: string;
  /** Null for a job or a shopper. */
  userId: string | null;
  transaction?: Transaction;
  /** Rows come back with their column names in camel case. */
  query<Row>(statement: Sql): Promise<Row[]>;
}

export interface TransactionScope extends Scope {
  transaction: Transaction;
  /**
   * Runs a write that returns nothing. Writes started together, as in one `Promise.all`, travel as a
   * single statement: they cannot see each other's rows nor update the same row.
   */
  execute(statement: Sql): Promise<void>;
  /** Inserts rows of this business through `execute`. See `buildInsert`. */
  insert(table: string, rows: readonly object[]): Promise<void>;
  /** Tells the business's devices, after commit, that a topic changed. */
  publish(topic: Topic, branchId?: string | null): void;
}

const toPropertyName = memoize(camelCase);

export function camelizeKeys(row: Record<string, unknown>): Record<string, unknown> {
  return mapKeys(row, (_value, column) => toPropertyName(column));
}

/** A query outside any business, for sign-in and for jobs that sweep all businesses. */
export async function queryRows<Row>(
  sequelize: Sequelize,
  { text, values }: Sql,
  transaction?: Transaction,
): Promise<Row[]> {
  const [rows] = await sequelize.query(text, { bind: values, transaction, type: QueryTypes.RAW });
  return (rows as Record<string, unknown>[]).map(camelizeKeys) as Row[];
}

export function createScope(
  runtime: Runtime,
  businessId: string,
  userId: string | null = null,
): Scope {
  return {
    runtime,
    businessId,
    userId,
    query: (statement) => queryRows(runtime.sequelize, statement),
  };
}
