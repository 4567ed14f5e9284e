import { chunk } from 'es-toolkit';
import { useState } from 'react';
import {
  CUSTOMER_IMPORT_BATCH_SIZE,
  customerImportApi,
  type CustomerImportResult,
  type ImportedCustomer,
} from '@persiana/contracts/customerImport';
import { describeError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { generateId } from '@/services/generateId';
import { announceChanges } from '@/services/live/changeListeners';
import { useAction } from '../useAction';

/** Sends customers batch by batch. Running it again after a failure duplicates nothing. */
export function useCustomerImport() {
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
        const command = { commandId: generateId(), customers: batch };
        batchResults.push(await callApi(customerImportApi.importCustomers, command));
      }
      setResults(batchResults);
      announceChanges();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });

  return { importCustomers: run, isPending, fraction, results, errorMessage };
}
