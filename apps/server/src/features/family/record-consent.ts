import type { Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import {
  ADULT_AGE_YEARS,
  isMinor,
  type Profile,
  type RelativeDetails,
} from '@portal/contract/family';
import { deleteProfileCodes } from '../../access/verification-code-repository.ts';
import type { Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import {
  getProfile,
  insertProfile,
  listProfiles,
  lockAccountProfiles,
  updateProfile,
  type ProfileRow,
} from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { assertCanListRelative } from './add-relative.ts';
import { requireAccountHolder } from './relative-rules.ts';
import { applyRevocation, GUARDIAN_EXPIRY } from './revoke-consent.ts';

/** Returns the account's profile of `relative`, which can be a removed one. */
function findRelativeRow(
  accountProfiles: ProfileRow[],
  relative: RelativeDetails,
): ProfileRow | undefined {
  const rows = accountProfiles.filter((row) => row.identityNumber === relative.identityNumber);
  const listedRow = rows.find((row) => !row.isRemoved);
  if (!listedRow) return rows.find((row) => row.birthDate === relative.birthDate);

  if (listedRow.relation === 'self' || listedRow.birthDate !== relative.birthDate) {
    throw new ApiError(
      'duplicate_profile',
      "identityNumber is the account holder's, or that of a profile with another birthDate",
    );
  }
  return listedRow;
}

/** Returns the profile's id. */
async function saveActiveProfile(
  transaction: Transaction,
  row: ProfileRow | undefined,
  relative: RelativeDetails & { ownerUserId: string },
  now: Date,
): Promise<string> {
  const values = { ...relative, consentStatus: 'active' as const, consentAt: now.toISOString() };
  if (!row) return insertProfile(transaction, { ...values, createdAt: now.toISOString() });

  await deleteProfileCodes(transaction, row.id);
  await updateProfile(transaction, row.id, {
    ...values,
    // An address whose code was never entered may be a stranger's, so its revocation link ends.
    consentEmail: row.confirmedEmail,
    consentExpiresAt: null,
    revocationCause: null,
    isRemoved: false,
  });
  return row.id;
}

/** Staff have checked the relative's identity, which replaces the emailed code. It links no records. */
export async function recordConsent(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>,
  actor: Actor,
  userId: string,
  relative: RelativeDetails,
): Promise<Profile> {
  const now = dependencies.clock.now();
  if (isMinor(relative.birthDate, getToday(dependencies)))
    throw new ApiError('invalid_birth_date', `birthDate is less than ${ADULT_AGE_YEARS} years ago`);

  return dependencies.database.transaction().execute(async (transaction) => {
    const row = findRelativeRow(await lockAccountProfiles(transaction, userId), relative);
    const listedProfiles = await listProfiles(transaction, userId, now);
    requireAccountHolder(listedProfiles);

    // The back office may deliver the same consent twice.
    const listedProfile = listedProfiles.find(({ id }) => id === row?.id);
    if (listedProfile?.consentStatus === 'active') return listedProfile;
    assertCanListRelative(listedProfiles, row);

    // The only active row that reaches this point is a guardian link that has just expired.
    if (row?.consentStatus === 'active')
      await applyRevocation(dependencies, transaction, row, GUARDIAN_EXPIRY);

    const profileId = await saveActiveProfile(
      transaction,
      row,
      { ...relative, ownerUserId: userId },
      now,
    );
    await insertFeedEvent(
      transaction,
      { type: 'consentRecorded', actor, data: { userId, profileId } },
      now,
    );
    await publishUserEvent(transaction, userId, { topic: 'profiles', profileId });

    return getProfile(transaction, profileId, now);
  });
}
