import type { OutputOf } from '@persiana/contracts/core/endpoint';
import { productsApi } from '@persiana/contracts/products';
import { useApiQuery } from '../useApiQuery';

export const GROUP_KINDS = [
  { kind: 'category', idField: 'categoryId', listName: 'categories' },
  { kind: 'brand', idField: 'brandId', listName: 'brands' },
  { kind: 'supplier', idField: 'supplierId', listName: 'suppliers' },
] as const;

const NO_GROUPS = { categories: [], brands: [], suppliers: [] };

/** Categories, brands and suppliers. Empty until they have loaded. */
export function useProductGroups(): OutputOf<typeof productsApi.listProductGroups> {
  return useApiQuery(productsApi.listProductGroups, {}).data ?? NO_GROUPS;
}
