import type { PersonalDetails } from '@portal/contract/account';
import { ApiError } from '@portal/contract/errors';
import { isSamePerson } from '@portal/contract/identity';
import type { Transaction } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { assertValidBirthDate } from '../../profiles/birth-date.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import {
  findSelfProfile,
  insertProfile,
  updateProfile,
} from '../../profiles/profile-repository.ts';
import { getAccount, lockUser, updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>;

async function writePersonalDetails(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  { sex, ...identity }: PersonalDetails,
): Promise<void> {
  assertValidBirthDate(dependencies, identity.birthDate);
  const now = dependencies.clock.now().toISOString();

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
}

export function savePersonalDetails(
  dependencies: Dependencies,
  userId: string,
  details: PersonalDetails,
): Promise<void> {
  return dependencies.database
    .transaction()
    .execute((transaction) => writePersonalDetails(dependencies, transaction, userId, details));
}

export function updatePersonalDetails(
  dependencies: Dependencies,
  userId: string,
  changes: Partial<PersonalDetails>,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { personalDetails } = await getAccount(transaction, userId);
    if (!personalDetails)
      throw new ApiError('not_found', `userId=${userId} has no personal details to change`);

    await writePersonalDetails(dependencies, transaction, userId, {
      ...personalDetails,
      ...changes,
    });
  });
}
