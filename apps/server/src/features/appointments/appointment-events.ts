import type { Appointment } from '@portal/contract/appointments';
import type { Transaction } from '../../database/database.ts';
import { publishProfileEvent } from '../../events/publish-live-event.ts';
import { insertFeedEvent } from '../event-feed/event-feed-repository.ts';

/** Tells the back office and the patient's open apps about a change, when `transaction` commits. */
export async function publishAppointmentChange(
  transaction: Transaction,
  type: 'appointmentBooked' | 'appointmentRescheduled' | 'appointmentCancelled',
  appointment: Appointment,
  now: Date,
): Promise<void> {
  const { id, profileId, doctor, kind, startsAt, cancelledBy } = appointment;

  await insertFeedEvent(
    transaction,
    { type, data: { appointmentId: id, doctorCode: doctor.code, kind, startsAt, cancelledBy } },
    now,
  );
  await publishProfileEvent(transaction, profileId, { topic: 'appointments', recordId: id });
}
