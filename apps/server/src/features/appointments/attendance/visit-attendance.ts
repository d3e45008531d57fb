// Each function needs `appointment` to be locked in the import's transaction.
import type { AppointmentDetails } from '@portal/contract/appointments';
import type { ImportContext } from '../../../imports/import-context.ts';
import { publishAppointmentEvent } from '../appointment-events.ts';
import { updateAppointment } from '../appointment-repository.ts';
import { applyAppointmentOutcome } from './apply-outcome.ts';
import {
  deleteVisitEvidence,
  hasOverlappingBooking,
  insertAttendanceEvidence,
  listAttendanceEvidence,
} from './attendance-repository.ts';

/** It overrides a no-show report without deleting it, so that a withdrawal restores that report. */
export async function recordVisitAttendance(
  context: ImportContext,
  appointment: AppointmentDetails,
): Promise<void> {
  const { transaction, clock, actor } = context;

  await insertAttendanceEvidence(transaction, [appointment.id], 'reportedByHospital', clock.now(), {
    isFromVisit: true,
  });
  await applyAppointmentOutcome(context, transaction, appointment, actor);
}

/** Undoes an attendance that only a visit has reported. */
export async function withdrawVisitAttendance(
  context: ImportContext,
  appointment: AppointmentDetails,
): Promise<void> {
  const { transaction, clock, actor } = context;
  if (!(await deleteVisitEvidence(transaction, appointment.id))) return;

  const evidence = await listAttendanceEvidence(transaction, appointment.id);
  const mayBecomeBooked =
    appointment.status === 'completed' && !evidence.includes('noShowReportedByHospital');

  // When the patient has booked that time again, this appointment cannot return to status=booked.
  if (mayBecomeBooked && (await hasOverlappingBooking(transaction, appointment))) {
    await updateAppointment(transaction, appointment.id, { isAttendanceUnconfirmed: true });
    await publishAppointmentEvent(transaction, appointment, clock.now());
  } else {
    await applyAppointmentOutcome(context, transaction, appointment, actor);
  }
}
