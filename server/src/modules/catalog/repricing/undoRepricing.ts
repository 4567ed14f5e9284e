import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { createConflictError, createNotFoundError } from '../../../http/errors';
import { lockProductsOfVariants } from '../lockProducts';
import { setPrices, type PriceUpdate } from '../prices/setPrices';

/** Restores each price that still has the value that the repricing gave it. */
export async function undoRepricing(
  scope: TransactionScope,
  { repricingId }: { repricingId: string },
) {
  const [repricing] = await scope.query<{ undoneAt: Date | null }>(sql`
    SELECT undone_at FROM repricings WHERE id = ${repricingId} AND business_id = ${scope.businessId}
    FOR NO KEY UPDATE`);
  if (!repricing) throw createNotFoundError();
  if (repricing.undoneAt)
    throw createConflictError('already_undone', 'Esta actualización ya se deshizo.');

  const changes = await scope.query<{ variantId: string }>(
    sql`SELECT variant_id FROM price_changes WHERE repricing_id = ${repricingId}`,
  );
  await lockProductsOfVariants(scope, changes);
  const reversals = await scope.query<PriceUpdate>(sql`
    SELECT variant_id, price_list_id, previous_price AS price FROM price_changes c
    WHERE repricing_id = ${repricingId} AND c.price = CASE
      WHEN c.price_list_id IS NULL THEN (SELECT price FROM variants WHERE id = c.variant_id)
      ELSE (
        SELECT price FROM list_prices JOIN price_lists l ON l.id = price_list_id
        WHERE variant_id = c.variant_id AND l.id = c.price_list_id AND NOT l.is_archived)
      END`);
  if (reversals.length === 0) {
    throw new RuleViolation(
      'nothing_to_undo',
      'Todos esos precios volvieron a cambiar. Deshacé primero los cambios más nuevos.',
    );
  }

  await setPrices(scope, reversals, { reason: 'undo' });
  await scope.execute(sql`UPDATE repricings SET undone_at = now() WHERE id = ${repricingId}`);
  return { restoredCount: reversals.length, skippedCount: changes.length - reversals.length };
}
