import { useState } from 'react';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

export type SupplierCatalog = ReturnType<typeof useSupplierCatalog>;

export function useSupplierCatalog(affiliationId: string) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  return {
    supplier: useApiQuery(wholesaleApi.getAffiliatedSupplier, { affiliationId }).data,
    query: usePagedQuery(wholesaleApi.listSupplierCatalog, { affiliationId, search }),
    searchText,
    setSearchText,
  };
}
