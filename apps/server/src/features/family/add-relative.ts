import { ApiError } from '@portal/contract/errors';
import type { ConsentRequest, NewRelative, Profile } from '@portal/contract/family';
import type { OwnedProfile } from '../../access/profile-access.ts';
import { deleteProfileCodes } from '../../access/verification-code-repository.ts';
import type { Transaction } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { enforceAddedRelativeLimit } from '../../profiles/account-limits.ts';
import { assertValidBirthDate } from '../../profiles/birth-date.ts';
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
import { prepareConsent, type InitialConsent } from './prepare-consent.ts';
import {
  assertAdultGuardian,
  assertPlausibleRelation,
  requireAccountHolder,
} from './relative-rules.ts';
import { applyRevocation, assertRelative, GUARDIAN_EXPIRY } from './revoke-consent.ts';
import { startConsent } from './start-consent.ts';

const MAX_RELATIVE_COUNT = 20;

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>;

function filterSamePerson(rows: ProfileRow[], { identityNumber }: NewRelative): ProfileRow[] {
  return rows.filter((row) => row.identityNumber === identityNumber);
}

/** A repeated request and a renewal name the same person. Anything else would replace `row`. */
function assertSameEntry(row: ProfileRow, { name, birthDate, email }: NewRelative): void {
  const isRepeatedRequest = row.name === name && row.consentEmail === email;
  if (row.birthDate === birthDate && (row.consentStatus !== 'pending' || isRepeatedRequest)) return;

  throw new ApiError(
    'duplicate_profile',
    'identityNumber belongs to a listed profile with other details',
  );
}

export function assertCanListRelative(
  listedProfiles: Profile[],
  listedRow: ProfileRow | undefined,
): void {
  const samePerson = listedProfiles.find(({ id }) => id === listedRow?.id);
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

  // Without a consentEmail there is no revocation link, so the patient ended the grant in the app.
  const isEndedGrant = row.revocationCause === 'relative' && row.consentEmail === null;
  return row.revocationCause !== 'hospital' && !isEndedGrant;
}

/** A pending row has no cause yet, and the revocation journal needs one. */
function removeReplacedProfile(transaction: Transaction, row: ProfileRow): Promise<void> {
  const revocation = { consentStatus: 'revoked', revocationCause: 'accountHolder' } as const;

  return updateProfile(transaction, row.id, {
    ...(row.consentStatus === 'pending' && revocation),
    isRemoved: true,
  });
}

/** Stores `relative` as the account's only listed profile of that person, and returns its id. */
async function saveRelative(
  dependencies: Dependencies,
  transaction: Transaction,
  accountProfiles: ProfileRow[],
  relative: NewRelative & { ownerUserId: string },
  consent: InitialConsent,
): Promise<string> {
  // An edit can give the listed profile the identity of a removed one, so the listed one goes first.
  const previousRows = filterSamePerson(accountProfiles, relative).toSorted(
    (first, second) => Number(first.isRemoved) - Number(second.isRemoved),
  );
  const reusedRow =
    previousRows.find((row) => canReopenProfile(row, relative)) ??
    previousRows.find((row) => row.consentAt === null);

  for (const row of previousRows) {
    // The only active row that reaches this point is a guardian link that has just expired.
    if (row.consentStatus === 'active')
      await applyRevocation(dependencies, transaction, row, GUARDIAN_EXPIRY);
    // Only a resend to the same address keeps its code.
    if (row.consentEmail !== consent.consentEmail) await deleteProfileCodes(transaction, row.id);
    if (row !== reusedRow) await removeReplacedProfile(transaction, row);
  }

  const { ownerUserId, relation, name, birthDate, identityType, identityNumber } = relative;
  const values = { relation, name, birthDate, identityType, identityNumber, ...consent };
  if (!reusedRow) {
    const now = dependencies.clock.now();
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

/** `source` is `stored` for the details of a listed profile, which are not checked for typing errors. */
async function requestLink(
  dependencies: Dependencies,
  userId: string,
  relative: NewRelative,
  source: 'typed' | 'stored',
): Promise<Profile> {
  const { database, clock } = dependencies;
  const today = getToday(dependencies);
  const consent = await prepareConsent(dependencies, userId, relative);

  return database.transaction().execute(async (transaction) => {
    const accountProfiles = await lockAccountProfiles(transaction, userId);
    const listedRow = filterSamePerson(accountProfiles, relative).find((row) => !row.isRemoved);
    const listedProfiles = await listProfiles(transaction, userId, clock.now());
    const accountHolder = requireAccountHolder(listedProfiles);

    assertAdultGuardian(accountHolder, relative, today);
    assertCanListRelative(listedProfiles, listedRow);
    if (source === 'typed') {
      assertPlausibleRelation(accountHolder, relative, today);
      if (listedRow) assertSameEntry(listedRow, relative);
    }

    const profileId = await saveRelative(
      dependencies,
      transaction,
      accountProfiles,
      { ...relative, ownerUserId: userId },
      consent,
    );
    await startConsent(dependencies, transaction, { userId, profileId }, consent);

    await publishUserEvent(transaction, userId, { topic: 'profiles', profileId });
    return getProfile(transaction, profileId, clock.now());
  });
}

export function addRelative(
  dependencies: Dependencies,
  userId: string,
  relative: NewRelative,
): Promise<Profile> {
  assertValidBirthDate(dependencies, relative.birthDate);
  return requestLink(dependencies, userId, relative, 'typed');
}

/** Resending a code and renewing a link both add the relative again, with the stored identity. */
export async function requestConsent(
  dependencies: Dependencies,
  profile: OwnedProfile,
  request: ConsentRequest,
): Promise<Profile> {
  const row = await getAnyProfile(dependencies.database, profile.id);
  assertRelative(row);

  const relative = {
    ...row,
    email: request.email ?? row.consentEmail ?? undefined,
    guardianDeclaration: request.guardianDeclaration,
  };
  return requestLink(dependencies, profile.ownerUserId, relative, 'stored');
}
