import { ConnectionError } from 'sequelize';
import { getSqlState } from './sqlState';

/** Connection exception, operator intervention, and too many connections. */
const SQL_STATE = /^(08|57P|53300)/;
/** pg gives its own connection errors no code, and passes socket errors on as they are. */
const DRIVER_MESSAGE =
  /^Connection terminated|is not queryable$|\bE(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT)\b/;

/** Whether PostgreSQL could not be reached or the connection was lost, so that a repeat may succeed. */
export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  // Node.js reports one error for each address of the host.
  if (error instanceof AggregateError) return error.errors.some(isConnectionFailure);
  const sqlState = getSqlState(error);
  if (sqlState) return SQL_STATE.test(sqlState);
  return error instanceof Error && DRIVER_MESSAGE.test(error.message);
}
