import { SYSTEM_ACTOR } from '@portal/contract/actor';
import type { Transaction } from '../../database/database.ts';
import { insertLinkBlock } from '../../profiles/link-block-repository.ts';
import { findLockedProfile, updateProfile } from '../../profiles/profile-repository.ts';
import { lockUserByPhone, updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { closeAccount } from '../account-deletion/request-account-deletion.ts';
import { applyRevocation } from '../family/revoke-consent.ts';
import { deleteAllCredentials, hasOpenAccount, insertRevocationId } from './restore-repository.ts';
import type { AccountChange, ProfileChange, Revocation } from './revocation.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>;

async function applyProfileChange(
  dependencies: Dependencies,
  transaction: Transaction,
  change: ProfileChange,
): Promise<void> {
  const row = await findLockedProfile(transaction, change.profileId);
  if (!row) return;

  switch (change.type) {
    case 'consentRevoked':
      await applyRevocation(dependencies, transaction, row, {
        cause: change.cause,
        actor: SYSTEM_ACTOR,
      });
      // The hospital can replace the cause of a profile that was already revoked.
      return updateProfile(transaction, row.id, { revocationCause: change.cause });
    case 'patientUnlinked':
      return updateProfile(transaction, row.id, { patientId: null });
    case 'relativeRemoved':
      return updateProfile(transaction, row.id, { isRemoved: true });
  }
}

/** A number is unique, and the restored database can have it on the account of its previous owner. */
async function assignPhone(
  transaction: Transaction,
  userId: string,
  phone: string | null,
): Promise<void> {
  const previousOwner = phone && (await lockUserByPhone(transaction, phone));
  if (previousOwner) await updateUser(transaction, previousOwner.id, { phone: null });

  await updateUser(transaction, userId, { phone });
}

async function applyAccountChange(
  dependencies: Dependencies,
  transaction: Transaction,
  change: AccountChange,
): Promise<void> {
  const { userId } = change;
  if (!(await hasOpenAccount(transaction, userId))) return;

  switch (change.type) {
    case 'accountDeleted':
      return closeAccount(dependencies, transaction, SYSTEM_ACTOR, userId);
    case 'phoneChanged':
      return assignPhone(transaction, userId, change.phone);
    case 'emailChanged':
      return updateUser(transaction, userId, { email: change.email, confirmedEmail: null });
    case 'linkBlocked':
      return insertLinkBlock(transaction, {
        ownerUserId: userId,
        identityNumber: change.identityNumber,
      });
  }
}

/**
 * Ends all sessions, and applies each of `revocations` that the database lacks. Returns their count.
 * Comparing ids, not times, keeps a consent that was revoked and then renewed before the dump.
 */
export function completeRestore(
  dependencies: Dependencies,
  revocations: Revocation[],
): Promise<number> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await deleteAllCredentials(transaction);

    let appliedCount = 0;
    for (const { id, change } of revocations) {
      const isMissing = await insertRevocationId(transaction, id);
      if (!isMissing) continue;

      if ('profileId' in change) await applyProfileChange(dependencies, transaction, change);
      else await applyAccountChange(dependencies, transaction, change);
      appliedCount += 1;
    }
    return appliedCount;
  });
}
