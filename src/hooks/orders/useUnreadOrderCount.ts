import { sumBy } from 'es-toolkit';
import { useUnreadOrders } from './useUnreadOrders';

export function useUnreadOrderCount(): number {
  return sumBy(useUnreadOrders()?.counts ?? [], (group) => group.count);
}
