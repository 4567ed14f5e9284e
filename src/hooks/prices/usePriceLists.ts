import { priceListsApi, type PriceList } from '@persiana/contracts/priceLists';
import { useApiQuery } from '../useApiQuery';

const NO_LISTS: PriceList[] = [];

/** The lists in use, retail first. Empty until they have loaded. */
export function usePriceLists(): PriceList[] {
  return useApiQuery(priceListsApi.listPriceLists, {}).data?.items ?? NO_LISTS;
}
