import { createStore } from 'zustand';
import type { StockItem } from '@persiana/contracts/stock';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { describeError, isUnreachableError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { createCoalescingRunner } from '../createCoalescingRunner';
import { generateId } from '../generateId';
import { announceChanges } from '../live/changeListeners';

interface Scan {
  commandId: string;
  barcode: string;
}

interface ScanQueueState {
  unsentScans: Scan[];
  /** Why the last refused scan was not counted. */
  refusal: string | null;
  /** A scanned product that is weighed or measured, whose quantity must be typed. */
  itemToMeasure: StockItem | null;
}

/** Sends a count's scans in order. With no connection they wait, and `sendScans` tries again. */
export function createScanQueue(countId: string) {
  const store = createStore<ScanQueueState>(() => ({
    unsentScans: [],
    refusal: null,
    itemToMeasure: null,
  }));

  const sendScans = createCoalescingRunner(async () => {
    for (const scan of store.getState().unsentScans) {
      try {
        const { item, isCounted } = await callApi(stockCountsApi.recordCountScan, {
          countId,
          ...scan,
        });
        if (isCounted) announceChanges(['stockCounts']);
        else store.setState({ itemToMeasure: item });
      } catch (error) {
        if (isUnreachableError(error)) return;
        store.setState({ refusal: describeError(error) });
      }
      store.setState(({ unsentScans }) => ({ unsentScans: unsentScans.slice(1) }));
    }
  });

  function addScan(barcode: string): void {
    store.setState(({ unsentScans }) => ({
      unsentScans: [...unsentScans, { commandId: generateId(), barcode }],
    }));
    void sendScans();
  }

  return { store, addScan, sendScans };
}
