import { useThrottledCallback, useWindowEvent } from '@mantine/hooks';
import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import { api } from '../api/api.ts';
import { createQueryClient } from '../api/create-query-client.ts';
import { refreshSession, type StaffSession } from './session-query.ts';

const ACTIVITY_REPORT_INTERVAL_MS = MINUTE_MS;

const SessionContext = createContext<StaffSession | null>(null);

function useActivityReports(): void {
  const reportActivity = useThrottledCallback(() => {
    api.callRoute(routes.reportStaffActivity, {}).catch(refreshSession);
  }, ACTIVITY_REPORT_INTERVAL_MS);

  useWindowEvent('pointerdown', reportActivity);
  useWindowEvent('keydown', reportActivity);
  useWindowEvent('wheel', reportActivity);
}

interface SessionProviderProps {
  session: StaffSession;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(refreshSession));
  useActivityReports();

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
