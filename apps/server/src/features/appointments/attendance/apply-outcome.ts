import { SYSTEM_ACTOR, type Actor } from '@portal/contract/actor';
import type { Appointment } from '@portal/contract/appointments';
import type { Transaction } from '../../../database/database.ts';
import {
  notifyProfile,
  type NotificationDependencies,
} from '../../../notifications/create-notification.ts';
import { CLINICIAN_ABSENCE_REASONS } from '../../../notifications/messages/appointment-messages.ts';
import { buildCancellationNotification, publishAppointmentEvent } from '../appointment-events.ts';
import { updateAppointment } from '../appointment-repository.ts';
import { applyCancellation } from '../cancel-appointment.ts';
import { getOwnerLanguage, listAttendanceEvidence } from './attendance-repository.ts';
import { decideOutcome } from './decide-outcome.ts';

async function cancelForClinicianAbsence(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  appointment: Appointment,
): Promise<void> {
  const language = await getOwnerLanguage(transaction, appointment.profileId);
  const cancelledAppointment = await applyCancellation(
    transaction,
    appointment,
    {
      actor: SYSTEM_ACTOR,
      cancelledBy: 'hospital',
      cancellationReason: CLINICIAN_ABSENCE_REASONS[language],
    },
    dependencies.clock.now(),
  );

  const notification = buildCancellationNotification(cancelledAppointment, {
    wasClinicianAbsent: true,
  });
  await notifyProfile(dependencies, transaction, appointment.profileId, notification);
}

/** Applies and returns the outcome of `appointment`, which must be locked in `transaction`. */
export async function applyAppointmentOutcome(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  appointment: Appointment,
  actor: Actor,
): Promise<Appointment['status']> {
  const evidence = await listAttendanceEvidence(transaction, appointment.id);

  const status = decideOutcome(appointment, evidence, dependencies.clock.now());
  if (status === appointment.status) return status;

  if (status === 'cancelled') {
    await cancelForClinicianAbsence(dependencies, transaction, appointment);
  } else {
    await updateAppointment(transaction, appointment.id, { status, statusActor: actor });
    await publishAppointmentEvent(transaction, appointment, dependencies.clock.now());
  }
  return status;
}
