import type { ApiClient } from '@portal/contract/api-client';
import { SECOND_MS } from '@portal/contract/durations';
import { hasErrorCode } from '@portal/contract/errors';
import type { Page } from '@portal/contract/pagination';
import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import {
  hashKey,
  QueryCache,
  QueryClient,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { saveCacheImmediately, type CacheStorage } from '../offline/cache-persister';
import { SerialExecutor } from '../offline/serial-executor';
import type { CacheUpdate } from './cache-updates';
import { isAffectedQuery, listQueryTopics, type DataChange } from './data-changes';
import { buildPrefetchedQuery, isPrefetchedQuery, PREFETCHED_ROUTES } from './prefetched-queries';
import {
  buildQueryKey,
  getQueryProfileId,
  isDownloadQuery,
  isRouteQuery,
  isStartupQuery,
} from './query-keys';
import { refetchCachedQuery } from './refetch-cached-query';

const STALE_TIME_MS = 30 * SECOND_MS;

// A write and its live event, or the events of one import, then cause one refetch.
const BACKGROUND_REFETCH_DELAY_MS = 500;

interface AccountCacheDependencies extends Pick<CacheStorage, 'storage' | 'clock'> {
  api: ApiClient;
}

/**
 * The query cache of one session. After the app learns of a change, from its own write, a live event
 * or a 404, each query that the change can affect is either updated or outdated.
 *
 * Outdated data leaves the persisted cache at once and is given to no new reader. A mounted screen
 * keeps it only while its refetch is in flight.
 */
export class AccountCache {
  readonly queryClient: QueryClient;
  readonly cacheStorage: CacheStorage;
  readonly #api: ApiClient;
  readonly #outdatedQueryHashes = new Set<string>();
  readonly #backgroundRefetches = new SerialExecutor();
  readonly #prefetches = new SerialExecutor();
  #backgroundRefetchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor({ api, storage, clock }: AccountCacheDependencies) {
    const createdAt = Date.now();

    this.#api = api;
    this.cacheStorage = { storage, clock, isOutdated: (queryHash) => this.isOutdated(queryHash) };
    this.queryClient = new QueryClient({
      queryCache: new QueryCache({
        onSuccess: (_data, { queryHash }) => this.#outdatedQueryHashes.delete(queryHash),
        onError: (error, query) => this.#handleQueryError(error, query as Query),
      }),
      defaultOptions: {
        queries: {
          staleTime: STALE_TIME_MS,
          // useLiveUpdates invalidates restored data once its socket is ready, so it is fetched once.
          refetchOnMount: ({ state }) => state.isInvalidated || state.dataUpdatedAt >= createdAt,
          // A query that is removed from memory is also removed from the persisted cache.
          gcTime: Infinity,
          // A failed request shows cached data or an error at once. useLiveUpdates refetches it.
          networkMode: 'always',
          retry: false,
        },
      },
    });
  }

  isOutdated(queryHash: string): boolean {
    return this.#outdatedQueryHashes.has(queryHash);
  }

  /** Returns undefined for a response that is outdated or not cached. */
  findResponse<Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
  ): RouteOutput<Route> | undefined {
    const queryKey = buildQueryKey(route, input);
    return this.isOutdated(hashKey(queryKey)) ? undefined : this.queryClient.getQueryData(queryKey);
  }

  /** Finds a record in the cached pages of `listRoute`, so that a listed record opens offline too. */
  findListItem<Item extends { id: string }>(
    listRoute: RouteDefinition,
    profileId: string,
    itemId: string,
  ): Item | undefined {
    return this.queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({
        queryKey: [profileId, listRoute.path],
        predicate: ({ queryHash }) => !this.isOutdated(queryHash),
      })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.items)
      .find((item) => item.id === itemId);
  }

  /** Resolves when the mounted queries that `change` affects have been refetched or have failed. */
  applyChange(change: DataChange, updates: CacheUpdate[] = []): Promise<void> {
    for (const update of updates) {
      if (update.isReplacement) this.#outdatedQueryHashes.delete(hashKey(update.queryKey));
      this.queryClient.setQueryData(update.queryKey, (data: unknown) => update.updateData(data));
    }

    const updatedHashes = updates.map(({ queryKey }) => hashKey(queryKey));
    const queries = this.#findQueries(({ queryKey }) => isAffectedQuery(queryKey, change));
    this.#markOutdated(queries.filter(({ queryHash }) => !updatedHashes.includes(queryHash)));

    return this.#refetchQueries(queries);
  }

  /** For a time in which a change may have been missed. Cached data stays if a request fails. */
  refetchAllQueries(): Promise<void> {
    return this.#refetchQueries(this.queryClient.getQueryCache().getAll());
  }

  cancelBackgroundRefetch(): void {
    clearTimeout(this.#backgroundRefetchTimer);
  }

  #handleQueryError(error: unknown, query: Query): void {
    if (this.isOutdated(query.queryHash)) return query.setState({ data: undefined });
    if (!hasErrorCode(error, 'not_found')) return;

    // The record no longer exists, but the other responses of its topics may still contain it.
    const profileId = getQueryProfileId(query.queryKey) ?? undefined;
    const topics = listQueryTopics(query.queryKey);
    const relatedQueries = this.#findQueries(({ queryKey }) =>
      topics.some((topic) => isAffectedQuery(queryKey, { topic, profileId })),
    ).filter((relatedQuery) => relatedQuery !== query);

    query.setState({ data: undefined });
    this.#markOutdated([query, ...relatedQueries]);
    void this.#refetchQueries(relatedQueries);
  }

  #markOutdated(queries: Query[]): void {
    const previousCount = this.#outdatedQueryHashes.size;

    for (const { queryKey, queryHash } of queries) {
      // Without the profile list no screen opens, so a failed refetch would close a form or a call.
      if (!isRouteQuery(queryKey, routes.listProfiles)) this.#outdatedQueryHashes.add(queryHash);
    }
    if (this.#outdatedQueryHashes.size > previousCount)
      void saveCacheImmediately(this.queryClient, this.cacheStorage);
  }

  #refetchQueries(queries: Query[]): Promise<void> {
    // A response in flight may predate the change, and invalidation restarts only the request of a
    // mounted query that has data. A cancelled download would restart at byte 0.
    for (const query of queries) {
      const isRestartedByInvalidation = query.isActive() && query.state.data !== undefined;
      if (!isRestartedByInvalidation && !isDownloadQuery(query.queryKey))
        void query.cancel({ revert: true });
    }

    this.#scheduleBackgroundRefetch();
    void this.#prefetches.runTask(() => this.#prefetchProfileQueries());
    return this.queryClient.invalidateQueries({ predicate: (query) => queries.includes(query) });
  }

  /** Refetches the outdated queries of closed screens in turn, so that they open offline again. */
  #scheduleBackgroundRefetch(): void {
    this.cancelBackgroundRefetch();

    this.#backgroundRefetchTimer = setTimeout(() => {
      for (const queryHash of this.#outdatedQueryHashes)
        void this.#backgroundRefetches.runTask(() => this.#refetchInBackground(queryHash));
    }, BACKGROUND_REFETCH_DELAY_MS);
  }

  async #refetchInBackground(queryHash: string): Promise<void> {
    const query = this.queryClient.getQueryCache().get(queryHash);
    if (!query?.meta?.isPersisted || query.isActive() || !this.isOutdated(queryHash)) return;
    if (isPrefetchedQuery(query.queryKey) || hasErrorCode(query.state.error, 'not_found')) return;

    await refetchCachedQuery(this.queryClient, this.#api, query);
  }

  /** Fetches the missing and invalidated ones in turn, after the requests that Home waits for. */
  async #prefetchProfileQueries(): Promise<void> {
    const startupQueries = this.#findQueries(({ queryKey }) => isStartupQuery(queryKey));
    await Promise.allSettled(startupQueries.flatMap(({ promise }) => promise ?? []));

    for (const route of PREFETCHED_ROUTES) {
      for (const profile of this.findResponse(routes.listProfiles, {})?.items ?? []) {
        if (profile.consentStatus !== 'active' || this.cacheStorage.storage.isClosed) continue;

        const options = buildPrefetchedQuery(this.#api, route, profile);
        // A 404 starts this method again, so repeating its request would never end.
        if (hasErrorCode(this.queryClient.getQueryState(options.queryKey)?.error, 'not_found'))
          continue;

        await this.queryClient.prefetchQuery({ ...options, staleTime: Infinity });
      }
    }
  }

  #findQueries(predicate: (query: Query) => boolean): Query[] {
    return this.queryClient.getQueryCache().findAll({ predicate });
  }
}
