import { LONG_CODE_LENGTH, SHORT_CODE_LENGTH } from '@portal/contract/fields';
import type { Transaction } from '../database/database.ts';
import type { CodePurpose } from '../database/tables.generated.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import {
  deleteCodeAttempts,
  getCodeAttemptCount,
  incrementCodeAttemptCount,
} from './code-attempt-repository.ts';
import { createInvalidCodeError } from './invalid-code-error.ts';
import { computeKeyedHash } from './signing.ts';

// docs/security.md derives the probability of a correct guess from these two values.
const LONG_CODE_FAILURE_COUNT = 20;
const MAX_SHORT_CODE_ATTEMPT_COUNT = 30;

/** Attempts are counted per target, across all codes and accounts. */
export interface AttemptTarget {
  purpose: CodePurpose;
  /** A phone number, a patient's identity or a relative's address, whether or not it is known. */
  target: string;
}

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>;

function computeAttemptKey(signingSecret: string, { purpose, target }: AttemptTarget): string {
  return computeKeyedHash(signingSecret, ['codeAttempts', purpose, target]);
}

/** Returns the number of digits in the next code of `target`. */
export async function getCodeLength(
  { database, configuration }: Dependencies,
  target: AttemptTarget,
): Promise<number> {
  const key = computeAttemptKey(configuration.SIGNING_SECRET, target);
  const failureCount = await getCodeAttemptCount(database, key);

  return failureCount < LONG_CODE_FAILURE_COUNT ? SHORT_CODE_LENGTH : LONG_CODE_LENGTH;
}

/** Commits one attempt. Call it before `code` is compared, and outside a transaction. */
export async function recordCodeAttempt(
  { database, clock, configuration }: Dependencies,
  target: AttemptTarget,
  code: string,
): Promise<void> {
  const key = computeAttemptKey(configuration.SIGNING_SECRET, target);
  const attemptCount = await incrementCodeAttemptCount(database, key, clock.now());

  // Otherwise each short code that was requested before the threshold would add its own attempts.
  if (code.length === SHORT_CODE_LENGTH && attemptCount > MAX_SHORT_CODE_ATTEMPT_COUNT) {
    throw createInvalidCodeError();
  }
}

export function resetCodeAttempts(
  { configuration }: Dependencies,
  transaction: Transaction,
  target: AttemptTarget,
): Promise<void> {
  return deleteCodeAttempts(transaction, computeAttemptKey(configuration.SIGNING_SECRET, target));
}
