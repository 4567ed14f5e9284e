import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { deviceStorage } from '@/persistence/deviceStorage';
import { isRefusal } from '@/persistence/saleQueue';
import { createScanQueue, type ScanCommand, type ScanOutcome } from '@/persistence/scanQueue';
import { useScanQueueStore } from '@/stores/useScanQueueStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { ApiError, describeError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { createCoalescingRunner } from '../createCoalescingRunner';
import { generateId } from '../generateId';
import { announceChanges, subscribeToTopics } from '../live/changeListeners';
import { getCorrectedTime } from '../pos/serverClock';

const RETRY_INTERVAL_MS = 15_000;

async function sendScan(command: ScanCommand): Promise<ScanOutcome> {
  try {
    const { item, isCounted } = await callApi(stockCountsApi.recordCountScan, command);
    if (!isCounted) return { status: 'needsQuantity', item };
    announceChanges(['stockCounts']);
    return { status: 'counted' };
  } catch (error) {
    const isRefused = error instanceof ApiError && isRefusal(error);
    return isRefused ? { status: 'refused', message: describeError(error) } : { status: 'unsent' };
  }
}

export const scanQueue = createScanQueue({
  storage: deviceStorage,
  send: sendScan,
  onChange: (scans) => useScanQueueStore.setState({ scans }),
});

const sendOwnScans = createCoalescingRunner(async () => {
  const userId = useSessionStore.getState().session?.user.id;
  if (userId) await scanQueue.sendScans(userId).catch(console.warn);
});

export async function queueScan(userId: string, countId: string, barcode: string): Promise<void> {
  const scannedAt = getCorrectedTime().toISOString();
  const command = { commandId: generateId(), countId, barcode, scannedAt };
  // A device with no room for the record still sends the scan from memory.
  await scanQueue.saveScan({ command, userId, status: 'unsent' }).catch(console.warn);
  await sendOwnScans();
}

/** Sends stored scans now, on every reconnect, and periodically. Returns the function that stops it. */
export function startSendingQueuedScans(): () => void {
  const timer = setInterval(sendOwnScans, RETRY_INTERVAL_MS);
  const unsubscribe = subscribeToTopics(['stockCounts'], sendOwnScans);
  scanQueue.restoreScans().then(sendOwnScans, console.warn);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
