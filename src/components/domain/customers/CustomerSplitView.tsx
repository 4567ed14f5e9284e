/** A list of customers whose profile opens beside it on a computer, and as a screen on a phone. */
import type { ReactNode } from 'react';
import { customersApi } from '@persiana/contracts/customers';
import { QueryView, SplitView } from '@/components/ui';
import type { CustomerSelection } from '@/hooks/customers/useCustomerSelection';
import { useApiQuery } from '@/hooks/useApiQuery';
import { CustomerProfileView } from './CustomerProfileView';

interface CustomerSplitViewProps {
  selection: CustomerSelection;
  children: ReactNode;
}

export function CustomerSplitView({ selection, children }: CustomerSplitViewProps) {
  const { selectedId, closeCustomer } = selection;
  const query = useApiQuery(
    customersApi.getCustomer,
    { customerId: selectedId ?? '' },
    { enabled: selectedId !== null },
  );
  return (
    <SplitView
      detailTitle={query.data?.name ?? ''}
      onCloseDetail={closeCustomer}
      detail={
        selectedId && (
          <QueryView query={query}>
            {(customer) => <CustomerProfileView key={customer.id} customer={customer} />}
          </QueryView>
        )
      }
    >
      {children}
    </SplitView>
  );
}
