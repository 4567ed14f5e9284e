import { noop } from 'es-toolkit';
import type { QueuedSale } from '@/persistence/saleQueue';
import { useSessionStore } from '@/stores/useSessionStore';
import { createCoalescingRunner } from '../createCoalescingRunner';
import { scheduleRetries } from '../live/scheduleRetries';
import { saleQueue } from './deviceSaleQueue';

const isOwnSale = (sale: QueuedSale) => sale.userId === useSessionStore.getState().session?.user.id;

/** Sends the signed-in user's queue, and resolves with how many of their sales are still in it. */
export async function sendQueuedSales(): Promise<number> {
  const { sales } = await saleQueue.flush(isOwnSale);
  return sales.filter(isOwnSale).length;
}

/** Sends the queue now, on every reconnect, and periodically. Returns the function that stops it. */
export function startSendingQueuedSales(): () => void {
  const send = createCoalescingRunner(() => sendQueuedSales().then(noop, console.warn));
  void send();
  return scheduleRetries('offlineSales', send);
}
