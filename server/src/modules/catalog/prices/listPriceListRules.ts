import type { PriceList } from '@persiana/contracts/priceLists';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { createNotFoundError } from '../../../http/errors';

/** The lists in use, retail first. `resolveListPrice` gives retail prices for any other id. */
export function listPriceListRules(scope: Scope): Promise<PriceList[]> {
  return scope.query<PriceList>(sql`
    SELECT id, name, kind, base_list_id, adjustment_rate, is_for_counter, version FROM price_lists
    WHERE business_id = ${scope.businessId} AND NOT is_archived
    ORDER BY kind <> 'retail', name`);
}

/** The list with this id, or a 404. A null id is the retail list. */
export function getPriceList(priceLists: PriceList[], priceListId: string | null): PriceList {
  const priceList = priceLists.find(({ id, kind }) =>
    priceListId ? id === priceListId : kind === 'retail',
  );
  if (!priceList) throw createNotFoundError('Esa lista de precios ya no existe.');
  return priceList;
}
