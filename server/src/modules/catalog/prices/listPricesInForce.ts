import type { Centavos } from '@persiana/domain/numbers/money';
import {
  listSuccessivePrices,
  type FormerPrice,
  type FormerRule,
} from '@persiana/domain/pricing/priceChanges';
import type { VariantPrices } from '@persiana/domain/pricing/priceLists';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { listPriceListRules } from './listPriceListRules';

interface PriceQuery {
  /** With their current prices, as `attachCatalogData` returns them. */
  variants: readonly (VariantPrices & { variantId: string })[];
  priceListId: string | null;
  since: Date;
}

/** Every price that each variant has had in a list from `since` until now, by variant id. */
export async function listPricesInForce(
  scope: Scope,
  { variants, priceListId, since }: PriceQuery,
): Promise<Map<string, Centavos[]>> {
  const isRecent = sql`business_id = ${scope.businessId} AND changed_at >= ${since}`;
  const priceLists = await listPriceListRules(scope);
  const formerRules = await scope.query<FormerRule>(sql`
    SELECT previous_rule, changed_at FROM price_list_changes WHERE ${isRecent} ORDER BY id DESC`);
  const formerPrices = await scope.query<FormerPrice & { variantId: string }>(sql`
    SELECT variant_id, price_list_id, previous_price, changed_at FROM price_changes
    WHERE ${isRecent} AND variant_id = ANY (${variants.map(({ variantId }) => variantId)}::uuid[])
    ORDER BY id DESC`);

  return new Map(
    variants.map((variant) => {
      const ownChanges = formerPrices.filter(({ variantId }) => variantId === variant.variantId);
      const changes = [...formerRules, ...ownChanges];
      return [variant.variantId, listSuccessivePrices(variant, priceListId, priceLists, changes)];
    }),
  );
}
