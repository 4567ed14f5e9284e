import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { ProductSelection } from '@persiana/contracts/products';
import type { repricingsApi } from '@persiana/contracts/repricings';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId } from '../../../db/model';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { CommandContext } from '../../../http/context';
import { createConflictError } from '../../../http/errors';
import { setPrices } from '../prices/setPrices';
import { buildSelectionCondition } from '../productFilters';
import { planRepricing } from './planRepricing';

async function listGroupNames(
  scope: Scope,
  { categoryId = null, brandId = null, supplierId = null }: ProductSelection,
) {
  const isOwned = sql`business_id = ${scope.businessId}`;
  const groups = await scope.query<{ name: string }>(sql`
    SELECT name FROM categories WHERE ${isOwned} AND id = ${categoryId}
    UNION ALL SELECT name FROM brands WHERE ${isOwned} AND id = ${brandId}
    UNION ALL SELECT name FROM suppliers WHERE ${isOwned} AND id = ${supplierId}`);
  return groups.map(({ name }) => name);
}

export async function applyRepricing(
  context: CommandContext,
  request: ParsedInputOf<typeof repricingsApi.applyRepricing>,
) {
  await context.query(sql`
    SELECT 1 FROM products p WHERE ${buildSelectionCondition(context, request.selection)}
    ORDER BY id FOR NO KEY UPDATE`);
  const { targetList, changes, checksum } = await planRepricing(context, request);
  // Also stops two managers who previewed the same increase from applying it twice.
  if (checksum !== request.checksum) {
    throw createConflictError(
      'stale_preview',
      'Los precios cambiaron desde la vista previa. Revisala de nuevo antes de aplicar.',
    );
  }
  if (changes.length === 0)
    throw new RuleViolation('no_changes', 'Con esos datos no cambia ningún precio.');

  const id = generateId();
  await context.insert('repricings', [
    {
      id,
      priceListId: targetList.id,
      rule: request.rule,
      groupNames: await listGroupNames(context, request.selection),
      changeCount: changes.length,
      userId: context.userId,
    },
  ]);
  await setPrices(
    context,
    changes.map(({ variant, priceList, price }) => ({
      variantId: variant.variantId,
      priceListId: priceList.id,
      price,
    })),
    { reason: 'repricing', repricingId: id },
  );
  return { id, changeCount: changes.length };
}
