import { useEffect } from 'react';
import { createCoalescingRunner } from '@/services/createCoalescingRunner';
import { subscribeToTopics } from '@/services/live/changeListeners';
import { notifyStockAlerts } from '@/services/stock/notifyStockAlerts';
import { usePermission, useWorkspace } from '../useWorkspace';

/** Notifies managers of stock alerts. A reconnect also announces the topic, which covers start-up. */
export function useStockNotifications(): void {
  const userId = useWorkspace().user.id;
  const canManage = usePermission('stock.manage');
  useEffect(() => {
    if (!canManage) return;
    return subscribeToTopics(
      ['stockAlerts'],
      createCoalescingRunner(() => notifyStockAlerts(userId)),
    );
  }, [canManage, userId]);
}
