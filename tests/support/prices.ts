import { randomUUID } from 'node:crypto';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { repricingsApi } from '@persiana/contracts/repricings';
import { runTransaction } from '@persiana/server/db/runTransaction';
import { createScope } from '@persiana/server/db/scope';
import { setPrices } from '@persiana/server/modules/catalog/index';

/** A list 10% under retail, unless `overrides` say otherwise. */
export async function createPriceList(shop, overrides = {}) {
  const definition = {
    name: `Lista ${randomUUID().slice(0, 8)}`,
    adjustmentRate: -1000,
    ...overrides,
  };
  const { id } = await shop.admin.call(priceListsApi.createPriceList, definition);
  return { id, ...definition };
}

export function changePrice(shop, { variantId }, price, priceListId = null) {
  const scope = createScope(shop.server.runtime, shop.businessId, shop.admin.id);
  return runTransaction(scope, (transaction) =>
    setPrices(transaction, [{ variantId, priceListId, price }]),
  );
}

export async function repriceProducts(shop, request) {
  const { checksum } = await shop.admin.call(repricingsApi.previewRepricing, request);
  return shop.admin.call(repricingsApi.applyRepricing, { ...request, checksum });
}
