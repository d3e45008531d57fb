import type { PersonalDetails } from '@portal/contract/account';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { assertValidBirthDate } from './birth-date.ts';
import { findSelfProfile, updateUser } from './user-repository.ts';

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
      await transaction
        .updateTable('profiles')
        .set(identity)
        .where('id', '=', profile.id)
        .execute();
    } else {
      await transaction
        .insertInto('profiles')
        .values({
          ...identity,
          ownerUserId: userId,
          relation: 'self',
          consentStatus: 'active',
          consentAt: now,
          createdAt: now,
        })
        .execute();
    }

    await publishUserEvent(transaction, userId, { topic: 'profiles' });
  });
}
