import type { SessionRequest } from '@portal/contract/sign-in';
import { createSession } from '../../access/sessions.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import { updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { completeChallenge } from './complete-challenge.ts';

export function verifySignInCode(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'sessionTokens'>,
  { challengeId, verificationCode, language: chosenLanguage, deviceName }: SessionRequest,
): Promise<{ token: string; userId: string }> {
  const attempt = { purpose: 'signIn', challengeId, verificationCode } as const;

  return completeChallenge(dependencies, attempt, async (transaction, { id: userId, email }) => {
    await updateUser(transaction, userId, {
      confirmedEmail: email,
      ...(chosenLanguage && { language: chosenLanguage }),
    });
    await linkConfirmedProfiles(dependencies, transaction, { userId });

    const token = await createSession({ ...dependencies, database: transaction }, userId, {
      deviceName,
    });
    return { token, userId };
  });
}
