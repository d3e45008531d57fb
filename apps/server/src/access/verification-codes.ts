import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@portal/contract/durations';
import type { Transaction } from '../database/database.ts';
import type { MailMessage } from '../ports/mail-sender.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';
import { getCodeLength, resetCodeAttempts, type AttemptTarget } from './code-attempts.ts';
import { createInvalidCodeError } from './invalid-code-error.ts';
import { computeKeyedHash } from './signing.ts';
import {
  deleteMatchingCode,
  updateCode,
  upsertCodeSeed,
  type CodeKey,
  type CodeOwner,
} from './verification-code-repository.ts';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_SENDS_PER_HOUR = 5;

export interface CodeScope extends CodeKey, AttemptTarget {
  owner: CodeOwner;
}

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>;

export function getCodeExpiry(now: Date): string {
  return addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
}

function hashCode(signingSecret: string, { purpose, subjectId }: CodeKey, code: string): string {
  return computeKeyedHash(signingSecret, ['verificationCode', purpose, subjectId, code]);
}

/** `codeLength` is hashed too, so that a short code reveals no digit of the long one. */
function deriveCode(signingSecret: string, seed: string, codeLength: number): string {
  const hash = computeKeyedHash(signingSecret, [
    'verificationCodeDigits',
    seed,
    String(codeLength),
  ]);
  const value = Buffer.from(hash, 'base64url').readBigUInt64BE() % 10n ** BigInt(codeLength);

  return String(value).padStart(codeLength, '0');
}

async function issueCode(dependencies: Dependencies, scope: CodeScope): Promise<string> {
  const { database, clock, configuration } = dependencies;
  const codeLength = await getCodeLength(dependencies, scope);
  const now = clock.now();

  return database.transaction().execute(async (transaction) => {
    const newCode = { ...scope.owner, seed: randomUUID(), expiresAt: getCodeExpiry(now) };
    const seed = await upsertCodeSeed(transaction, scope, newCode, now);

    const code = deriveCode(configuration.SIGNING_SECRET, seed, codeLength);
    await updateCode(transaction, scope, {
      codeHash: hashCode(configuration.SIGNING_SECRET, scope, code),
    });
    return code;
  });
}

/**
 * Emails the unexpired code of `scope`, or else a new one. A relay can deliver a message and still
 * fail to confirm it, so a retry or a resend must not replace the code.
 */
export async function sendVerificationCode(
  dependencies: Dependencies & Pick<ServerDependencies, 'mailSender'>,
  scope: CodeScope,
  composeMessage: (code: string) => MailMessage,
): Promise<void> {
  const { database, clock, mailSender } = dependencies;

  const code = await issueCode(dependencies, scope);
  await mailSender.sendMail(composeMessage(code));

  // The relay's latency does not count towards CODE_LIFETIME_MINUTES.
  await updateCode(database, scope, { expiresAt: getCodeExpiry(clock.now()) });
}

/** Succeeds at most once per code, and otherwise throws. Call `recordCodeAttempt` first. */
export async function consumeVerificationCode(
  dependencies: Dependencies,
  transaction: Transaction,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const { clock, configuration } = dependencies;

  const codeHash = hashCode(configuration.SIGNING_SECRET, scope, code);
  const isCorrect = await deleteMatchingCode(transaction, scope, codeHash, clock.now());
  if (!isCorrect) throw createInvalidCodeError();

  await resetCodeAttempts(dependencies, transaction, scope);
}
