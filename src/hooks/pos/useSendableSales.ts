import { listPermittedBranchIds } from '@persiana/domain/access/permissions';
import type { QueuedSale } from '@/persistence/saleQueue';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { useWorkspace } from '../useWorkspace';

/** The queued sales that the user may see and send: their own, and any at a branch they manage. */
export function useSendableSales() {
  const { user, branches } = useWorkspace();
  const queuedSales = useSaleQueueStore((state) => state.sales);
  const managedBranchIds = listPermittedBranchIds(branches, 'sales.override');
  const isSendable = ({ userId, command }: QueuedSale) =>
    userId === user.id || managedBranchIds.includes(command.branchId);
  const sales = queuedSales.filter(isSendable).map((sale) => ({ ...sale, id: sale.receipt.id }));
  return { sales, isSendable, otherCount: queuedSales.length - sales.length };
}
