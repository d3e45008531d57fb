import type { LiveMessage } from '@portal/contract/live-events';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnection } from '../offline/connection-provider';
import { useDependencies } from '../ports/portal-dependencies';
import { useIsInForeground } from '../react/use-is-in-foreground';
import { useSession } from '../session/session-context';
import { connectToLiveEvents } from './live-event-connection';

/** A query that is being fetched is left alone, so that a launch requests the Home summary once. */
function refetchIdleQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
}

function handleMessage(queryClient: QueryClient, message: LiveMessage): void {
  if (message.type === 'ready') return refetchIdleQueries(queryClient);

  const isProfileData = message.profileId && message.topic !== 'profiles';
  void queryClient.invalidateQueries(isProfileData ? { queryKey: [message.profileId] } : {});
}

/** Refetches when the server reports a change, and after every period without a connection. */
export function useLiveUpdates(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { token } = useSession();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;

    // This does not wait for the socket, which some networks block.
    refetchIdleQueries(queryClient);

    return connectToLiveEvents(dependencies, token, {
      onMessage: (message) => handleMessage(queryClient, message),
      // The refetch gets a 401 response if the session has ended, which signs the user out.
      onTokenRefused: () => refetchIdleQueries(queryClient),
    });
  }, [dependencies, queryClient, token, isOnline, isInForeground]);
}
