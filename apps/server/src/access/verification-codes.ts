import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@portal/contract/durations';
import type { Database } from '../database/database.ts';
import type { CodePurpose } from '../database/tables.generated.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';
import { computeKeyedHash } from './signing.ts';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_SENDS_PER_HOUR = 5;
const CODE_DIGIT_COUNT = 6;

/** A code is valid for one purpose and one subject, such as a challenge or a profile. */
interface CodeScope {
  purpose: CodePurpose;
  subjectId: string;
}

type CodeDependencies = Pick<ServerDependencies, 'clock' | 'configuration'>;

function hashCode(signingSecret: string, scope: CodeScope, code: string): string {
  return computeKeyedHash(signingSecret, [
    'verificationCode',
    scope.purpose,
    scope.subjectId,
    code,
  ]);
}

/**
 * Returns a new code and invalidates the previous one of `scope`. Call it in the job that sends the
 * email, so that the code itself is never stored.
 */
export async function createVerificationCode(
  { clock, configuration }: CodeDependencies,
  database: Database,
  scope: CodeScope,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const values = {
    codeHash: hashCode(configuration.SIGNING_SECRET, scope, code),
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };

  await database
    .insertInto('verificationCodes')
    .values({ ...scope, ...values })
    .onConflict((conflict) => conflict.columns(['purpose', 'subjectId']).doUpdateSet(values))
    .execute();

  return code;
}

/** Returns true at most once per code. The caller must count and commit the attempt first. */
export async function consumeVerificationCode(
  { clock, configuration }: CodeDependencies,
  database: Database,
  scope: CodeScope,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('verificationCodes')
    .where('purpose', '=', scope.purpose)
    .where('subjectId', '=', scope.subjectId)
    .where('codeHash', '=', hashCode(configuration.SIGNING_SECRET, scope, code))
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow();

  return numDeletedRows > 0;
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('verificationCodes')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
