import { chunk, partition, uniq } from 'es-toolkit';
import type { Centavos } from '@persiana/domain/numbers/money';
import { getOwnPrice, type PriceChangeReason } from '@persiana/domain/pricing/priceChanges';
import { generateId } from '../../../db/model';
import type { TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { recordAudit, type AuditEvent } from '../../audit';
import { attachCatalogData } from '../attachCatalogData';
import { WRITE_BATCH_SIZE } from '../writeBatchSize';
import { lockProductsOfVariants } from '../lockProducts';
import { getPriceList, listPriceListRules } from './listPriceListRules';

export interface PriceUpdate {
  variantId: string;
  /** Absent or null for the retail list. */
  priceListId?: string | null;
  /** Null removes the variant's own price from a list other than retail. */
  price: Centavos | null;
}

interface PriceChange extends Required<PriceUpdate> {
  productId: string;
  label: string;
  previousPrice: Centavos | null;
}

interface PriceChangeCause {
  reason: PriceChangeReason;
  repricingId?: string;
}

async function listEffectiveChanges(
  scope: TransactionScope,
  updates: readonly PriceUpdate[],
): Promise<PriceChange[]> {
  const priceLists = await listPriceListRules(scope);
  const variants = await attachCatalogData(
    scope,
    updates.map((update) => ({ variantId: update.variantId, update })),
  );
  return variants.flatMap((variant) => {
    const { variantId, productId, name, update } = variant;
    const priceList = getPriceList(priceLists, update.priceListId ?? null);
    const priceListId = priceList.kind === 'retail' ? null : priceList.id;
    const previousPrice = getOwnPrice(variant, priceListId);
    if (previousPrice === update.price) return [];
    const label = priceListId ? `${name} · ${priceList.name}` : name;
    return { variantId, productId, label, priceListId, previousPrice, price: update.price };
  });
}

async function writeRetailPrices(scope: TransactionScope, changes: PriceChange[]): Promise<void> {
  if (changes.length === 0) return;
  await scope.execute(sql`
    UPDATE variants v SET price = c.price
    FROM unnest(${changes.map(({ variantId }) => variantId)}::uuid[],
      ${changes.map(({ price }) => price)}::bigint[]) AS c (id, price)
    WHERE v.id = c.id`);
}

async function writeListPrices(scope: TransactionScope, changes: PriceChange[]): Promise<void> {
  if (changes.length === 0) return;
  await scope.execute(sql`
    DELETE FROM list_prices l
    USING unnest(${changes.map(({ variantId }) => variantId)}::uuid[],
      ${changes.map(({ priceListId }) => priceListId)}::uuid[]) AS c (variant_id, price_list_id)
    WHERE l.variant_id = c.variant_id AND l.price_list_id = c.price_list_id`);
  await scope.insert(
    'list_prices',
    changes.flatMap(({ variantId, priceListId, price }) =>
      price === null ? [] : { id: generateId(), variantId, priceListId, price },
    ),
  );
}

function describeChange({ variantId, label, previousPrice, price }: PriceChange): AuditEvent {
  const event = { entity: 'price', entityId: variantId, label } as const;
  if (previousPrice === null) return { ...event, action: 'create', after: { price } };
  if (price === null) return { ...event, action: 'delete', before: { price: previousPrice } };
  return { ...event, action: 'update', before: { price: previousPrice }, after: { price } };
}

async function applyBatch(
  scope: TransactionScope,
  updates: readonly PriceUpdate[],
  { reason, repricingId }: PriceChangeCause,
): Promise<void> {
  await lockProductsOfVariants(scope, updates);
  const changes = await listEffectiveChanges(scope, updates);
  if (changes.length === 0) return;

  const [retailChanges, listChanges] = partition(
    changes,
    ({ priceListId }) => priceListId === null,
  );
  await writeRetailPrices(scope, retailChanges);
  await writeListPrices(scope, listChanges);

  const cause = { reason, repricingId, userId: scope.userId, changedAt: new Date().toISOString() };
  const history = changes.map(({ variantId, priceListId, previousPrice, price }) => ({
    id: generateId(),
    variantId,
    priceListId,
    previousPrice,
    price,
    ...cause,
  }));
  const productIds = uniq(changes.map(({ productId }) => productId));
  await Promise.all([
    scope.insert('price_changes', history),
    recordAudit(scope, changes.map(describeChange)),
    // A product form that was opened earlier must not write the old prices back.
    scope.execute(
      sql`UPDATE products SET version = version + 1 WHERE id = ANY (${productIds}::uuid[])`,
    ),
  ]);
  scope.publish('catalog');
}

/** The only writer of existing variants' prices. It keeps their history and skips unchanged ones. */
export async function setPrices(
  scope: TransactionScope,
  updates: readonly PriceUpdate[],
  cause: PriceChangeCause = { reason: 'edit' },
): Promise<void> {
  for (const batch of chunk(updates, WRITE_BATCH_SIZE)) await applyBatch(scope, batch, cause);
}
