import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { SEARCH_DEBOUNCE_MS, useApiQuery, usePagedQuery } from '../useApiQuery';

export type SupplierCatalog = ReturnType<typeof useSupplierCatalog>;

export function useSupplierCatalog(affiliationId: string) {
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const filter = { search, categoryId: categoryId ?? undefined };
  const supplier = useApiQuery(wholesaleApi.getAffiliatedSupplier, { affiliationId });
  const categories = useApiQuery(wholesaleApi.listSupplierCategories, { affiliationId });
  const count = useApiQuery(wholesaleApi.countSupplierProducts, { affiliationId, ...filter });
  return {
    query: usePagedQuery(wholesaleApi.listSupplierCatalog, { affiliationId, ...filter }),
    supplier: supplier.data,
    categories: categories.data?.items ?? [],
    productCount: count.data?.productCount ?? 0,
    filter,
    searchText,
    setSearchText,
    categoryId,
    setCategoryId,
  };
}
