import { DatabaseError } from 'pg';

export const DEADLOCK_DETECTED = '40P01';
export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';
export const NUMERIC_VALUE_OUT_OF_RANGE = '22003';

/** PostgreSQL's error code behind a Sequelize error, if there is one. */
export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof Error && 'parent' in error ? error.parent : error;
  return cause instanceof DatabaseError ? cause.code : undefined;
}
