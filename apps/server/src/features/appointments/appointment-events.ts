import { randomUUID } from 'node:crypto';
import type { Actor } from '@portal/contract/actor';
import type { AppointmentDetails } from '@portal/contract/appointments';
import type { Database, Transaction } from '../../database/database.ts';
import { insertFeedEvent, type NewFeedEvent } from '../../events/event-feed-repository.ts';
import { publishRecordEvent } from '../../events/publish-live-event.ts';
import {
  notifyAppointmentReaders,
  type NewNotification,
  type NotificationDependencies,
} from '../../notifications/create-notification.ts';
import type {
  CancellationParameters,
  ChangeParameters,
} from '../../notifications/notification-types.ts';

export interface AppointmentEvent {
  type: 'appointmentBooked' | 'appointmentRescheduled' | 'appointmentCancelled';
  actor: Actor;
}

type FeedDetails = Pick<AppointmentDetails, 'id' | 'code' | 'kind' | 'startsAt' | 'cancelledBy'> & {
  doctor: { code: string };
};

type AppointmentTime = Pick<AppointmentDetails, 'id' | 'startsAt'>;

export function buildAppointmentFeedEvent(
  event: AppointmentEvent,
  { id, code, doctor, kind, startsAt, cancelledBy }: FeedDetails,
): NewFeedEvent {
  return {
    ...event,
    data: { appointmentId: id, code, doctorCode: doctor.code, kind, startsAt, cancelledBy },
  };
}

/** Reports a change of `appointment` to the back office. */
export async function insertAppointmentFeedEvent(
  transaction: Transaction,
  event: AppointmentEvent,
  appointment: FeedDetails,
  now: Date,
): Promise<void> {
  await insertFeedEvent(transaction, buildAppointmentFeedEvent(event, appointment), now);
}

/** Reports a change of `appointment` to the open apps of every profile that can read it. */
export async function publishAppointmentEvent(
  database: Database,
  { id }: AppointmentDetails,
  now: Date,
): Promise<void> {
  await publishRecordEvent(database, 'appointments', { topic: 'appointments', recordId: id }, now);
}

// Each change is made once, under the appointment's lock, so these need no deduplication.

export function buildCancellationNotification(
  { id, startsAt }: AppointmentTime,
  parameters: Omit<CancellationParameters, 'startsAt'> = {},
): NewNotification {
  return {
    type: 'appointment-cancelled',
    subjectKind: 'appointment',
    subjectId: id,
    parameters: { ...parameters, startsAt },
    deduplicationKey: randomUUID(),
  };
}

export function buildChangeNotification(
  { id, startsAt }: AppointmentTime,
  change: ChangeParameters['change'],
): NewNotification {
  return {
    type: 'appointment-changed',
    subjectKind: 'appointment',
    subjectId: id,
    parameters: { startsAt, change },
    deduplicationKey: randomUUID(),
  };
}

export function notifyOfCancellation(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  appointment: AppointmentTime,
  parameters: Omit<CancellationParameters, 'startsAt'> = {},
  excludedUserId?: string,
): Promise<void> {
  return notifyAppointmentReaders(
    dependencies,
    transaction,
    buildCancellationNotification(appointment, parameters),
    excludedUserId,
  );
}

export function notifyOfChange(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  appointment: AppointmentTime,
  change: ChangeParameters['change'],
  excludedUserId?: string,
): Promise<void> {
  return notifyAppointmentReaders(
    dependencies,
    transaction,
    buildChangeNotification(appointment, change),
    excludedUserId,
  );
}
