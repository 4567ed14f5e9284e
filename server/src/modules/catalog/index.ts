import { productsApi } from '@persiana/contracts/products';
import { syncApi } from '@persiana/contracts/sync';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createProduct } from './createProduct';
import { listCatalogChanges } from './listCatalogChanges';
import { listProducts } from './listProducts';

export { attachCatalogData, type CatalogLine } from './attachCatalogData';
export { createRetailPriceList } from './createRetailPriceList';
export { insertProducts, type NewProduct } from './insertProducts';
export { resolveNames } from './resolveNames';

export const catalogModule: ServerModule = {
  routes: [
    defineRoute(productsApi.listProducts, listProducts),
    defineCommand(productsApi.createProduct, createProduct),
    defineRoute(syncApi.listCatalogChanges, listCatalogChanges),
  ],
};
