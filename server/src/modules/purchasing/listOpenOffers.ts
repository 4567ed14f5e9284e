import type { PriceOffer } from '@persiana/contracts/purchasing';
import { MAX_LINE_COUNT } from '@persiana/contracts/stock';
import type { Scope } from '../../db/scope';
import { attachCatalogData } from '../catalog';
import type { GoodsReceipt } from './models';

/** An offer lapses once its variant's price or cost changes. A long list is served in parts. */
export async function listOpenOffers(scope: Scope, receipt: GoodsReceipt): Promise<PriceOffer[]> {
  const variants = await attachCatalogData(
    scope,
    receipt.priceOffers.map((offer) => ({ variantId: offer.variantId, offer })),
  );
  return variants
    .filter(({ price, unitCost, offer }) => price === offer.price && unitCost === offer.cost)
    .slice(0, MAX_LINE_COUNT)
    .map(({ offer }) => offer);
}
