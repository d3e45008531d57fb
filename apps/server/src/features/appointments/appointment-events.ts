import type { Actor } from '@portal/contract/actor';
import type { Appointment } from '@portal/contract/appointments';
import type { Database, Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { publishProfileEvent } from '../../events/publish-live-event.ts';
import type { NewNotification } from '../../notifications/create-notification.ts';

type AppointmentEventType = 'appointmentBooked' | 'appointmentRescheduled' | 'appointmentCancelled';

/** Reports a change of `appointment` to the back office. */
export async function insertAppointmentFeedEvent(
  transaction: Transaction,
  event: { type: AppointmentEventType; actor: Actor },
  { id, doctor, kind, startsAt, cancelledBy }: Appointment,
  now: Date,
): Promise<void> {
  await insertFeedEvent(
    transaction,
    { ...event, data: { appointmentId: id, doctorCode: doctor.code, kind, startsAt, cancelledBy } },
    now,
  );
}

/** Reports a change of `appointment` to the patient's open apps. */
export async function publishAppointmentEvent(
  database: Database,
  { id, profileId }: Appointment,
  now: Date,
): Promise<void> {
  await publishProfileEvent(database, profileId, { topic: 'appointments', recordId: id }, now);
}

export function buildCancellationNotification(
  { id, startsAt }: Appointment,
  { wasClinicianAbsent = false } = {},
): NewNotification {
  return {
    type: 'appointment-cancelled',
    subjectKind: 'appointment',
    subjectId: id,
    parameters: { startsAt, wasClinicianAbsent },
    deduplicationKey: `appointment-cancelled:${id}`,
  };
}
