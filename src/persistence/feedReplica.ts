/** A device's copy of a change feed, stored in pages so that a change rewrites only its own page. */
import { attempt } from 'es-toolkit';
import type { RunExclusive } from './exclusiveLock';
import type { KeyValueStorage } from './keyValueStorage';

export interface FeedPage<Value> {
  /** A null value removes the record. */
  changes: [id: string, value: Value | null][];
  cursor: string;
  hasMore: boolean;
  /** A full copy starts with this page, as after the server's database was restored. */
  isReset: boolean;
}

/** A view of the records. Each change produces a new one, so that React can compare them. */
export interface ReplicaView<Value> {
  get(id: string): Value | undefined;
  list(): Value[];
}

export interface FeedReplicaOptions<Value> {
  storage: KeyValueStorage;
  runExclusive: RunExclusive;
  storageKey: string;
  fetchPage(cursor: string | undefined): Promise<FeedPage<Value>>;
  onChange(view: ReplicaView<Value>): void;
}

/** The last two digits of a UUID are random, which spreads records evenly over 256 pages. */
function getPageId(id: string): string {
  return id.slice(-2);
}

export function createFeedReplica<Value>(options: FeedReplicaOptions<Value>) {
  const { storage, runExclusive, storageKey, fetchPage, onChange } = options;
  const cursorKey = `${storageKey}.cursor`;
  const pagePrefix = `${storageKey}.page.`;
  const pages: Record<string, Record<string, Value>> = {};
  const unsavedPageIds = new Set<string>();
  let cursor: string | undefined;

  function publishView(): void {
    onChange({
      get: (id) => pages[getPageId(id)]?.[id],
      list: () => Object.values(pages).flatMap((page) => Object.values(page)),
    });
  }

  function applyChange(id: string, value: Value | null): void {
    const page = (pages[getPageId(id)] ??= {});
    if (value === null) delete page[id];
    else page[id] = value;
    unsavedPageIds.add(getPageId(id));
  }

  /** Loads the stored copy. A damaged one is ignored, so that `pull` downloads everything. */
  async function restore(): Promise<void> {
    const storedCursor = await storage.getItem(cursorKey);
    if (storedCursor === null) return;
    const keys = await storage.listKeys(pagePrefix);
    const records = await storage.getItems(keys);
    const [, storedPages] = attempt(() =>
      keys.map((key, index) => [getPageId(key), JSON.parse(records[index] ?? '')]),
    );
    if (!storedPages) return storage.removeItems([cursorKey, ...keys]);
    Object.assign(pages, Object.fromEntries(storedPages));
    cursor = storedCursor;
    publishView();
  }

  async function pullChanges(): Promise<void> {
    let page: FeedPage<Value> | undefined;
    let staleIds = new Set<string>();
    do {
      page = await fetchPage(page?.cursor ?? cursor);
      if (page.isReset) staleIds = new Set(Object.values(pages).flatMap(Object.keys));
      for (const [id, value] of page.changes) {
        applyChange(id, value);
        staleIds.delete(id);
      }
    } while (page.hasMore);
    for (const id of staleIds) applyChange(id, null);
    const hasChanged = cursor === undefined || unsavedPageIds.size > 0;
    cursor = page.cursor;

    // Another tab may have erased the copy. A cursor stored with only some pages would hide the rest.
    const isStored = (await storage.getItem(cursorKey)) !== null;
    const pageIds = isStored ? [...unsavedPageIds] : Object.keys(pages);
    const records = pageIds.map((pageId): [string, string] => [
      pagePrefix + pageId,
      JSON.stringify(pages[pageId]),
    ]);
    try {
      await storage.setItems([...records, [cursorKey, cursor]]);
      unsavedPageIds.clear();
    } finally {
      // A device with no room for the copy still works from memory.
      if (hasChanged) publishView();
    }
  }

  // The lock keeps a tab from writing older pages over those of another tab.
  return { restore, pull: () => runExclusive(storageKey, pullChanges) };
}
