import { STAFF_IDLE_TIMEOUT_MS } from '@portal/contract/staff-sessions';
import { Activity, useState, type ReactNode } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import { MessagePage } from '../ui/message-page.tsx';
import { ErrorNotice } from '../ui/notice.tsx';
import { SessionProvider } from './session-context.tsx';
import { refreshSession, useSessionQuery } from './session-query.ts';
import { SessionEndedPage, SignInPage } from './sign-in-pages.tsx';

/**
 * When a session ends, `children` are hidden but keep their state, so that the same person can
 * continue after signing in again. Another person's sign-in discards that state and its cache.
 */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { consoleName } = useMessages(commonMessages);
  const { data: session, error, dataUpdatedAt, errorUpdatedAt } = useSessionQuery();

  const [lastSession, setLastSession] = useState(session);
  if (session && session !== lastSession) setLastSession(session);

  if (lastSession) {
    // Without a connection, the server cannot report the idle timeout.
    const hasEnded = !session || errorUpdatedAt - dataUpdatedAt >= STAFF_IDLE_TIMEOUT_MS;

    return (
      <>
        {hasEnded && <SessionEndedPage />}
        <Activity key={lastSession.staff.id} mode={hasEnded ? 'hidden' : 'visible'}>
          <SessionProvider session={lastSession}>{children}</SessionProvider>
        </Activity>
      </>
    );
  }

  if (session === null) return <SignInPage />;
  if (!error) return null;

  return (
    <MessagePage title={consoleName}>
      <ErrorNotice error={error} onRetry={refreshSession} />
    </MessagePage>
  );
}
