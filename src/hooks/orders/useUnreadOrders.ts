import { ordersApi } from '@persiana/contracts/orders';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';

/** Undefined while loading, and for a role that has no inbox. */
export function useUnreadOrders() {
  const enabled = usePermission('orders.manage');
  const { data } = useApiQuery(ordersApi.countUnreadOrders, {}, { enabled });
  return enabled ? data : undefined;
}
