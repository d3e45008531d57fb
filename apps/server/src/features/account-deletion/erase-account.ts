import { DAY_MS } from '@portal/contract/durations';
import type { ServerDependencies } from '../../server-dependencies.ts';
import {
  deleteUser,
  findDeletionRequestTime,
  hasConfirmedRequest,
  listUserDocuments,
} from './account-deletion-repository.ts';
import { cancelOpenBookings, cancelRemainingRequests } from './cancel-open-bookings.ts';

// Leaves a margin for outages inside the 30 days that the app promises.
const MAX_POSTPONEMENT_MS = 21 * DAY_MS;

/** Removes the files and rows of a closed account. It can be repeated after a failure at any step. */
export async function eraseAccount(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue' | 'fileStorage'>,
  userId: string,
): Promise<void> {
  const { database, clock, fileStorage } = dependencies;

  const requestedAt = await findDeletionRequestTime(database, userId);
  if (!requestedAt) return;

  // Staff need a confirmed home care request in order to complete it, or to cancel and refund it.
  const canPostpone = clock.now().getTime() - Date.parse(requestedAt) < MAX_POSTPONEMENT_MS;
  if (canPostpone && (await hasConfirmedRequest(database, userId))) return;

  // The files go first, because only the rows record which files belong to the user.
  for (const { fileKey } of await listUserDocuments(database, userId))
    await fileStorage.deleteFile(fileKey);

  await database.transaction().execute(async (transaction) => {
    // An HTTP request that was in progress when the sessions ended may have booked since.
    await cancelOpenBookings(dependencies, transaction, userId);
    // Staff can neither complete nor refund a home care request after its row is deleted.
    await cancelRemainingRequests(dependencies, transaction, userId);
    await deleteUser(transaction, userId);
  });
}
