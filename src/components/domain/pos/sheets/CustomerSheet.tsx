import { sortBy } from 'es-toolkit';
import { normalizeCustomerSearch } from '@persiana/domain/customers/identifiers';
import { createWordMatcher } from '@/services/pos/wordSearch';
import { updateCart } from '@/stores/useCartStore';
import { useCatalogStore } from '@/stores/useCatalogStore';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import type { CounterSheetProps } from '../counterProps';

const MAX_OFFLINE_MATCHES = 50;

function searchLocalCustomers(text: string) {
  const isMatch = createWordMatcher(normalizeCustomerSearch(text));
  const customers = useCatalogStore.getState().customers?.list() ?? [];
  const matches = customers.filter((customer) => !customer.isArchived && isMatch(customer));
  return sortBy(matches, ['searchText']).slice(0, MAX_OFFLINE_MATCHES);
}

export function CustomerSheet({ onClose }: CounterSheetProps) {
  function selectCustomer(customerId: string | null): void {
    updateCart({ customerId, priceListId: null });
    onClose();
  }

  return (
    <CustomerPickerSheet
      searchOffline={searchLocalCustomers}
      onPick={({ id }) => selectCustomer(id)}
      onPickFinalConsumer={() => selectCustomer(null)}
      onClose={onClose}
    />
  );
}
