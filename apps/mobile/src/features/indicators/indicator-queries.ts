import type { IndicatorType } from '@portal/contract/indicator-rules';
import type {
  ChartRange,
  EntryInput,
  IndicatorChart,
  IndicatorEntry,
} from '@portal/contract/indicators';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import { useApiAction } from '../../api/use-api-action';
import { useCachedListItem } from '../../api/use-cached-list-item';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';
import { useEntryQueue, useQueuedEntries } from './entry-queue-provider';
import type { QueuedEntry } from './queued-entry';
import { mergeEntries, mergeLatestEntries, type VisibleEntry } from './visible-entries';

type EntryListQuery = ViewableQuery<VisibleEntry[]> &
  Pick<PagedQuery<IndicatorEntry>, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>;

function useSelectedProfileQueue(): QueuedEntry[] {
  const { id: profileId } = useSelectedProfile();
  return useQueuedEntries().filter((entry) => entry.profileId === profileId);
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
  const queuedEntries = useSelectedProfileQueue().filter((entry) => entry.input.type === type);
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    usePagedRouteQuery(
      routes.listIndicatorEntries,
      { params: { profileId, type }, query: {} },
      { isPersisted: true },
    );

  // Queued entries are visible even when the list has never been loaded.
  const entries = mergeEntries(data ?? [], queuedEntries);
  const visibleData = data || entries.length > 0 ? entries : undefined;

  return { data: visibleData, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}

export function useListedEntry(entryId: string): VisibleEntry | undefined {
  const { id: profileId } = useSelectedProfile();
  const queuedEntries = useSelectedProfileQueue().filter((entry) => entry.id === entryId);
  const storedEntry = useCachedListItem<IndicatorEntry>(
    routes.listIndicatorEntries,
    profileId,
    entryId,
  );

  return mergeEntries(storedEntry ? [storedEntry] : [], queuedEntries)[0];
}

/** Succeeds once the entry is in the queue, with or without a connection. */
export function useAddEntry(id: string, onAdded: () => void): AsyncAction<EntryInput> {
  const { id: profileId } = useSelectedProfile();
  const queue = useEntryQueue();

  return useAsyncAction(async (input: EntryInput) => {
    await queue.addEntry({ id, profileId, input });
    void queue.flushEntries();
    onAdded();
  });
}

/** A queued entry is edited in the queue. Any other entry needs a connection. */
export function useUpdateEntry(id: string, onUpdated: () => void): AsyncAction<EntryInput> {
  const { id: profileId } = useSelectedProfile();
  const queue = useEntryQueue();
  const params = { profileId, entryId: id };

  return useApiAction(async (api, input: EntryInput) => {
    const isQueued = await queue.changeEntry(id, { status: 'pending', input });
    if (isQueued) void queue.flushEntries();
    else await api.callRoute(routes.updateIndicatorEntry, { params, body: input });

    onUpdated();
  });
}

/** A queued entry is deleted in the queue. Any other entry needs a connection. */
export function useDeleteEntry(id: string, onDeleted: () => void): AsyncAction<void> {
  const { id: profileId } = useSelectedProfile();
  const queue = useEntryQueue();

  return useApiAction(async (api) => {
    const isQueued = await queue.changeEntry(id, { status: 'deleted' });
    if (isQueued) void queue.flushEntries();
    else await api.callRoute(routes.deleteIndicatorEntry, { params: { profileId, entryId: id } });

    onDeleted();
  });
}
