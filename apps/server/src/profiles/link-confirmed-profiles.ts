import type { Transaction } from '../database/database.ts';
import { publishUserEvent } from '../events/publish-live-event.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import {
  updateConfirmedLinks,
  type ChangedProfile,
  type LinkScope,
} from './patient-link-repository.ts';

export async function publishLinkChanges(
  transaction: Transaction,
  profiles: ChangedProfile[],
): Promise<void> {
  for (const { id, ownerUserId } of profiles) {
    await publishUserEvent(transaction, ownerUserId, { topic: 'profiles', profileId: id });
  }
}

/** Call it after a code is entered, and after a profile or a patient is saved. */
export async function linkConfirmedProfiles(
  { clock }: Pick<ServerDependencies, 'clock'>,
  transaction: Transaction,
  scope: LinkScope,
): Promise<void> {
  await publishLinkChanges(
    transaction,
    await updateConfirmedLinks(transaction, scope, clock.now()),
  );
}
