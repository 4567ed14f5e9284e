import type { ServerModule } from '../../serverModule';
import { CATALOG_ROUTES } from './routes';

export { attachCatalogData, type CatalogLine } from './attachCatalogData';
export { CATALOG_ENTRY_COLUMNS } from './catalogEntryColumns';
export { createRetailPriceList } from './createRetailPriceList';
export { insertProducts } from './insertProducts';
export { insertVariants } from './insertVariants';
export { lockProductsOfVariants } from './lockProducts';
export { listPriceListRules } from './prices/listPriceListRules';
export { listPricesInForce } from './prices/listPricesInForce';
export { createPriceList } from './prices/savePriceList';
export { setPrices, type PriceUpdate } from './prices/setPrices';
export {
  buildProductPageClause,
  buildProductSearchFilter,
  COVER_IMAGE_ID,
  PRODUCT_SORT_KEY,
} from './productQueries';
export { resolveNames } from './resolveNames';
export { setBarcodes } from './setBarcodes';
export { insertProductPhotos } from './setProductPhotos';
export { updateProducts } from './updateProducts';

export const catalogModule: ServerModule = { routes: CATALOG_ROUTES };
