import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { areNotificationsAllowed, notifyUser } from '@/services/notifications/notifications';
import type { UserNotification } from '@/services/notifications/userNotification';
import { showToast } from '@/stores/useFeedbackStore';
import { useUnreadOrders } from './useUnreadOrders';

async function announceOrder(notification: UserNotification): Promise<void> {
  if (await areNotificationsAllowed()) await notifyUser(notification);
  else showToast(notification.title);
}

/** Notifies each order that arrives, or that its shopper acts on, while the app is running. */
export function useOrderNotifications(): void {
  const { t } = useTranslation('orders');
  const unread = useUnreadOrders();
  // Null until the first result, cached or fetched, whose orders are not announced.
  const lastActivityAt = useRef<string | null>(null);

  useEffect(() => {
    if (!unread) return;
    const { latest } = unread;
    lastActivityAt.current ??= latest?.activityAt ?? '';
    if (!latest || latest.activityAt <= lastActivityAt.current) return;
    lastActivityAt.current = latest.activityAt;

    const isNew = latest.status === 'new' && !latest.hasWithdrawal && !latest.isPaid;
    void announceOrder({
      title: t(isNew ? 'notification.created' : 'notification.updated', { number: latest.number }),
      body: `${latest.contact.name} · ${SALE_CHANNEL_LABELS[latest.channel]}`,
      href: `/orders/${latest.id}`,
    });
  }, [unread, t]);
}
