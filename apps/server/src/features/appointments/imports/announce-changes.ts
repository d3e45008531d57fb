import type { Actor } from '@portal/contract/actor';
import type { Transaction } from '../../../database/database.ts';
import { insertFeedEvents } from '../../../events/event-feed-repository.ts';
import { splitIntoBatches } from '../../../imports/import-row.ts';
import {
  createNotifications,
  type NotificationDependencies,
} from '../../../notifications/create-notification.ts';
import {
  buildAppointmentFeedEvent,
  buildCancellationNotification,
  buildChangeNotification,
} from '../appointment-events.ts';
import type { AppointmentChange } from './import-types.ts';

const FEED_EVENT_TYPES = {
  booked: 'appointmentBooked',
  moved: 'appointmentRescheduled',
  cancelled: 'appointmentCancelled',
} as const;

function classifyChange({
  previous,
  current,
  isMoved,
}: AppointmentChange): keyof typeof FEED_EVENT_TYPES | 'instructions' | undefined {
  if (current.status === 'cancelled')
    return previous?.status === 'booked' ? 'cancelled' : undefined;
  if (current.status !== 'booked') return undefined;
  if (previous?.status !== 'booked') return 'booked';

  if (previous.patientId && previous.patientId !== current.patientId) return 'booked';
  if (isMoved || previous.kind !== current.kind) return 'moved';
  return current.instructions && current.instructions !== previous.instructions
    ? 'instructions'
    : undefined;
}

/** A new row has no event, because a system that copies the feed's bookings would duplicate it. */
function insertChangeEvents(
  transaction: Transaction,
  actor: Actor,
  changes: AppointmentChange[],
  now: Date,
): Promise<void> {
  const events = changes.flatMap((change) => {
    const changeKind = classifyChange(change);
    if (!change.previous || !changeKind || changeKind === 'instructions') return [];

    const doctor = { code: change.row.importedRow.doctorCode };
    return buildAppointmentFeedEvent(
      { type: FEED_EVENT_TYPES[changeKind], actor },
      { ...change.current, doctor },
    );
  });
  return insertFeedEvents(transaction, events, now);
}

async function notifyPatients(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  changes: AppointmentChange[],
): Promise<void> {
  const now = dependencies.clock.now();
  const futureChanges = changes.filter(({ current }) => new Date(current.endsAt) > now);

  const notifications = futureChanges.flatMap((change) => {
    const changeKind = classifyChange(change);

    if (changeKind === 'cancelled') return buildCancellationNotification(change.current);
    return changeKind ? buildChangeNotification(change.current, changeKind) : [];
  });
  await createNotifications(dependencies, transaction, { table: 'appointments' }, notifications);
}

/** Adds the stored `changes` to the feed, and notifies the patients of those that are still ahead. */
export async function announceChanges(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  actor: Actor,
  changes: AppointmentChange[],
): Promise<void> {
  for (const batch of splitIntoBatches(changes)) {
    await insertChangeEvents(transaction, actor, batch, dependencies.clock.now());
    await notifyPatients(dependencies, transaction, batch);
  }
}
