import { HOUR_MS } from '@portal/contract/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { isPrefetchedQuery } from '../api/prefetched-queries';
import { isStartupQuery } from '../api/query-keys';
import type { Clock } from '../ports/clock';
import type { AccountStorage } from './account-storage';

export const CACHE_VALUE_NAME = 'response-cache';

// Increase it when a persisted response changes shape. The old cache is then fetched again.
export const CACHE_VERSION = '2';

// Under 1 MB after encryption and base64. Android cannot read a value of about 2 MB or more.
const MAX_CACHE_BYTES = 700_000;
const MAX_PERSISTED_PAGE_COUNT = 6;
const RELATIVE_DATA_LIFETIME_MS = 72 * HOUR_MS;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export interface CacheStorage {
  storage: AccountStorage;
  clock: Clock;
  isOutdated: (queryHash: string) => boolean;
}

/** Offline, the app cannot learn of a revocation, so a relative's data has a limited lifetime. */
export function isExpiredRelativeData(
  { meta, state }: Pick<PersistedQuery, 'meta' | 'state'>,
  now: Date,
): boolean {
  return (
    meta?.isRelativeData === true &&
    state.data !== undefined &&
    now.getTime() - state.dataUpdatedAt > RELATIVE_DATA_LIFETIME_MS
  );
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

function limitPageCount(data: unknown): unknown {
  if (!(data instanceof Object && 'pageParams' in data)) return data;

  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Keeps the data of a query whose last refetch failed, without the error. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: limitPageCount(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function getPriority({ queryKey }: PersistedQuery): number {
  if (isStartupQuery(queryKey)) return 2;
  return isPrefetchedQuery(queryKey) ? 1 : 0;
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const priorityOrder = getPriority(second) - getPriority(first);
  return priorityOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps every prefetched query, and by priority the others that fit in `MAX_CACHE_BYTES`. */
function serializeCache(cache: PersistedClient, isOutdated: CacheStorage['isOutdated']): string {
  // Checked at this point, because a throttled save holds an earlier snapshot of the cache.
  const currentQueries = cache.clientState.queries.filter(
    ({ queryHash }) => !isOutdated(queryHash),
  );
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const query of currentQueries.map(compactQuery).sort(compareByPriority)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes && !isPrefetchedQuery(query.queryKey)) continue;

    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

function deserializeCache(text: string, now: Date): PersistedClient {
  const cache = JSON.parse(text) as PersistedClient;
  const queries = cache.clientState.queries.filter((query) => !isExpiredRelativeData(query, now));

  return { ...cache, clientState: { mutations: [], queries } };
}

export function createPersistOptions({
  storage,
  clock,
  isOutdated,
}: CacheStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: CACHE_VALUE_NAME,
      serialize: (cache) => serializeCache(cache, isOutdated),
      deserialize: (text) => deserializeCache(text, clock.now()),
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

/** A persister saves at most once a second, so this uses a new one. */
export function saveCacheImmediately(
  queryClient: QueryClient,
  cacheStorage: CacheStorage,
): Promise<void> {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(cacheStorage) });
}
