import { customersApi } from '@persiana/contracts/customers';
import { FINAL_CONSUMER, type Buyer } from '@persiana/domain/documents/document';
import { useApiQuery } from '../useApiQuery';

/** The buyer that a document issued now would name. Undefined while the customer is loading. */
export function useBuyer(customerId: string | null): Buyer | undefined {
  const { data } = useApiQuery(
    customersApi.getCustomer,
    { customerId: customerId ?? '' },
    { enabled: customerId !== null },
  );
  return customerId === null ? FINAL_CONSUMER : data;
}
