import { SYSTEM_ACTOR, type Actor } from '@portal/contract/actor';
import type { AppointmentDetails } from '@portal/contract/appointments';
import type { Transaction } from '../../../database/database.ts';
import { type NotificationDependencies } from '../../../notifications/create-notification.ts';
import { CLINICIAN_ABSENCE_REASONS } from '../../../notifications/messages/appointment-messages.ts';
import { notifyOfCancellation, publishAppointmentEvent } from '../appointment-events.ts';
import { updateAppointment } from '../appointment-repository.ts';
import { applyCancellation } from '../cancel-appointment.ts';
import {
  getAppointmentLanguage,
  hasAttendanceOnDoctorDay,
  hasVisitWithoutAppointmentId,
  listAttendanceEvidence,
} from './attendance-repository.ts';
import { decideOutcome } from './decide-outcome.ts';

async function cancelForClinicianAbsence(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  appointment: AppointmentDetails,
): Promise<void> {
  const language = await getAppointmentLanguage(transaction, appointment.id);
  await applyCancellation(
    transaction,
    appointment,
    {
      actor: SYSTEM_ACTOR,
      cancelledBy: 'hospital',
      cancellationReason: CLINICIAN_ABSENCE_REASONS[language],
    },
    dependencies.clock.now(),
  );

  await notifyOfCancellation(dependencies, transaction, appointment, { wasClinicianAbsent: true });
}

/** Applies the outcome of `appointment`, which must be locked in `transaction`, and returns its status. */
export async function applyAppointmentOutcome(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  appointment: AppointmentDetails,
  actor: Actor,
): Promise<AppointmentDetails['status']> {
  const now = dependencies.clock.now();
  const evidence = await listAttendanceEvidence(transaction, appointment.id);
  const isDoctorDayReported = await hasAttendanceOnDoctorDay(transaction, appointment);
  const hasVisit = await hasVisitWithoutAppointmentId(transaction, appointment.id);

  const outcome = decideOutcome(appointment, { evidence, isDoctorDayReported, hasVisit }, now);
  const isAttendanceUnconfirmed = outcome === 'unconfirmed';
  const status = isAttendanceUnconfirmed ? 'completed' : outcome;

  const isUnchanged =
    status === appointment.status &&
    isAttendanceUnconfirmed === appointment.isAttendanceUnconfirmed;
  if (isUnchanged) return status;

  if (status === 'cancelled') {
    await cancelForClinicianAbsence(dependencies, transaction, appointment);
  } else {
    await updateAppointment(transaction, appointment.id, {
      status,
      isAttendanceUnconfirmed,
      statusActor: actor,
    });
    await publishAppointmentEvent(transaction, appointment, now);
  }
  return status;
}
