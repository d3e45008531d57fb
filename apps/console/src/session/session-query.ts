import { SECOND_MS } from '@portal/contract/durations';
import { hasErrorCode } from '@portal/contract/errors';
import type { RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../api/api.ts';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;

export type StaffSession = RouteOutput<typeof routes.getStaffSession>;

// Apart from the pages' cache, which belongs to one staff member.
const sessionQueryClient = new QueryClient();

async function fetchSession(): Promise<StaffSession | null> {
  try {
    return await api.callRoute(routes.getStaffSession, {});
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) return null;
    throw error;
  }
}

/** `data` is null while nobody is signed in. */
export function useSessionQuery(): UseQueryResult<StaffSession | null> {
  return useQuery(
    {
      queryKey: ['session'],
      queryFn: fetchSession,
      refetchInterval: CHECK_INTERVAL_MS,
      refetchIntervalInBackground: true,
      retry: false,
      networkMode: 'always',
    },
    sessionQueryClient,
  );
}

export function refreshSession(): void {
  void sessionQueryClient.invalidateQueries();
}

/** Sign-in and sign-out both end in a page load, so each load makes the other tabs check the session. */
export function synchronizeTabs(): void {
  const channel = new BroadcastChannel('console-session');
  channel.addEventListener('message', refreshSession);
  channel.postMessage('loaded');
}
