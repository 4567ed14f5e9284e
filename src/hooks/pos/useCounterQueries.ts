import { posApi } from '@persiana/contracts/pos';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productsApi } from '@persiana/contracts/products';
import { promotionsApi } from '@persiana/contracts/promotions';
import { registersApi } from '@persiana/contracts/registers';
import { useApiQuery } from '../useApiQuery';
import { useWorkspace } from '../useWorkspace';

/** The small cached reads that the counter needs besides its local catalog. */
export function useCounterQueries() {
  const branchId = useWorkspace().branch.id;
  return {
    register: useApiQuery(registersApi.getCurrentRegister, { branchId }),
    setup: useApiQuery(posApi.getCounterSetup, { branchId }),
    promotions: useApiQuery(promotionsApi.listCounterPromotions, {}),
    priceLists: useApiQuery(priceListsApi.listPriceLists, {}),
    categories: useApiQuery(productsApi.listCategories, {}),
    bestSellers: useApiQuery(posApi.listBestSellers, { branchId }),
  };
}
