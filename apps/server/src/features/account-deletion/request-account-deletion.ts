import { insertDeletedUser } from '../../access/deleted-user-repository.ts';
import { deleteUserSessions } from '../../access/sessions.ts';
import { updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { accountErasureJob } from './account-deletion-jobs.ts';
import { deleteUserChallenges } from './account-deletion-repository.ts';
import { cancelOpenBookings } from './cancel-open-bookings.ts';

/** Closes the account in one transaction. `accountErasureJob` then removes its rows and files. */
export async function requestAccountDeletion(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>,
  userId: string,
): Promise<void> {
  const { database, clock, jobQueue } = dependencies;

  await database.transaction().execute(async (transaction) => {
    await deleteUserChallenges(transaction, userId);
    await updateUser(transaction, userId, { deletionRequestedAt: clock.now().toISOString() });
    await deleteUserSessions(transaction, userId);
    await insertDeletedUser(transaction, userId);
    await cancelOpenBookings(dependencies, transaction, userId);

    // This prevents sign-in and frees the number. It follows the cancellations, because changing a
    // unique column blocks notification inserts, whose transactions hold the locks of the bookings.
    await updateUser(transaction, userId, { phone: null });
    await jobQueue.enqueueJob(transaction, accountErasureJob, { userId });
  });
}
