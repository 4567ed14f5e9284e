import type { Topic } from '@persiana/contracts/core/events';
import { customersApi } from '@persiana/contracts/customers';
import { syncApi } from '@persiana/contracts/sync';
import { buildCustomerSearchText } from '@persiana/domain/customers/identifiers';
import type { LotBalance } from '@persiana/domain/stock/lots';
import { runExclusive } from '@/persistence/deviceLock';
import { deviceStorage } from '@/persistence/deviceStorage';
import { createFeedReplica, type FeedPage, type ReplicaView } from '@/persistence/feedReplica';
import { getReplicaKey } from '@/persistence/storedReplicas';
import { useCatalogStore, type CatalogState, type LocalCustomer } from '@/stores/useCatalogStore';
import { callApi } from '../api/callApi';
import { createCoalescingRunner } from '../createCoalescingRunner';
import { subscribeToTopics } from '../live/changeListeners';
import { createCatalogIndex, toLocalVariant, type LocalVariant } from './catalogIndex';

interface Feed<Value> {
  topic: Topic;
  /** The business or the branch whose records it carries. */
  ownerId: string;
  fetchPage(cursor: string | undefined): Promise<FeedPage<Value>>;
  toState(view: ReplicaView<Value>): Partial<CatalogState>;
}

function startFeed<Value>({ topic, ownerId, fetchPage, toState }: Feed<Value>): () => void {
  let isStopped = false;
  const setState = (state: Partial<CatalogState>) => isStopped || useCatalogStore.setState(state);
  const replica = createFeedReplica({
    storage: deviceStorage,
    runExclusive,
    storageKey: getReplicaKey(ownerId, topic),
    fetchPage,
    onChange: (view) => setState(toState(view)),
  });

  const restored = replica.restore();
  const pull = createCoalescingRunner(() =>
    restored.then(replica.pull).catch((error: Error) => void setState({ error })),
  );
  const unsubscribe = subscribeToTopics([topic], pull);
  void pull();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Keeps the catalog, the branch's stock and the customers on the device. Returns the stop function. */
export function startCatalogSync(businessId: string, branchId: string): () => void {
  const stopFunctions = [
    startFeed<LocalVariant>({
      topic: 'catalog',
      ownerId: businessId,
      async fetchPage(cursor) {
        const { items, ...page } = await callApi(syncApi.listCatalogChanges, { cursor });
        return {
          ...page,
          changes: items.map((entry) => [
            entry.variantId,
            entry.isArchived ? null : toLocalVariant(entry),
          ]),
        };
      },
      toState: (view) => ({
        catalog: { ...createCatalogIndex(view.list()), getVariant: view.get },
      }),
    }),
    startFeed<LotBalance[]>({
      topic: 'stock',
      ownerId: branchId,
      async fetchPage(cursor) {
        const { items, ...page } = await callApi(syncApi.listStockChanges, { branchId, cursor });
        return { ...page, changes: items.map(({ variantId, lots }) => [variantId, lots]) };
      },
      toState: (stock) => ({ stock }),
    }),
    startFeed<LocalCustomer>({
      topic: 'customers',
      ownerId: businessId,
      async fetchPage(cursor) {
        const { items, ...page } = await callApi(customersApi.listCustomerChanges, { cursor });
        return {
          ...page,
          changes: items.map((customer) => [
            customer.id,
            { ...customer, searchText: ` ${buildCustomerSearchText(customer)}` },
          ]),
        };
      },
      toState: (customers) => ({ customers }),
    }),
  ];
  return () => {
    for (const stop of stopFunctions) stop();
    useCatalogStore.setState(useCatalogStore.getInitialState());
  };
}
