import type { Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import type { NewRelative, Profile, RelativeDetails } from '@portal/contract/family';
import { isSamePerson } from '@portal/contract/identity';
import type { OwnedProfile } from '../../access/profile-access.ts';
import { deleteProfileCodes } from '../../access/verification-code-repository.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { assertValidBirthDate } from '../../profiles/birth-date.ts';
import {
  getAnyProfile,
  getProfile,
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
import { applyRevocation, assertRelative } from './revoke-consent.ts';
import { startConsent } from './start-consent.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>;

type RelativeRow = ProfileRow & RelativeDetails;

export async function getRelativeRow(
  database: Database,
  profile: OwnedProfile,
): Promise<RelativeRow> {
  const row = await getAnyProfile(database, profile.id);
  assertRelative(row);

  return row;
}

/** Locks the account's profiles, and checks `edited` against them. */
async function validateEdit(
  dependencies: Dependencies,
  transaction: Transaction,
  edited: RelativeRow,
): Promise<void> {
  const accountProfiles = await lockAccountProfiles(transaction, edited.ownerUserId);
  const listedProfiles = await listProfiles(
    transaction,
    edited.ownerUserId,
    dependencies.clock.now(),
  );

  if (
    !listedProfiles.some(({ id, consentStatus }) => id === edited.id && consentStatus !== 'revoked')
  ) {
    throw new ApiError('not_found', `The link to profileId=${edited.id} is revoked`);
  }

  const isDuplicate = accountProfiles.some(
    (row) => !row.isRemoved && row.id !== edited.id && row.identityNumber === edited.identityNumber,
  );
  if (isDuplicate) {
    throw new ApiError('duplicate_profile', 'identityNumber belongs to another listed profile');
  }

  const accountHolder = requireAccountHolder(listedProfiles);
  assertAdultGuardian(accountHolder, edited, getToday(dependencies));
  assertPlausibleRelation(accountHolder, edited, getToday(dependencies));
}

/** A profile that has been active holds data, so an edit must not change who can open it. */
function isSameConsentGiver(row: ProfileRow, consent: InitialConsent): boolean {
  if (row.consentAt === null) return true;
  if (row.confirmedEmail) return consent.consentEmail === row.confirmedEmail;

  // A guardian link that has ended is renewed only with a code.
  return row.consentStatus === 'active' || consent.consentStatus === 'pending';
}

async function replaceIdentity(
  dependencies: Dependencies,
  transaction: Transaction,
  actor: Actor,
  { id: profileId, ownerUserId: userId, birthDate, identityType, identityNumber }: RelativeRow,
  consent: InitialConsent,
): Promise<void> {
  const row = await getAnyProfile(transaction, profileId);
  if (!isSameConsentGiver(row, consent)) {
    throw new ApiError(
      'own_consent_required',
      `profileId=${profileId} accepts neither guardianDeclaration nor an email other than the confirmed one`,
    );
  }

  // Access ends until the code is entered, which the back office must know.
  if (consent.consentStatus === 'pending')
    await applyRevocation(dependencies, transaction, row, { cause: 'accountHolder', actor });

  // These codes were sent for the previous identity.
  await deleteProfileCodes(transaction, profileId);

  await updateProfile(transaction, profileId, {
    ...consent,
    birthDate,
    identityType,
    identityNumber,
    patientId: null,
    revocationCause: null,
    isExpiryNotified: false,
  });
  await startConsent(dependencies, transaction, { userId, profileId }, consent);
}

export async function updateRelative(
  dependencies: Dependencies,
  actor: Actor,
  profile: OwnedProfile,
  changes: Partial<NewRelative>,
): Promise<Profile> {
  const { database, clock } = dependencies;
  const { id: profileId, ownerUserId: userId } = profile;

  const stored = await getRelativeRow(database, profile);
  const edited = { ...stored, email: stored.consentEmail ?? undefined, ...changes };
  assertValidBirthDate(dependencies, edited.birthDate);
  const consent = isSamePerson(stored, edited)
    ? null
    : await prepareConsent(dependencies, userId, edited);

  return database.transaction().execute(async (transaction) => {
    await validateEdit(dependencies, transaction, edited);

    await updateProfile(transaction, profileId, { name: edited.name, relation: edited.relation });
    if (consent) await replaceIdentity(dependencies, transaction, actor, edited, consent);

    await publishUserEvent(transaction, userId, { topic: 'profiles', profileId });
    return getProfile(transaction, profileId, clock.now());
  });
}
