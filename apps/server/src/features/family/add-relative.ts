import { ApiError } from '@portal/contract/errors';
import {
  ADULT_AGE_YEARS,
  isMinor,
  type ConsentRequest,
  type NewRelative,
  type Profile,
} from '@portal/contract/family';
import type { OwnedProfile } from '../../access/profile-access.ts';
import type { Transaction } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { enforceAddedRelativeLimit } from '../../profiles/account-limits.ts';
import { assertValidBirthDate } from '../../profiles/birth-date.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import {
  getAnyProfile,
  getProfile,
  insertProfile,
  listProfiles,
  lockAccountProfiles,
  updateProfile,
  type ProfileRow,
} from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { consentMailJob } from './family-jobs.ts';
import { prepareConsent, type InitialConsent } from './prepare-consent.ts';
import { applyRevocation, assertRelative, GUARDIAN_EXPIRY } from './revoke-consent.ts';

const MAX_RELATIVE_COUNT = 20;

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>;

function filterSamePerson(rows: ProfileRow[], { identityNumber }: NewRelative): ProfileRow[] {
  return rows.filter((row) => row.identityNumber === identityNumber);
}

function assertCanAddRelative(
  dependencies: Dependencies,
  listedProfiles: Profile[],
  samePersonRows: ProfileRow[],
  relative: NewRelative,
): void {
  const today = getToday(dependencies);

  const self = listedProfiles.find((profile) => profile.relation === 'self');
  if (!self) throw new ApiError('invalid_request', 'PUT /v1/account must be called first');
  if (isMinor(relative.birthDate, today) && isMinor(self.birthDate, today)) {
    throw new ApiError('guardian_not_allowed', `The account holder is under ${ADULT_AGE_YEARS}`);
  }

  const samePerson = listedProfiles.find(({ id }) => samePersonRows.some((row) => row.id === id));
  if (samePerson?.consentStatus === 'active') {
    throw new ApiError('duplicate_profile', 'identityNumber has an active profile in this account');
  }
  if (!samePerson && listedProfiles.length > MAX_RELATIVE_COUNT) {
    throw new ApiError(
      'listed_relative_limit',
      `An account lists at most ${MAX_RELATIVE_COUNT} relatives`,
    );
  }
}

/**
 * A profile that has been active holds data, so only the consent that opened it can reopen it.
 * Otherwise a second address or a false birth date would undo a revocation.
 */
function canReopenProfile(row: ProfileRow, relative: NewRelative): boolean {
  if (row.consentAt === null || row.birthDate !== relative.birthDate) return false;
  if (row.confirmedEmail) return row.confirmedEmail === relative.email;

  return row.revocationCause !== 'hospital';
}

/** Stores `relative` as the account's only listed profile of that person, and returns its id. */
async function saveRelative(
  transaction: Transaction,
  accountProfiles: ProfileRow[],
  relative: NewRelative & { ownerUserId: string },
  consent: InitialConsent,
  now: Date,
): Promise<string> {
  const previousRows = filterSamePerson(accountProfiles, relative);
  for (const row of previousRows) {
    // The only active row that reaches this point is a guardian link that has just expired.
    if (row.consentStatus === 'active')
      await applyRevocation(transaction, row, GUARDIAN_EXPIRY, now);
    await updateProfile(transaction, row.id, { consentStatus: 'revoked', isRemoved: true });
  }

  const { ownerUserId, relation, name, birthDate, identityType, identityNumber } = relative;
  const values = { relation, name, birthDate, identityType, identityNumber, ...consent };
  const reusedRow =
    previousRows.find((row) => canReopenProfile(row, relative)) ??
    previousRows.find((row) => row.consentAt === null);
  if (!reusedRow) {
    enforceAddedRelativeLimit(accountProfiles, now);
    return insertProfile(transaction, { ...values, ownerUserId, createdAt: now.toISOString() });
  }

  await updateProfile(transaction, reusedRow.id, {
    ...values,
    revocationCause: null,
    isRemoved: false,
  });
  return reusedRow.id;
}

export async function addRelative(
  dependencies: Dependencies,
  userId: string,
  relative: NewRelative,
): Promise<Profile> {
  const { database, clock, jobQueue } = dependencies;
  assertValidBirthDate(dependencies, relative.birthDate);
  const consent = await prepareConsent(dependencies, userId, relative);

  return database.transaction().execute(async (transaction) => {
    const accountProfiles = await lockAccountProfiles(transaction, userId);
    const samePersonRows = filterSamePerson(accountProfiles, relative);
    const listedProfiles = await listProfiles(transaction, userId, clock.now());
    assertCanAddRelative(dependencies, listedProfiles, samePersonRows, relative);

    const profileId = await saveRelative(
      transaction,
      accountProfiles,
      { ...relative, ownerUserId: userId },
      consent,
      clock.now(),
    );

    if (consent.consentStatus === 'pending') {
      await jobQueue.enqueueJob(transaction, consentMailJob, { profileId });
    } else {
      await linkConfirmedProfiles(dependencies, transaction, { userId });
    }

    await publishUserEvent(transaction, userId, { topic: 'profiles', profileId });
    return getProfile(transaction, profileId, clock.now());
  });
}

/** Resending a code and renewing a link both add the relative again, with the stored identity. */
export async function requestConsent(
  dependencies: Dependencies,
  profile: OwnedProfile,
  request: ConsentRequest,
): Promise<Profile> {
  const row = await getAnyProfile(dependencies.database, profile.id);
  assertRelative(row);

  return addRelative(dependencies, profile.ownerUserId, {
    ...row,
    email: request.email ?? row.consentEmail ?? undefined,
    guardianDeclaration: request.guardianDeclaration,
  });
}
