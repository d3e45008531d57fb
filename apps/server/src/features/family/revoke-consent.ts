import { SYSTEM_ACTOR, type Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import type { NewRelative, RevocationCause } from '@portal/contract/family';
import { deleteProfileCodes } from '../../access/verification-code-repository.ts';
import type { Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import {
  listBookedAppointmentIds,
  listOpenConversationIds,
  listOpenRequestIds,
} from '../../profiles/consent-repository.ts';
import { insertLinkBlock } from '../../profiles/link-block-repository.ts';
import {
  getPatientContact,
  lockAnyProfile,
  updateProfile,
  type ProfileRow,
} from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteUnlinkedDoses } from '../clinical-lists/reminders/dose-repository.ts';
import { endRelativeReminders } from '../clinical-lists/reminders/end-relative-reminders.ts';
import { releaseWaitlistEntries } from '../waitlist/end-entries.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>;

interface Revocation {
  cause: RevocationCause;
  actor: Actor;
}

export const GUARDIAN_EXPIRY: Revocation = { cause: 'adulthood', actor: SYSTEM_ACTOR };

export function assertRelative(
  row: ProfileRow,
): asserts row is ProfileRow & Pick<NewRelative, 'relation'> {
  if (row.relation !== 'self') return;
  throw new ApiError('invalid_request', `profileId=${row.id} has relation=self`);
}

/** Open appointments and requests stand, so the hospital needs to reach the patient another way. */
async function reportRevocation(
  transaction: Transaction,
  profileId: string,
  { cause, actor }: Revocation,
  now: Date,
): Promise<void> {
  const { patientNumber } = await getPatientContact(transaction, profileId);
  const appointmentIds = await listBookedAppointmentIds(transaction, profileId);
  const requestIds = await listOpenRequestIds(transaction, profileId);
  const conversationIds = await listOpenConversationIds(transaction, profileId);

  await insertFeedEvent(
    transaction,
    {
      type: 'consentRevoked',
      actor,
      data: { profileId, patientNumber, cause, appointmentIds, requestIds, conversationIds },
    },
    now,
  );
}

/** `row` must be locked in `transaction`. */
export async function applyRevocation(
  dependencies: Dependencies,
  transaction: Transaction,
  row: ProfileRow,
  revocation: Revocation,
): Promise<void> {
  const now = dependencies.clock.now();

  assertRelative(row);
  if (row.consentStatus === 'revoked') return;
  if (row.consentStatus === 'active') await reportRevocation(transaction, row.id, revocation, now);

  await releaseWaitlistEntries(transaction, revocation.actor, [row.id], now);

  // A renewal would otherwise send, and accept, a code that the relative has already shared.
  await deleteProfileCodes(transaction, row.id);

  await endRelativeReminders(dependencies, transaction, row.id);
  await deleteUnlinkedDoses(transaction, row);

  // Clearing patientId makes a renewed link prove its access to hospital records again.
  await updateProfile(transaction, row.id, {
    consentStatus: 'revoked',
    revocationCause: revocation.cause,
    patientId: null,
  });
  await publishUserEvent(transaction, row.ownerUserId, { topic: 'profiles', profileId: row.id });
}

export async function revokeConsent(
  dependencies: Dependencies,
  profileId: string,
  revocation: Revocation,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const row = await lockAnyProfile(transaction, profileId);

    await applyRevocation(dependencies, transaction, row, revocation);
    if (revocation.cause !== 'hospital') return;

    // This cause replaces an earlier one, because it stops a guardian from reopening the profile.
    await updateProfile(transaction, profileId, { revocationCause: revocation.cause });
    await insertLinkBlock(transaction, row);
  });
}

export async function removeRelative(
  dependencies: Dependencies,
  actor: Actor,
  profileId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const row = await lockAnyProfile(transaction, profileId);

    await applyRevocation(dependencies, transaction, row, { cause: 'accountHolder', actor });
    await updateProfile(transaction, profileId, { isRemoved: true });
    await publishUserEvent(transaction, row.ownerUserId, { topic: 'profiles', profileId });
  });
}
