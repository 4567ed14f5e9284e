import { sum } from 'es-toolkit';
import { accountsApi } from '@persiana/contracts/accounts';
import { useApiQuery } from '../useApiQuery';

/** Undefined until it has loaded. */
export function useDebtSummary() {
  const amounts = useApiQuery(accountsApi.getDebtSummary, {}).data?.amounts;
  if (!amounts) return undefined;
  const total = sum(Object.values(amounts));
  return { amounts, total, overdueTotal: total - (amounts.current ?? 0) };
}
