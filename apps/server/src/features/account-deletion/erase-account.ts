import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import {
  deleteUser,
  detachAppointments,
  findDeletionRequestTime,
  listUserDocuments,
} from './account-deletion-repository.ts';
import { cancelOpenBookings, cancelRemainingRequests } from './cancel-open-bookings.ts';
import { hasRemainingVisit } from './remaining-visits.ts';

/** Removes the files and rows of a closed account. It can be repeated after a failure at any step. */
export async function eraseAccount(
  dependencies: Pick<
    ServerDependencies,
    'database' | 'clock' | 'configuration' | 'jobQueue' | 'fileStorage'
  >,
  userId: string,
): Promise<void> {
  const { database, fileStorage } = dependencies;

  const requestedAt = await findDeletionRequestTime(database, userId);
  if (!requestedAt) return;

  const dates = { deletionDate: getCalendarDate(requestedAt), today: getToday(dependencies) };
  if (await hasRemainingVisit(database, userId, dates)) return;

  // The files go first, because only the rows record which files belong to the user.
  for (const { fileKey } of await listUserDocuments(database, userId))
    await fileStorage.deleteFile(fileKey);

  await database.transaction().execute(async (transaction) => {
    // An HTTP request that was in progress when the sessions ended may have booked since.
    await cancelOpenBookings(dependencies, transaction, userId);
    // Staff can neither complete nor refund a home care request after its row is deleted.
    await cancelRemainingRequests(dependencies, transaction, userId);
    await detachAppointments(transaction, userId);
    await deleteUser(transaction, userId);
  });
}
