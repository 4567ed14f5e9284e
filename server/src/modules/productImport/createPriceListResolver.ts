import { memoize } from 'es-toolkit';
import { priceListDefinitionSchema } from '@persiana/contracts/priceLists';
import { WHOLESALE_LIST_NAME } from '@persiana/domain/pricing/priceLists';
import { normalizeText } from '@persiana/domain/text/search';
import type { TransactionScope } from '../../db/scope';
import { createPriceList, listPriceListRules } from '../catalog';

/** Resolves with the id of the list that has `name`, creating it if there is none. */
export type PriceListResolver = (name: string) => Promise<string>;

/** Memoized, because the batches of one import are applied concurrently. */
export function createPriceListResolver(scope: TransactionScope): PriceListResolver {
  async function resolvePriceListId(name: string): Promise<string> {
    const priceLists = await listPriceListRules(scope);
    const stored = priceLists.find((list) => normalizeText(list.name) === normalizeText(name));
    if (stored) return stored.id;
    const kind = name === WHOLESALE_LIST_NAME ? 'wholesale' : 'custom';
    const { id } = await createPriceList(scope, priceListDefinitionSchema.parse({ name, kind }));
    return id;
  }
  return memoize(resolvePriceListId, { getCacheKey: normalizeText });
}
