import type { Actor } from '@portal/contract/actor';
import { insertDeletedUser } from '../../access/deleted-user-repository.ts';
import { deleteUserSessions } from '../../access/sessions.ts';
import type { Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { closeAccountConversations } from '../conversations/apply-closure.ts';
import { accountErasureJob, deletionConfirmationJob } from './account-deletion-jobs.ts';
import {
  deleteUserChallenges,
  listConfirmedRequests,
  listProfileIds,
} from './account-deletion-repository.ts';
import { cancelLaterVisits, cancelOpenBookings } from './cancel-open-bookings.ts';
import { insertDeletionConfirmation } from './deletion-confirmation-repository.ts';
import { getLastVisitDate } from './remaining-visits.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>;

async function publishAccountDeletion(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  now: Date,
): Promise<void> {
  const profileIds = await listProfileIds(transaction, userId);
  const requestIds = (await listConfirmedRequests(transaction, userId)).map(({ id }) => id);

  await insertFeedEvent(
    transaction,
    {
      type: 'accountDeleted',
      actor,
      data: { userId, profileIds, requestIds },
    },
    now,
  );
}

/** `accountErasureJob` then removes the account's rows and files. */
export async function closeAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  actor: Actor,
  userId: string,
): Promise<void> {
  const { clock, jobQueue } = dependencies;
  const lastVisitDate = getLastVisitDate(getToday(dependencies));

  await deleteUserChallenges(transaction, userId);
  await updateUser(transaction, userId, { deletionRequestedAt: clock.now().toISOString() });
  await deleteUserSessions(transaction, userId);
  await insertDeletedUser(transaction, userId);
  await cancelOpenBookings(dependencies, transaction, userId);
  await cancelLaterVisits(dependencies, transaction, userId, lastVisitDate);
  await closeAccountConversations(transaction, actor, userId, clock.now());
  await publishAccountDeletion(transaction, actor, userId, clock.now());

  // This prevents sign-in and frees the number. It follows the cancellations, because changing a
  // unique column blocks notification inserts, whose transactions hold the locks of the bookings.
  await updateUser(transaction, userId, { phone: null });
  await jobQueue.enqueueJob(transaction, accountErasureJob, { userId });
}

export async function closeAccountAndConfirm(
  dependencies: Dependencies,
  transaction: Transaction,
  actor: Actor,
  userId: string,
): Promise<void> {
  await closeAccount(dependencies, transaction, actor, userId);
  await insertDeletionConfirmation(transaction, userId, dependencies.clock.now());
  await dependencies.jobQueue.enqueueJob(transaction, deletionConfirmationJob, { userId });
}

export function requestAccountDeletion(
  dependencies: Dependencies,
  actor: Actor,
  userId: string,
): Promise<void> {
  return dependencies.database
    .transaction()
    .execute((transaction) => closeAccountAndConfirm(dependencies, transaction, actor, userId));
}
