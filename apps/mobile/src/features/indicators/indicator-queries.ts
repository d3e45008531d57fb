import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { IndicatorTarget, TargetType } from '@portal/contract/indicator-targets';
import type {
  ChartRange,
  EntryInput,
  IndicatorChart,
  IndicatorEntry,
} from '@portal/contract/indicators';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import { useApiAction, useApiWrite } from '../../api/use-api-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useQueueItems, useWriteQueue } from '../../offline/write-queue-provider';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';
import { entryQueueHandler, type QueuedEntry } from './entry-queue-handler';
import { updateEntryList } from './update-entry-list';
import { mergeEntries, mergeLatestEntries, type VisibleEntry } from './visible-entries';

type EntryListQuery = ViewableQuery<VisibleEntry[]> &
  Pick<PagedQuery<IndicatorEntry>, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'> & {
    /** False while `data` has only the queued entries. */
    isListLoaded: boolean;
  };

function useSelectedProfileQueue(): QueuedEntry[] {
  const { id: profileId } = useSelectedProfile();
  return useQueueItems(entryQueueHandler).filter((entry) => entry.profileId === profileId);
}

/** The number of entries that signing out would lose. */
export function useUnsentEntryCount(): number {
  return useQueueItems(entryQueueHandler).filter((entry) => entry.status !== 'deleted').length;
}

export function useLatestIndicators(): ViewableQuery<Page<IndicatorEntry>> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(
    routes.listLatestIndicators,
    { params: { profileId } },
    { isPersisted: true },
  );
}

/** Combines the server's latest entries with the selected profile's queue. */
export function useLatestVisibleEntries(storedEntries: IndicatorEntry[]): VisibleEntry[] {
  return mergeLatestEntries(storedEntries, useSelectedProfileQueue());
}

export function useIndicatorChart(
  type: IndicatorType,
  range: ChartRange,
): ViewableQuery<IndicatorChart> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(
    routes.getIndicatorChart,
    { params: { profileId, type }, query: { range } },
    { isPersisted: true },
  );
}

export function useIndicatorEntries(type: IndicatorType): EntryListQuery {
  const { id: profileId } = useSelectedProfile();
  const queuedEntries = useSelectedProfileQueue().filter((entry) => entry.payload.type === type);
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    usePagedRouteQuery(
      routes.listIndicatorEntries,
      { params: { profileId, type }, query: {} },
      { isPersisted: true },
    );

  // Queued entries are visible even when the list has never been loaded.
  const entries = mergeEntries(data ?? [], queuedEntries);
  const visibleData = data || entries.length > 0 ? entries : undefined;

  return {
    data: visibleData,
    isListLoaded: data !== undefined,
    error,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}

/** Succeeds once the entry is in the queue, with or without a connection. */
export function useAddEntry(id: string, onAdded: () => void): AsyncAction<EntryInput> {
  const { id: profileId } = useSelectedProfile();
  const queue = useWriteQueue();

  return useAsyncAction(async (payload: EntryInput) => {
    await queue.addItem({ id, profileId, kind: entryQueueHandler.kind, payload });
    void queue.flushItems();
    onAdded();
  });
}

/** A queued entry is edited in the queue. Any other entry needs a connection. */
export function useUpdateEntry(
  { id, type }: VisibleEntry,
  onUpdated: () => void,
): AsyncAction<EntryInput> {
  const { id: profileId } = useSelectedProfile();
  const queue = useWriteQueue();
  const params = { profileId, entryId: id };
  const updateStoredEntry = useApiWrite({
    change: { topic: 'indicators', profileId },
    sendRequest: (api, body: EntryInput) =>
      api.callRoute(routes.updateIndicatorEntry, { params, body }),
    buildCacheUpdates: (entry) => [updateEntryList({ id, profileId, type }, entry)],
  });

  return useAsyncAction(async (payload: EntryInput) => {
    const isQueued = await queue.changeItem(id, { status: 'pending', payload });
    if (isQueued) void queue.flushItems();
    else await updateStoredEntry(payload);

    onUpdated();
  });
}

/** A queued entry is deleted in the queue. Any other entry needs a connection. */
export function useDeleteEntry(
  { id, type }: VisibleEntry,
  onDeleted: () => void,
): AsyncAction<void> {
  const { id: profileId } = useSelectedProfile();
  const queue = useWriteQueue();
  const params = { profileId, entryId: id };
  const deleteStoredEntry = useApiWrite({
    change: { topic: 'indicators', profileId },
    sendRequest: (api) => api.callRoute(routes.deleteIndicatorEntry, { params }),
    buildCacheUpdates: () => [updateEntryList({ id, profileId, type }, null)],
  });

  return useAsyncAction(async () => {
    const isQueued = await queue.changeItem(id, { status: 'deleted' });
    if (isQueued) void queue.flushItems();
    else await deleteStoredEntry();

    onDeleted();
  });
}

/** A null target deletes the saved one. Both need a connection. */
export function useReplaceTarget(
  type: TargetType,
  onReplaced: () => void,
): AsyncAction<IndicatorTarget | null> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, type };

  return useApiAction({
    change: { topic: 'indicators', profileId },
    sendRequest: (api, target: IndicatorTarget | null) =>
      target
        ? api.callRoute(routes.saveIndicatorTarget, { params, body: target })
        : api.callRoute(routes.deleteIndicatorTarget, { params }),
    onSuccess: onReplaced,
  });
}
