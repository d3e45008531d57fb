import { Button } from '@mantine/core';
import { signInFailureSchema } from '@portal/contract/staff-sessions';
import { useEffect, type ReactNode } from 'react';
import { Navigate, useLocation, useSearchParams } from 'react-router';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import { sessionMessages } from '../i18n/messages/session.ts';
import { MessagePage } from '../ui/message-page.tsx';
import { getReturnPath, isSignInTab, openSignInTab, startSignIn } from './sign-in-navigation.ts';

export function SignInPage(): ReactNode {
  const messages = useMessages(sessionMessages);
  const { consoleName } = useMessages(commonMessages);
  const { pathname, search } = useLocation();

  return (
    <MessagePage title={consoleName} description={messages.signInHint}>
      <Button size="md" onClick={() => startSignIn(pathname + search)}>
        {messages.signIn}
      </Button>
    </MessagePage>
  );
}

export function SessionEndedPage(): ReactNode {
  const messages = useMessages(sessionMessages);

  return (
    <MessagePage title={messages.ended} description={messages.endedHint}>
      <Button size="md" onClick={openSignInTab}>
        {messages.signInAgain}
      </Button>
    </MessagePage>
  );
}

function CloseTabPage(): ReactNode {
  const messages = useMessages(sessionMessages);
  useEffect(() => window.close(), []);

  return <MessagePage title={messages.signedIn} description={messages.signedInHint} />;
}

export function SignInResultPage(): ReactNode {
  const messages = useMessages(sessionMessages);
  const [searchParams] = useSearchParams();
  const failure = signInFailureSchema.safeParse(searchParams.get('failure')).data;

  if (!failure) return isSignInTab() ? <CloseTabPage /> : <Navigate to={getReturnPath()} replace />;

  return (
    <MessagePage title={messages.failed} description={messages.failures[failure]}>
      <Button size="md" onClick={() => startSignIn(getReturnPath())}>
        {messages.signInAgain}
      </Button>
    </MessagePage>
  );
}
