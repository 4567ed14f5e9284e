import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { Topic } from '@persiana/contracts/core/events';
import { deviceStorage } from '@/persistence/deviceStorage';
import { createCoalescingRunner } from '../createCoalescingRunner';

const STORAGE_PREFIX = 'query';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; isPersisted: boolean };
  }
}

const persister = createQueryPersister({
  storage: {
    ...deviceStorage,
    async entries() {
      const keys = await deviceStorage.listKeys(STORAGE_PREFIX);
      const values = await deviceStorage.getItems(keys);
      return keys.map((key, index): [string, string] => [key, values[index] ?? '']);
    },
  },
  prefix: STORAGE_PREFIX,
  maxAge: MAX_AGE_MS,
  buster: Constants.expoConfig?.version,
  filters: { predicate: (query) => query.meta?.isPersisted === true },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // callApi owns the retry, and decides for itself whether the server is reachable.
    queries: { retry: false, networkMode: 'always', persister: persister.persisterFn },
  },
});

export const purgeExpiredQueries = persister.persisterGc;

/** Forgets every cached read, in memory and on the device. */
export async function clearQueryCache(): Promise<void> {
  await deviceStorage.removeItems(await deviceStorage.listKeys(STORAGE_PREFIX));
  void queryClient.resetQueries();
}

const changedTopics = new Set<Topic>();

const refetchChangedQueries = createCoalescingRunner(async () => {
  const topics = new Set(changedTopics);
  changedTopics.clear();
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: (query) => query.meta?.topics.some((topic) => topics.has(topic)) === true,
  };
  // A first fetch that is still in flight may have read the data before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
});

export function invalidateTopics(topics: readonly Topic[]): Promise<void> {
  for (const topic of topics) changedTopics.add(topic);
  return refetchChangedQueries();
}
