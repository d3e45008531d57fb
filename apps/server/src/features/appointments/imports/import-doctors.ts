import type { DoctorImport } from '@portal/contract/directory';
import type { ImportContext } from '../../../imports/import-context.ts';
import { splitIntoBatches, type PartialRow } from '../../../imports/import-row.ts';
import { createNotifications } from '../../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../../notifications/record-changes.ts';
import { importDoctors } from '../../directory/import-directory.ts';
import { buildChangeNotification } from '../appointment-events.ts';
import { buildAppointmentScope } from './import-repository.ts';
import {
  copyDoctorUnits,
  lockUpcomingAppointments,
  moveWaitlistEntries,
} from './unit-change-repository.ts';

/** Also moves the upcoming appointments and the waitlist of each doctor who has a new unit. */
export async function importDoctorsWithAppointments(
  context: ImportContext,
  partialRows: PartialRow<DoctorImport, 'code'>[],
): Promise<void> {
  const { transaction, clock } = context;
  const { movedDoctorIds } = await importDoctors(context, partialRows);
  const appointments = await lockUpcomingAppointments(transaction, movedDoctorIds, clock.now());

  for (const batch of splitIntoBatches(appointments)) {
    const ids = batch.map(({ id }) => id);
    await applyRecordChanges(context, transaction, [buildAppointmentScope(ids)], () =>
      copyDoctorUnits(transaction, ids),
    );

    const notifications = batch.map((appointment) => buildChangeNotification(appointment, 'moved'));
    await createNotifications(context, transaction, { table: 'appointments' }, notifications);
  }
  await moveWaitlistEntries(transaction, movedDoctorIds);
}
