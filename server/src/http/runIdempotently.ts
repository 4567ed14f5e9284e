import { hash } from 'node:crypto';
import { omit } from 'es-toolkit';
import type { Endpoint } from '@persiana/contracts/core/endpoint';
import { markPrepared } from '../db/preparedStatements';
import type { TransactionScope } from '../db/scope';
import { sql } from '../db/sql';
import { createConflictError } from './errors';

interface CommandClaim {
  commandId: string;
  contentHash: string;
  isRepeat: boolean;
}

/**
 * Inserts the command's row. A concurrent repeat waits on it. A refusal rolls it back, so a refusal is
 * never stored as the command's result. Pass `knownResult` if the result follows from the input alone.
 */
export async function claimCommand(
  scope: TransactionScope,
  endpoint: Endpoint,
  input: Record<string, unknown>,
  knownResult: object | null = null,
): Promise<CommandClaim> {
  const commandId = String(input.commandId);
  const content = omit(input, endpoint.idempotencyExclusions ?? []);
  const contentHash = hash('sha256', JSON.stringify([endpoint.method, endpoint.path, content]));
  const insertedRows = await scope.queryInBatch(
    markPrepared(sql`
    INSERT INTO commands (business_id, id, content_hash, result)
    VALUES (${scope.businessId}, ${commandId}, ${contentHash}, ${JSON.stringify(knownResult)})
    ON CONFLICT DO NOTHING RETURNING id`),
  );
  return { commandId, contentHash, isRepeat: insertedRows.length === 0 };
}

/** The stored result of a repeated command, or a 409 if its content differs. */
export async function readFirstResult<Result>(
  scope: TransactionScope,
  { commandId, contentHash }: CommandClaim,
): Promise<Result> {
  const [first] = await scope.query<{ contentHash: string; result: Result }>(sql`
    SELECT content_hash, result FROM commands
    WHERE business_id = ${scope.businessId} AND id = ${commandId}`);
  if (first?.contentHash !== contentHash) {
    throw createConflictError(
      'command_reused',
      'Esta operación ya se guardó con otros datos. Revisala antes de repetirla.',
    );
  }
  return first.result;
}

/** Runs `work` once per `input.commandId`, or every time if the input has none. */
export async function runIdempotently<Result>(
  scope: TransactionScope,
  endpoint: Endpoint,
  input: Record<string, unknown>,
  work: () => Promise<Result>,
): Promise<Result> {
  if (typeof input.commandId !== 'string') return work();
  const claim = await claimCommand(scope, endpoint, input);
  if (claim.isRepeat) return readFirstResult(scope, claim);
  const result = await work();
  scope.deferWrite(
    markPrepared(sql`
    UPDATE commands SET result = ${JSON.stringify(result)}
    WHERE business_id = ${scope.businessId} AND id = ${claim.commandId}`),
  );
  return result;
}
