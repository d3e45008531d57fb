import type { PersonalDetails } from '@portal/contract/account';
import type { Identity } from '@portal/contract/identity';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { assertValidBirthDate } from '../../profiles/birth-date.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import {
  findSelfProfile,
  insertProfile,
  updateProfile,
} from '../../profiles/profile-repository.ts';
import { updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

/** The name plays no part in linking, so correcting its spelling keeps the link. */
function isSamePerson(stored: Identity, edited: Identity): boolean {
  return (
    stored.identityType === edited.identityType &&
    stored.identityNumber === edited.identityNumber &&
    stored.birthDate === edited.birthDate
  );
}

export async function savePersonalDetails(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>,
  userId: string,
  { sex, ...identity }: PersonalDetails,
): Promise<void> {
  assertValidBirthDate(dependencies, identity.birthDate);
  const now = dependencies.clock.now().toISOString();

  await dependencies.database.transaction().execute(async (transaction) => {
    // This update locks the user row, so concurrent requests create one self profile.
    await updateUser(transaction, userId, { sex });
    const profile = await findSelfProfile(transaction, userId);

    if (profile) {
      const changes = isSamePerson(profile, identity) ? identity : { ...identity, patientId: null };
      await updateProfile(transaction, profile.id, changes);
    } else {
      await insertProfile(transaction, {
        ...identity,
        ownerUserId: userId,
        relation: 'self',
        consentStatus: 'active',
        consentAt: now,
        createdAt: now,
      });
    }

    await linkConfirmedProfiles(dependencies, transaction, { userId });
    await publishUserEvent(transaction, userId, { topic: 'profiles' });
  });
}
