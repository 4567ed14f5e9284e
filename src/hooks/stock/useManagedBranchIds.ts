import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import { useWorkspace } from '../useWorkspace';

/** The branches whose stock the user may change. */
export function useManagedBranchIds(): string[] {
  return listPermittedBranchIds(useWorkspace().branches, 'stock.manage');
}
