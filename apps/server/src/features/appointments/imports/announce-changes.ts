import type { Actor } from '@portal/contract/actor';
import type { Transaction } from '../../../database/database.ts';
import { insertFeedEvents } from '../../../events/event-feed-repository.ts';
import { splitIntoBatches } from '../../../imports/import-row.ts';
import type { NotificationDependencies } from '../../../notifications/create-notification.ts';
import { listRecordReaders } from '../../../profiles/record-reader-repository.ts';
import {
  buildAppointmentFeedEvent,
  notifyOfCancellation,
  notifyOfChange,
} from '../appointment-events.ts';
import { buildAppointmentScope } from './import-repository.ts';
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

  // One query excludes the patients without the app, who are most of a large import.
  const scope = buildAppointmentScope(futureChanges.map(({ current }) => current.id));
  const readers = await listRecordReaders(transaction, [scope], now);
  const readableIds = new Set(readers.flatMap(({ recordIds }) => recordIds));

  for (const change of futureChanges.filter(({ current }) => readableIds.has(current.id))) {
    const changeKind = classifyChange(change);

    if (changeKind === 'cancelled')
      await notifyOfCancellation(dependencies, transaction, change.current);
    else if (changeKind)
      await notifyOfChange(dependencies, transaction, change.current, changeKind);
  }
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
