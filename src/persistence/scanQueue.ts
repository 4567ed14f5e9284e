/** The durable queue of stock-count scans: one record per scan, kept until counted or dismissed. */
import { sortBy } from 'es-toolkit';
import type { StockItem } from '@persiana/contracts/stock';
import type { KeyValueStorage } from './keyValueStorage';

const KEY_PREFIX = 'scanQueue.';

export interface ScanCommand {
  commandId: string;
  countId: string;
  barcode: string;
  scannedAt: string;
}

export type ScanOutcome =
  | { status: 'unsent' | 'counted' }
  | { status: 'refused'; message: string }
  | { status: 'needsQuantity'; item: StockItem };

export type QueuedScan = { command: ScanCommand; userId: string } & ScanOutcome;

interface ScanQueueOptions {
  storage: KeyValueStorage;
  /** Never rejects. */
  send(command: ScanCommand): Promise<ScanOutcome>;
  /** Receives the scans oldest first. */
  onChange(scans: QueuedScan[]): void;
}

export function createScanQueue({ storage, send, onChange }: ScanQueueOptions) {
  const scansByKey = new Map<string, QueuedScan>();
  const getKey = (scan: QueuedScan) => KEY_PREFIX + scan.command.commandId;
  const listScans = () => sortBy([...scansByKey.values()], [(scan) => scan.command.scannedAt]);

  async function restoreScans(): Promise<void> {
    const records = await storage.getItems(await storage.listKeys(KEY_PREFIX));
    for (const text of records.filter((record) => record !== null)) {
      const scan = JSON.parse(text) as QueuedScan;
      scansByKey.set(getKey(scan), scan);
    }
    onChange(listScans());
  }

  function saveScan(scan: QueuedScan): Promise<void> {
    scansByKey.set(getKey(scan), scan);
    onChange(listScans());
    return storage.setItem(getKey(scan), JSON.stringify(scan));
  }

  function removeScans(scans: QueuedScan[]): Promise<void> {
    const keys = scans.map(getKey);
    for (const key of keys) scansByKey.delete(key);
    onChange(listScans());
    return storage.removeItems(keys);
  }

  /** Sends the unsent scans of `userId` in order, and stops at the first that gets no answer. */
  async function sendScans(userId: string): Promise<void> {
    for (const scan of listScans()) {
      if (scan.userId !== userId || scan.status !== 'unsent') continue;
      const outcome = await send(scan.command);
      if (outcome.status === 'unsent') return;
      if (outcome.status === 'counted') await removeScans([scan]);
      else await saveScan({ ...scan, ...outcome });
    }
  }

  return { restoreScans, saveScan, removeScans, sendScans };
}
