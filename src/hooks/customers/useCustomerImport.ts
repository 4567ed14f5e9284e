import { chunk } from 'es-toolkit';
import { useState } from 'react';
import {
  CUSTOMER_IMPORT_BATCH_SIZE,
  customerImportApi,
  type CustomerImportResult,
  type ImportedCustomer,
} from '@persiana/contracts/customerImport';
import { describeError } from '@/services/api/ApiError';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';

/** Sends customers batch by batch. Running it again after a failure duplicates nothing. */
export function useCustomerImport() {
  const importBatch = useSendCommand(customerImportApi.importCustomers);
  const [fraction, setFraction] = useState(0);
  const [results, setResults] = useState<CustomerImportResult[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { run, isPending } = useAction(async (customers: ImportedCustomer[]) => {
    const batches = chunk(customers, CUSTOMER_IMPORT_BATCH_SIZE);
    const batchResults: CustomerImportResult[] = [];
    setErrorMessage(null);
    try {
      for (const batch of batches) {
        setFraction(batchResults.length / batches.length);
        batchResults.push(await importBatch({ customers: batch }));
      }
      setResults(batchResults);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });

  return { importCustomers: run, isPending, fraction, results, errorMessage };
}
