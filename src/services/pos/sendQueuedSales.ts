import { noop } from 'es-toolkit';
import type { QueuedSale } from '@/persistence/saleQueue';
import { useSessionStore } from '@/stores/useSessionStore';
import { createCoalescingRunner } from '../createCoalescingRunner';
import { subscribeToTopics } from '../live/changeListeners';
import { saleQueue } from './deviceSaleQueue';

const RETRY_INTERVAL_MS = 15_000;

const isOwnSale = (sale: QueuedSale) => sale.userId === useSessionStore.getState().session?.user.id;

/** Sends the signed-in user's queue, and resolves with how many of their sales are still in it. */
export async function sendQueuedSales(): Promise<number> {
  const { sales } = await saleQueue.flush(isOwnSale);
  return sales.filter(isOwnSale).length;
}

/** Sends the queue now, on every reconnect, and periodically. Returns the function that stops it. */
export function startSendingQueuedSales(): () => void {
  const send = createCoalescingRunner(() => sendQueuedSales().then(noop, console.warn));
  const timer = setInterval(send, RETRY_INTERVAL_MS);
  const unsubscribe = subscribeToTopics(['offlineSales'], send);
  void send();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
