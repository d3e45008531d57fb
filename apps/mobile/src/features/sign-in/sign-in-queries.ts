import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { SessionRequest, SignInChallenge } from '@portal/contract/sign-in';
import type { ReviewerSessionRequest } from '@portal/contract/store-review';
import { useLanguage } from '../../i18n/language-provider';
import { useConnection } from '../../offline/connection-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { storeNewSession, type Credentials } from '../../session/stored-credentials';

/** `confirmEmail` signs in with the account's address, once the number's send quota is used up. */
export type SignInMode = 'signIn' | 'confirmEmail' | 'register';

export interface SignInContact {
  phone: string;
  /** Absent in the `signIn` mode. */
  email?: string;
}

/** One challenge for each email that was requested, newest first. */
export type Challenges = [SignInChallenge, ...SignInChallenge[]];

type CodeSubmission = Omit<SessionRequest, 'challengeId'>;

export function isEmailNeeded(mode: SignInMode, sendError: unknown): boolean {
  return mode === 'signIn' && hasErrorCode(sendError, 'too_many_codes');
}

export function useSendCode(
  mode: SignInMode,
): (contact: SignInContact) => Promise<SignInChallenge> {
  const { createClient } = useConnection();
  const { language } = useLanguage();

  return ({ phone, email }) =>
    createClient().callRoute(routes.requestSignInCode, {
      body:
        mode === 'register' ? { phone, email, language } : { phone, accountEmail: email, language },
    });
}

/** A code is valid for one challenge only, and a delayed email can arrive after a resend. */
async function createSession(
  api: ApiClient,
  [{ challengeId }, previousChallenge, ...earlierChallenges]: Challenges,
  submission: CodeSubmission,
): Promise<{ token: string; userId: string }> {
  try {
    return await api.callRoute(routes.createSession, { body: { challengeId, ...submission } });
  } catch (error) {
    if (!previousChallenge || !hasErrorCode(error, 'invalid_code')) throw error;

    return createSession(api, [previousChallenge, ...earlierChallenges], submission).catch(() => {
      // The newest challenge decides the message, because an earlier one may be out of attempts.
      throw error;
    });
  }
}

export function useVerifyCode(
  challenges: Challenges,
  onSignedIn: (credentials: Credentials) => void,
): AsyncAction<CodeSubmission> {
  const dependencies = useDependencies();
  const { createClient } = useConnection();

  return useAsyncAction(async (submission: CodeSubmission) => {
    const { deviceName } = dependencies;
    const session = await createSession(createClient(), challenges, { ...submission, deviceName });
    onSignedIn(await storeNewSession(dependencies, session));
  });
}

export function useReviewerSignIn(
  onSignedIn: (credentials: Credentials) => void,
): AsyncAction<Pick<ReviewerSessionRequest, 'reviewerCode'>> {
  const dependencies = useDependencies();
  const { createClient } = useConnection();
  const { language } = useLanguage();

  return useAsyncAction(async ({ reviewerCode }) => {
    const body = { reviewerCode, language, deviceName: dependencies.deviceName };
    const session = await createClient().callRoute(routes.createReviewerSession, { body });
    onSignedIn(await storeNewSession(dependencies, session));
  });
}
