import { randomInt } from 'node:crypto';
import { SYSTEM_ACTOR, type Actor } from '@portal/contract/actor';
import { DAY_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import type { ReviewerCode, ReviewerSessionRequest } from '@portal/contract/store-review';
import { createSession } from '../../access/sessions.ts';
import { computeKeyedHash, isSameSecret } from '../../access/signing.ts';
import type { Transaction } from '../../database/database.ts';
import { updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addMilliseconds } from '../../time/instants.ts';
import { cancelRemainingRequests } from '../account-deletion/cancel-open-bookings.ts';
import { closeAccount } from '../account-deletion/request-account-deletion.ts';
import {
  deleteReviewerCode,
  findReviewer,
  insertReviewer,
  lockUnexpiredCode,
  saveReviewerCode,
} from './reviewer-repository.ts';

// 24 of these 32 characters have 120 bits, so attempts need no limit that could lock reviewers out.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_PATTERN = 'XXXX-XXXX-XXXX-XXXX-XXXX-XXXX';

function generateCode(): string {
  return CODE_PATTERN.replaceAll('X', () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)));
}

function hashCode({ configuration }: ServerDependencies, typedCode: string): string {
  const code = typedCode.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
  return computeKeyedHash(configuration.SIGNING_SECRET, ['reviewerCode', code]);
}

/** This also cancels what the reviewers have booked. */
async function closeReviewerAccount(
  dependencies: ServerDependencies,
  transaction: Transaction,
  actor: Actor,
): Promise<void> {
  const reviewer = await findReviewer(transaction);
  if (!reviewer) return;

  await closeAccount(dependencies, transaction, actor, reviewer.id);
  await cancelRemainingRequests(dependencies, transaction, reviewer.id);
}

export function issueReviewerCode(
  dependencies: ServerDependencies,
  actor: Actor,
  validDays: number,
): Promise<ReviewerCode> {
  const { database, clock } = dependencies;
  const reviewerCode = generateCode();

  return database.transaction().execute(async (transaction) => {
    const { expiresAt } = await saveReviewerCode(transaction, {
      codeHash: hashCode(dependencies, reviewerCode),
      expiresAt: addMilliseconds(clock.now(), validDays * DAY_MS),
    });
    await closeReviewerAccount(dependencies, transaction, actor);

    return { reviewerCode, expiresAt };
  });
}

export function withdrawReviewerCode(
  dependencies: ServerDependencies,
  actor: Actor,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await deleteReviewerCode(transaction);
    await closeReviewerAccount(dependencies, transaction, actor);
  });
}

export function closeExpiredReviewerAccount(dependencies: ServerDependencies): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const code = await lockUnexpiredCode(transaction, dependencies.clock.now());
    if (!code) await closeReviewerAccount(dependencies, transaction, SYSTEM_ACTOR);
  });
}

/** Creates the account when it is missing, because reviewers test account deletion too. */
export function createReviewerSession(
  dependencies: ServerDependencies,
  { reviewerCode, language, deviceName }: ReviewerSessionRequest,
): Promise<{ token: string; userId: string }> {
  const now = dependencies.clock.now();

  return dependencies.database.transaction().execute(async (transaction) => {
    const code = await lockUnexpiredCode(transaction, now);
    if (!code || !isSameSecret(hashCode(dependencies, reviewerCode), code.codeHash))
      throw new ApiError('invalid_code', 'reviewerCode is incorrect, withdrawn or expired');

    const { id: userId } =
      (await findReviewer(transaction)) ?? (await insertReviewer(transaction, now));
    if (language) await updateUser(transaction, userId, { language });

    const token = await createSession({ ...dependencies, database: transaction }, userId, {
      deviceName,
      expiresAt: code.expiresAt,
    });
    return { token, userId };
  });
}
