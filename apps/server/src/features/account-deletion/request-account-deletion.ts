import { insertDeletedUser } from '../../access/deleted-users.ts';
import { deleteUserSessions } from '../../access/sessions.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { updateUser } from '../account/user-repository.ts';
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
    // Without a phone number nobody can sign in, and the number is free for a new account.
    await updateUser(transaction, userId, {
      phone: null,
      deletionRequestedAt: clock.now().toISOString(),
    });
    await deleteUserSessions(transaction, userId);
    await insertDeletedUser(transaction, userId);

    await cancelOpenBookings(dependencies, transaction, userId);
    await jobQueue.enqueueJob(transaction, accountErasureJob, { userId });
  });
}
