import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import { useAsyncAction, type AsyncAction } from '../react/use-async-action';
import { useSession } from '../session/session-context';
import { useAccountCache } from './account-cache-provider';
import type { CacheUpdate } from './cache-updates';
import type { DataChange } from './data-changes';

export interface ApiWrite<Input, Output> {
  /** What the request changes. */
  change: DataChange;
  sendRequest: (api: ApiClient, input: Input) => Promise<Output>;
  /** The queries whose new state is known. The others that `change` affects become outdated. */
  buildCacheUpdates?: (output: Output, input: Input) => CacheUpdate[];
  /** Runs once the cache has the change, so it may open another screen. */
  onSuccess?: (output: Output, input: Input) => void | Promise<void>;
}

/** Returns a function that sends a change. The request is never queued or retried. */
export function useApiWrite<Input = void, Output = void>({
  change,
  sendRequest,
  buildCacheUpdates,
  onSuccess,
}: ApiWrite<Input, Output>): (input: Input) => Promise<void> {
  const { api } = useSession();
  const cache = useAccountCache();

  return async (input) => {
    let output: Output;
    try {
      output = await sendRequest(api, input);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) void cache.applyChange(change);
      // A request that timed out may have been applied.
      else void cache.refetchAllQueries();
      throw error;
    }

    void cache.applyChange(change, buildCacheUpdates?.(output, input));
    await onSuccess?.(output, input);
  };
}

/** `useApiWrite` with the pending and error state that a button needs. */
export function useApiAction<Input = void, Output = void>(
  write: ApiWrite<Input, Output>,
): AsyncAction<Input> {
  return useAsyncAction(useApiWrite(write));
}
