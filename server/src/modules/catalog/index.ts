import { priceListsApi } from '@persiana/contracts/priceLists';
import { productsApi } from '@persiana/contracts/products';
import { syncApi } from '@persiana/contracts/sync';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createProduct } from './createProduct';
import { listCatalogChanges } from './listCatalogChanges';
import { listCategories, listProductGroups } from './listProductGroups';
import { listProducts } from './listProducts';
import { listPriceListRules } from './prices/listPriceListRules';
import { archivePriceList, createPriceList, updatePriceList } from './prices/savePriceList';
import { searchVariants } from './searchVariants';

export { attachCatalogData, type CatalogLine } from './attachCatalogData';
export { createRetailPriceList } from './createRetailPriceList';
export { insertProducts, type NewProduct } from './insertProducts';
export { insertVariants } from './insertVariants';
export { listPriceListRules };
export { listPricesInForce } from './prices/listPricesInForce';
export { setPrices } from './prices/setPrices';
export { resolveNames } from './resolveNames';
export { setBarcodes } from './setBarcodes';
export { updateProducts } from './updateProducts';

export const catalogModule: ServerModule = {
  routes: [
    defineRoute(productsApi.listProducts, listProducts),
    defineRoute(productsApi.searchVariants, searchVariants),
    defineRoute(productsApi.listCategories, listCategories),
    defineRoute(productsApi.listProductGroups, listProductGroups),
    defineCommand(productsApi.createProduct, createProduct),
    defineRoute(priceListsApi.listPriceLists, async (context) => ({
      items: await listPriceListRules(context),
    })),
    defineCommand(priceListsApi.createPriceList, createPriceList),
    defineCommand(priceListsApi.updatePriceList, updatePriceList),
    defineCommand(priceListsApi.archivePriceList, archivePriceList),
    defineRoute(syncApi.listCatalogChanges, listCatalogChanges),
  ],
};
