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
  /**
   * As `query`, but in a transaction it travels with the statements started beside it: see `execute`.
   * Its rows may come back through JSON, with timestamps as text.
   */
  queryInBatch<Row>(statement: Sql): Promise<Row[]>;
}

export interface TransactionScope extends Scope {
  transaction: Transaction;
  /** `buildDependentWrite` adds a write to the same batch that reads the statement's `rows` as a table. */
  queryInBatch<Row>(statement: Sql, buildDependentWrite?: (rows: Sql) => Sql): Promise<Row[]>;
  /**
   * Runs an INSERT, UPDATE or DELETE. Those started together, as in one `Promise.all`, travel as a
   * single statement: they cannot see each other's rows nor update the same row.
   */
  execute(statement: Sql): Promise<void>;
  /** Executes a write just before commit, with the others deferred. For rows that nothing reads back. */
  deferWrite(statement: Sql): void;
  /** Executes the deferred writes now. Started beside a use case's last writes, it saves a round trip. */
  executeDeferredWrites(): Promise<void>;
  /** Runs `work` to learn whether it would be refused, then undoes its writes. */
  runAndRollBack(work: () => Promise<unknown>): Promise<void>;
  /** Inserts rows of this business through `execute`. See `buildInsert`. */
  insert(table: string, rows: readonly object[]): Promise<void>;
  /** Tells the business's devices, after commit, that a topic changed. */
  publish(topic: Topic, branchId?: string | null): void;
  /** The same transaction on behalf of another business, with no user. Only for `wholesale/crossing` and invitations. */
  enterBusiness(businessId: string): TransactionScope;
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
  const query = <Row>(statement: Sql) => queryRows<Row>(runtime.sequelize, statement);
  return { runtime, businessId, userId, query, queryInBatch: query };
}
