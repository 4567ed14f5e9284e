import type { ServerModule } from '../../serverModule';
import { CATALOG_ROUTES } from './routes';

export { attachCatalogData, type CatalogLine } from './attachCatalogData';
export { createRetailPriceList } from './createRetailPriceList';
export { insertProducts } from './insertProducts';
export { insertVariants } from './insertVariants';
export { listPriceListRules } from './prices/listPriceListRules';
export { listPricesInForce } from './prices/listPricesInForce';
export { setPrices } from './prices/setPrices';
export { setBarcodes } from './setBarcodes';
export { updateProducts } from './updateProducts';

export const catalogModule: ServerModule = { routes: CATALOG_ROUTES };
