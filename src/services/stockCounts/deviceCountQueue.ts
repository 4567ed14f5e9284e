import type { StockItem } from '@persiana/contracts/stock';
import { stockCountsApi, type CountEntryCommand } from '@persiana/contracts/stockCounts';
import { createCountQueue, type EntryOutcome } from '@/persistence/countQueue';
import { deviceStorage } from '@/persistence/deviceStorage';
import { isRefusal } from '@/persistence/saleQueue';
import { useCountQueueStore } from '@/stores/useCountQueueStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { ApiError, describeError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { createCoalescingRunner } from '../createCoalescingRunner';
import { generateId } from '../generateId';
import { announceChanges } from '../live/changeListeners';
import { scheduleRetries } from '../live/scheduleRetries';
import { sendQueuedSales } from '../pos/sendQueuedSales';
import { getCorrectedTime } from '../pos/serverClock';

async function sendEntry(command: CountEntryCommand): Promise<EntryOutcome> {
  try {
    await callApi(stockCountsApi.recordCountedQuantity, command);
    announceChanges(['stockCounts']);
    return { status: 'counted' };
  } catch (error) {
    const isRefused = error instanceof ApiError && isRefusal(error);
    return isRefused ? { status: 'refused', message: describeError(error) } : { status: 'unsent' };
  }
}

export const countQueue = createCountQueue({
  storage: deviceStorage,
  send: sendEntry,
  onChange: (entries) => useCountQueueStore.setState({ entries }),
});

async function sendOwnEntries(): Promise<void> {
  const userId = useSessionStore.getState().session?.user.id;
  if (!userId || useCountQueueStore.getState().entries.length === 0) return;
  // Otherwise a sale that is still queued would show as a shortfall until the count is submitted.
  await sendQueuedSales();
  await countQueue.sendEntries(userId);
}

const requestSend = createCoalescingRunner(() => sendOwnEntries().catch(console.warn));

export async function queueCountEntry(
  userId: string,
  { variantId, name, unit }: StockItem,
  entry: Pick<CountEntryCommand, 'countId' | 'mode' | 'quantity'>,
): Promise<void> {
  const countedAt = getCorrectedTime().toISOString();
  const command = { ...entry, commandId: generateId(), variantId, countedAt };
  // A device with no room for the record still sends the entry from memory.
  await countQueue
    .saveEntry({ command, userId, item: { name, unit }, status: 'unsent' })
    .catch(console.warn);
  await requestSend();
}

/** Sends stored entries now, on every reconnect, and periodically. Returns the stop function. */
export function startSendingCountEntries(): () => void {
  countQueue.restoreEntries().then(requestSend, console.warn);
  return scheduleRetries('stockCounts', requestSend);
}
