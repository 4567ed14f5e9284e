/** The durable queue of stock-count entries: one record each, kept until counted or dismissed. */
import { sortBy } from 'es-toolkit';
import type { StockItem } from '@persiana/contracts/stock';
import type { CountEntryCommand } from '@persiana/contracts/stockCounts';
import type { KeyValueStorage } from './keyValueStorage';

const KEY_PREFIX = 'countQueue.';

export type EntryOutcome =
  { status: 'unsent' | 'counted' } | { status: 'refused'; message: string };

export type QueuedEntry = EntryOutcome & {
  command: Required<CountEntryCommand>;
  userId: string;
  item: Pick<StockItem, 'name' | 'unit'>;
};

interface CountQueueOptions {
  storage: KeyValueStorage;
  /** Never rejects. */
  send(command: CountEntryCommand): Promise<EntryOutcome>;
  /** Receives the entries oldest first. */
  onChange(entries: QueuedEntry[]): void;
}

export function createCountQueue({ storage, send, onChange }: CountQueueOptions) {
  const entriesByKey = new Map<string, QueuedEntry>();
  const getKey = (entry: QueuedEntry) => KEY_PREFIX + entry.command.commandId;
  const listEntries = () =>
    sortBy([...entriesByKey.values()], [(entry) => entry.command.countedAt]);

  async function restoreEntries(): Promise<void> {
    const records = await storage.getItems(await storage.listKeys(KEY_PREFIX));
    for (const text of records.filter((record) => record !== null)) {
      const entry = JSON.parse(text) as QueuedEntry;
      entriesByKey.set(getKey(entry), entry);
    }
    onChange(listEntries());
  }

  function saveEntry(entry: QueuedEntry): Promise<void> {
    entriesByKey.set(getKey(entry), entry);
    onChange(listEntries());
    return storage.setItem(getKey(entry), JSON.stringify(entry));
  }

  function removeEntries(entries: QueuedEntry[]): Promise<void> {
    const keys = entries.map(getKey);
    for (const key of keys) entriesByKey.delete(key);
    onChange(listEntries());
    return storage.removeItems(keys);
  }

  /** Sends the unsent entries of `userId` in order, and stops at the first that gets no answer. */
  async function sendEntries(userId: string): Promise<void> {
    for (const entry of listEntries()) {
      if (entry.userId !== userId || entry.status !== 'unsent') continue;
      const outcome = await send(entry.command);
      if (outcome.status === 'unsent') return;
      if (outcome.status === 'counted') await removeEntries([entry]);
      else await saveEntry({ ...entry, ...outcome });
    }
  }

  return { restoreEntries, saveEntry, removeEntries, sendEntries };
}
