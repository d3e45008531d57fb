import { ApiError } from '@portal/contract/errors';
import { recordCodeAttempt } from '../../access/code-attempts.ts';
import { createInvalidCodeError } from '../../access/invalid-code-error.ts';
import { consumeVerificationCode } from '../../access/verification-codes.ts';
import type { Transaction } from '../../database/database.ts';
import type { CodePurpose } from '../../database/tables.generated.ts';
import { insertUserIfAbsent, lockUserByPhone, type User } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { buildChallengeCodeScope } from './challenge-code-scope.ts';
import { incrementAttemptCount, updateChallenge } from './challenge-repository.ts';

const MAX_ATTEMPT_COUNT = 5;

interface CodeAttempt {
  purpose: CodePurpose;
  challengeId: string;
  verificationCode: string;
}

/**
 * Consumes the code and calls `onVerified` with the locked account, in one transaction. It first
 * creates the account when the challenge is a registration.
 */
export async function completeChallenge<Result>(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>,
  { purpose, challengeId, verificationCode }: CodeAttempt,
  onVerified: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  const { database, clock } = dependencies;

  // The attempt is committed before the comparison, so concurrent guesses cannot exceed the limit.
  const challenge = await incrementAttemptCount(database, challengeId, clock.now());
  if (challenge?.purpose !== purpose) throw createInvalidCodeError();
  if (challenge.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      'too_many_attempts',
      `challengeId=${challengeId} has used its ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  const scope = buildChallengeCodeScope(challenge);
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

    return onVerified(transaction, user);
  });
}
