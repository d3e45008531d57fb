import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode, isTransientError } from '@portal/contract/errors';
import type { EntryInput } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';

export interface QueuedEntry {
  id: string;
  profileId: string;
  input: EntryInput;
  /** The number of times that the user has edited or deleted the entry in the queue. */
  revision: number;
  /** A `deleted` entry is hidden. It stays queued because the server may have stored it already. */
  status: 'pending' | 'rejected' | 'deleted';
}

type SendOutcome = 'acknowledged' | 'rejected' | 'retryable';

async function sendRequests(
  api: ApiClient,
  { id, profileId, input, revision, status }: QueuedEntry,
): Promise<void> {
  const params = { profileId, entryId: id };
  if (status === 'deleted') return api.callRoute(routes.deleteIndicatorEntry, { params });

  await api.callRoute(routes.createIndicatorEntry, { params, body: { ...input, id } });

  // The create changes nothing when an earlier attempt stored the entry and its response was lost.
  if (revision > 0) await api.callRoute(routes.updateIndicatorEntry, { params, body: input });
}

export async function sendQueuedEntry(api: ApiClient, entry: QueuedEntry): Promise<SendOutcome> {
  try {
    await sendRequests(api, entry);
    return 'acknowledged';
  } catch (error) {
    const isRetryable =
      isTransientError(error) ||
      hasErrorCode(error, 'rate_limited') ||
      hasErrorCode(error, 'unauthenticated');
    if (isRetryable) return 'retryable';

    if (entry.status === 'deleted')
      return hasErrorCode(error, 'not_found') ? 'acknowledged' : 'retryable';

    // id_conflict: the server stored the entry earlier, and the user has deleted it since.
    return hasErrorCode(error, 'id_conflict') ? 'acknowledged' : 'rejected';
  }
}
