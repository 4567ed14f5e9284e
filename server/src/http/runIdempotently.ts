import { hash } from 'node:crypto';
import { omit } from 'es-toolkit';
import type { Endpoint } from '@persiana/contracts/core/endpoint';
import { markPrepared } from '../db/preparedStatements';
import type { TransactionScope } from '../db/scope';
import { sql } from '../db/sql';
import { createConflictError } from './errors';

/**
 * Runs `work` once per `input.commandId`. A concurrent repeat waits on the first one's row. A refusal
 * rolls that row back, so it is never stored as the command's result.
 */
export async function runIdempotently<Result>(
  scope: TransactionScope,
  endpoint: Endpoint,
  input: Record<string, unknown>,
  work: () => Promise<Result>,
): Promise<Result> {
  const { commandId } = input;
  if (typeof commandId !== 'string') return work();

  const content = omit(input, endpoint.idempotencyExclusions ?? []);
  const contentHash = hash('sha256', JSON.stringify([endpoint.method, endpoint.path, content]));
  const isThisCommand = sql`business_id = ${scope.businessId} AND id = ${commandId}`;

  const inserted = await scope.query(
    markPrepared(sql`
    INSERT INTO commands (business_id, id, content_hash)
    VALUES (${scope.businessId}, ${commandId}, ${contentHash})
    ON CONFLICT DO NOTHING RETURNING id`),
  );
  if (inserted.length > 0) {
    const result = await work();
    scope.deferWrite(
      markPrepared(
        sql`UPDATE commands SET result = ${JSON.stringify(result)} WHERE ${isThisCommand}`,
      ),
    );
    return result;
  }

  const [first] = await scope.query<{ contentHash: string; result: Result }>(
    sql`SELECT content_hash, result FROM commands WHERE ${isThisCommand}`,
  );
  if (first?.contentHash !== contentHash) {
    throw createConflictError(
      'command_reused',
      'Esta operación ya se guardó con otros datos. Revisala antes de repetirla.',
    );
  }
  return first.result;
}
