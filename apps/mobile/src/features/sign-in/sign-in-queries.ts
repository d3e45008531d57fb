import { routes } from '@portal/contract/route-table';
import type { SessionRequest } from '@portal/contract/sign-in';
import { useLanguage } from '../../i18n/language-provider';
import { useConnection } from '../../offline/connection-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { storeNewSession, type Credentials } from '../../session/stored-credentials';

export interface SignInContact {
  phone: string;
  /** Present for a registration. */
  email?: string;
}

export type CodeSentHandler = (contact: SignInContact, challengeId: string) => void;

export function useRequestCode(onCodeSent: CodeSentHandler): AsyncAction<SignInContact> {
  const { createClient } = useConnection();
  const { language } = useLanguage();

  return useAsyncAction(async (contact: SignInContact) => {
    const { challengeId } = await createClient().callRoute(routes.requestSignInCode, {
      body: { ...contact, language },
    });
    onCodeSent(contact, challengeId);
  });
}

export function useVerifyCode(
  onSignedIn: (credentials: Credentials) => void,
): AsyncAction<SessionRequest> {
  const dependencies = useDependencies();
  const { createClient } = useConnection();

  return useAsyncAction(async (body: SessionRequest) => {
    const session = await createClient().callRoute(routes.createSession, { body });
    onSignedIn(await storeNewSession(dependencies, session));
  });
}
