import { groupBy, mapValues } from 'es-toolkit';
import type { PriceOffer } from '@persiana/contracts/purchasing';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { computeAverageCost, suggestPrice } from '@persiana/domain/purchasing/costs';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { updateProducts } from '../catalog';
import { queryVariantRows } from '../stock';

interface ReceivedLine {
  productId: string;
  quantity: Quantity;
  unitCost: Centavos | null;
}

interface PricedVariant extends Pick<PriceOffer, 'variantId' | 'name' | 'price'> {
  productId: string;
  previousCost: Centavos | null;
}

/**
 * Sets each product's cost from its lines, and returns the retail prices that would keep its markup.
 * Goods received with no cost, or free of charge, leave the cost as it is.
 */
export async function updateCosts(
  scope: TransactionScope,
  lines: ReceivedLine[],
): Promise<PriceOffer[]> {
  const costsByProduct = mapValues(
    groupBy(lines, (line) => line.productId),
    computeAverageCost,
  );
  const updates = Object.entries(costsByProduct).flatMap(([id, cost]) =>
    cost ? { id, cost } : [],
  );
  const variants = await queryVariantRows<PricedVariant>(
    scope,
    sql`
    SELECT v.id AS variant_id, v.product_id, p.name, v.attrs, v.price, p.cost AS previous_cost
    FROM products p JOIN variants v ON v.product_id = p.id
    WHERE p.id = ANY (${updates.map(({ id }) => id)}::uuid[]) AND NOT v.is_archived
    ORDER BY p.id, v.id FOR NO KEY UPDATE OF p`,
  );
  await updateProducts(scope, updates);

  return variants.flatMap(({ productId, previousCost, ...variant }) => {
    const cost = costsByProduct[productId];
    if (!cost || !previousCost || cost === previousCost) return [];
    const suggestedPrice = suggestPrice(variant.price, previousCost, cost);
    return suggestedPrice === variant.price
      ? []
      : { ...variant, previousCost, cost, suggestedPrice };
  });
}
