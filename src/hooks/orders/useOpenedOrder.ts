import { useIsFocused } from 'expo-router';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { ordersApi } from '@persiana/contracts/orders';
import { useApiQuery } from '@/hooks/useApiQuery';
import { callApi } from '@/services/api/callApi';

/** Reads an order, and marks it as read while it is on screen. */
export function useOpenedOrder(orderId: string) {
  const query = useApiQuery(ordersApi.getOrder, { orderId });
  const isFocused = useIsFocused();
  const isUnread = query.data?.isUnread;
  useEffect(() => {
    // If this fails the order only stays unread, which needs no message.
    if (isUnread && isFocused) callApi(ordersApi.markOrderRead, { orderId }).catch(noop);
  }, [orderId, isUnread, isFocused]);
  return query;
}
