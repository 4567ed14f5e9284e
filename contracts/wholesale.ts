import { affiliationEndpoints } from './affiliations';
import { supplierCatalogEndpoints } from './supplierCatalog';
import { supplierOrderEndpoints } from './supplierOrders';

export const wholesaleApi = {
  ...affiliationEndpoints,
  ...supplierCatalogEndpoints,
  ...supplierOrderEndpoints,
};
