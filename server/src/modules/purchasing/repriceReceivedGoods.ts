import { uniqBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { purchasingApi } from '@persiana/contracts/purchasing';
import type { Centavos } from '@persiana/domain/numbers/money';
import { scalePrice } from '@persiana/domain/purchasing/costs';
import { lockOwnedRow } from '../../db/model';
import type { Scope } from '../../db/scope';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { createConflictError } from '../../http/errors';
import {
  attachCatalogData,
  listPriceListRules,
  lockProductsOfVariants,
  setPrices,
} from '../catalog';
import { listOpenOffers } from './listOpenOffers';
import { GoodsReceipt } from './models';

/** The own prices in other lists that keep their ratio to each new retail price. */
async function scaleListPrices(
  scope: Scope,
  retailPrices: { variantId: string; price: Centavos }[],
) {
  const priceLists = await listPriceListRules(scope);
  const variants = await attachCatalogData(
    scope,
    retailPrices.map(({ variantId, price }) => ({ variantId, newPrice: price })),
  );
  return variants.flatMap(({ variantId, price, newPrice, listPrices }) =>
    priceLists.flatMap(({ id: priceListId }) => {
      const listPrice = listPrices[priceListId];
      return listPrice
        ? { variantId, priceListId, price: scalePrice(listPrice, price, newPrice) }
        : [];
    }),
  );
}

export async function repriceReceivedGoods(
  context: CommandContext,
  {
    receiptId,
    prices,
    includesOtherLists,
  }: ParsedInputOf<typeof purchasingApi.repriceReceivedGoods>,
) {
  const receipt = await lockOwnedRow(context, GoodsReceipt, receiptId);
  assertBranchAccess(context, receipt.branchId);
  await lockProductsOfVariants(context, receipt.priceOffers);
  const offers = await listOpenOffers(context, receipt);
  const offeredIds = new Set(offers.map((offer) => offer.variantId));
  if (!prices.every(({ variantId }) => offeredIds.has(variantId))) {
    throw createConflictError(
      'stale_version',
      'Alguien cambió estos precios o costos. Volvé a abrirlos para ver lo último.',
    );
  }
  const retailPrices = uniqBy(prices, ({ variantId }) => variantId);
  const listPrices = includesOtherLists ? await scaleListPrices(context, retailPrices) : [];
  await setPrices(context, [...retailPrices, ...listPrices]);
  return {};
}
