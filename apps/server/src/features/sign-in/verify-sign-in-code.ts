import { ApiError } from '@portal/contract/errors';
import type { SessionRequest } from '@portal/contract/sign-in';
import { recordCodeAttempt } from '../../access/code-attempts.ts';
import { createInvalidCodeError } from '../../access/invalid-code-error.ts';
import { createSession } from '../../access/sessions.ts';
import { consumeVerificationCode } from '../../access/verification-codes.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import { insertUserIfAbsent, lockUserByPhone, updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { incrementAttemptCount, updateChallenge } from './challenge-repository.ts';
import { buildSignInCodeScope } from './sign-in-code-scope.ts';

const MAX_ATTEMPT_COUNT = 5;

/** Creates a session, and first the account when the challenge is a registration. */
export async function verifySignInCode(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'sessionTokens'>,
  { challengeId, verificationCode, language: chosenLanguage }: SessionRequest,
): Promise<{ token: string; userId: string }> {
  const { database, clock } = dependencies;

  // The attempt is committed before the comparison, so concurrent guesses cannot exceed the limit.
  const challenge = await incrementAttemptCount(database, challengeId, clock.now());
  if (!challenge) throw createInvalidCodeError();
  if (challenge.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      'too_many_attempts',
      `challengeId=${challengeId} has used its ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  const scope = buildSignInCodeScope(challenge);
  await recordCodeAttempt(dependencies, scope, verificationCode);

  return database.transaction().execute(async (transaction) => {
    // This stops a retry of the mail job from sending another code.
    await updateChallenge(transaction, challengeId, { expiresAt: clock.now().toISOString() });
    await consumeVerificationCode(dependencies, transaction, scope, verificationCode);

    const { phone, registrationEmail, language } = challenge;
    if (registrationEmail) {
      await insertUserIfAbsent(transaction, {
        phone,
        email: registrationEmail,
        language,
        createdAt: clock.now().toISOString(),
      });
    }

    // The number may have been registered, released or given another address since the code was sent.
    const user = await lockUserByPhone(transaction, phone);
    if (user?.email !== challenge.recipientEmail) throw createInvalidCodeError();

    await updateUser(transaction, user.id, {
      confirmedEmail: user.email,
      ...(chosenLanguage && { language: chosenLanguage }),
    });
    await linkConfirmedProfiles(dependencies, transaction, { userId: user.id });

    const token = await createSession({ ...dependencies, database: transaction }, user.id);
    return { token, userId: user.id };
  });
}
