import type { ApiClient } from '@portal/contract/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useAsyncAction, type AsyncAction } from '../react/use-async-action';
import { useSession } from '../session/session-context';
import { refetchAfterChange } from './refetch-after-change';

/**
 * Runs a request that changes data. It is never queued or retried. The mounted queries refetch
 * after a failure too, because a request that timed out may have been applied.
 */
export function useApiAction<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const { api } = useSession();
  const queryClient = useQueryClient();

  return useAsyncAction(async (input: Input) => {
    try {
      await sendRequest(api, input);
    } finally {
      void refetchAfterChange(queryClient);
    }
  });
}
