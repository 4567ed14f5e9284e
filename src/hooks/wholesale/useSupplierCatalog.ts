import { useState } from 'react';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

export type SupplierCatalog = ReturnType<typeof useSupplierCatalog>;

export function useSupplierCatalog(affiliationId: string) {
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const filter = { search: useDebouncedValue(searchText), categoryId: categoryId ?? undefined };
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
