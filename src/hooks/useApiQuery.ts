/** The cached read of every screen: stored on the device, and refreshed by the contract's topics. */
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import {
  listPathParameters,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@persiana/contracts/core/endpoint';
import type { Page } from '@persiana/contracts/core/paging';
import { ApiError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useSessionStore } from '@/stores/useSessionStore';

/** The pause in typing after which a search is sent. */
export const SEARCH_DEBOUNCE_MS = 150;

export interface ApiQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  /** When `data` was fetched, if it could not be refreshed since. Otherwise null. */
  staleSince: number | null;
  isFetching: boolean;
  refetch(): void;
}

export interface ListQuery<Item> extends ApiQuery<Item[]> {
  hasMore?: boolean;
  loadMore?(): void;
}

interface QueryOptions {
  enabled?: boolean;
  /** Whether the result is stored on the device. By default, see `isPersistedByDefault`. */
  isPersisted?: boolean;
  /** For a screen that has no event stream. */
  pollIntervalMs?: number;
}

/** Searches and single records are unbounded in number, so they are cached in memory only. */
function isPersistedByDefault(endpoint: Endpoint, input: Record<string, unknown>): boolean {
  return endpoint.method === 'GET' && !input.search && listPathParameters(endpoint).length === 0;
}

function useCommonOptions(
  endpoint: Endpoint,
  input: Record<string, unknown>,
  {
    enabled = true,
    isPersisted = isPersistedByDefault(endpoint, input),
    pollIntervalMs,
  }: QueryOptions,
) {
  const userId = useSessionStore((state) => state.session?.user.id);
  return {
    queryKey: [userId, endpoint.path, input],
    meta: { topics: endpoint.topics ?? [], isPersisted },
    enabled: enabled && userId !== undefined,
    refetchInterval: pollIntervalMs,
    subscribed: useIsFocused(),
  };
}

function useQueryState<Data>(
  query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isFetching'> & { refetch(): unknown },
  data: Data | undefined,
): ApiQuery<Data> {
  const { error, dataUpdatedAt, isFetching } = query;
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isRevoked = error instanceof ApiError && (error.status === 403 || error.status === 404);
  const isStale = dataUpdatedAt > 0 && (error !== null || !isOnline);
  return {
    data: isRevoked ? undefined : data,
    error,
    staleSince: isStale ? dataUpdatedAt : null,
    isFetching,
    refetch: () => void query.refetch(),
  };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  queryOptions: QueryOptions = {},
): ApiQuery<OutputOf<E>> {
  const query = useQuery<OutputOf<E>>({
    ...useCommonOptions(endpoint, input, queryOptions),
    queryFn: () => callApi(endpoint, input),
  });
  return useQueryState<OutputOf<E>>(query, query.data);
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

/** As `useApiQuery`, for an endpoint that returns pages. The list stays up while a filter changes. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  queryOptions: QueryOptions = {},
): ListQuery<ItemOf<E>> {
  const options = useCommonOptions(endpoint, input, queryOptions);
  const query = useInfiniteQuery({
    ...options,
    queryKey: [...options.queryKey, 'pages'],
    queryFn: async ({ pageParam: cursor }) =>
      (await callApi(endpoint, { ...input, cursor })) as Page<ItemOf<E>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    ...useQueryState(query, items),
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
