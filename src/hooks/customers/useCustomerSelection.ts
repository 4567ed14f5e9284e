import { router } from 'expo-router';
import { useState } from 'react';
import { useIsWide } from '../useIsWide';

export type CustomerSelection = ReturnType<typeof useCustomerSelection>;

export function useCustomerSelection() {
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return {
    selectedId: isWide ? selectedId : null,
    openCustomer: ({ id }: { id: string }) =>
      isWide ? setSelectedId(id) : router.push(`/customers/${id}`),
    closeCustomer: () => setSelectedId(null),
  };
}
