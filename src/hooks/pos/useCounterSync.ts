import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { syncApi } from '@persiana/contracts/sync';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { buildSearchText } from '@persiana/domain/text/search';
import { callApi } from '@/services/api/callApi';
import { createCoalescingRunner } from '@/services/createCoalescingRunner';
import { subscribeToTopics } from '@/services/live/changeListeners';
import { useCatalogStore, type SearchableEntry } from '@/stores/useCatalogStore';
import { useWorkspace } from '../useWorkspace';

function startCatalogSync(): () => void {
  const entriesById = new Map<string, SearchableEntry>();
  let cursor: string | undefined;
  useCatalogStore.setState({ entries: null });

  const pullChanges = createCoalescingRunner(async () => {
    for (let hasMore = true; hasMore;) {
      const page = await callApi(syncApi.listCatalogChanges, { cursor });
      ({ cursor, hasMore } = page);
      for (const entry of page.items) {
        const name = formatVariantName(entry.productName, entry.attrs);
        const searchText = buildSearchText([name, entry.sku, entry.barcode]);
        if (entry.isArchived) entriesById.delete(entry.variantId);
        else entriesById.set(entry.variantId, { ...entry, name, searchText });
      }
    }
    useCatalogStore.setState({ entries: [...entriesById.values()] });
  });
  pullChanges().catch(noop);
  return subscribeToTopics(['catalog'], () => pullChanges().catch(noop));
}

/** Keeps what the counter needs on this device, from whichever screen is open. */
export function useCounterSync(): void {
  const { business } = useWorkspace();
  useEffect(() => startCatalogSync(), [business.id]);
}
