import { refundsApi } from '@persiana/contracts/refunds';
import { parseSaleCode } from '@persiana/domain/sales/saleCode';
import { useApiQuery } from '../useApiQuery';
import { useWorkspace } from '../useWorkspace';

/** The sale, of any branch, whose receipt has the code in `text`. Any other text makes no request. */
export function useReturnableSale(text: string) {
  const { branch } = useWorkspace();
  const code = parseSaleCode(text) ?? '';
  return useApiQuery(
    refundsApi.getReturnableSale,
    { code, branchId: branch.id },
    { enabled: code !== '' },
  );
}
