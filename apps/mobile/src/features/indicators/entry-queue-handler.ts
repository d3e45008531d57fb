import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import type { EntryInput, IndicatorEntry } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import type { QueueHandler, QueueItem } from '../../offline/queue-item';
import { updateEntryList } from './update-entry-list';

export type QueuedEntry = QueueItem<EntryInput>;

/** Resolves to the stored entry, or to null when it is deleted. */
async function sendEntry(
  api: ApiClient,
  { id, profileId, revision, status, payload }: QueuedEntry,
): Promise<IndicatorEntry | null> {
  const params = { profileId, entryId: id };

  try {
    if (status === 'deleted') {
      await api.callRoute(routes.deleteIndicatorEntry, { params });
      return null;
    }

    const body = { ...payload, id };
    const entry = await api.callRoute(routes.createIndicatorEntry, { params, body });
    if (revision === 0) return entry;

    // The create changes nothing when an earlier attempt stored the entry and its response was lost.
    return await api.callRoute(routes.updateIndicatorEntry, { params, body: payload });
  } catch (error) {
    // id_conflict: the server stored the entry earlier, and the user has deleted it since.
    if (hasErrorCode(error, status === 'deleted' ? 'not_found' : 'id_conflict')) return null;
    throw error;
  }
}

export const entryQueueHandler: QueueHandler<EntryInput> = {
  kind: 'indicatorEntry',
  topic: 'indicators',
  isSentAutomatically: true,

  sendItem: async ({ api }, item) => {
    const { id, profileId, payload } = item;
    return [updateEntryList({ id, profileId, type: payload.type }, await sendEntry(api, item))];
  },
};
