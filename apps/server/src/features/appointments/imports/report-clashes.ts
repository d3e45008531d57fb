import type { Actor } from '@portal/contract/actor';
import type { AppointmentClash } from '@portal/contract/appointment-imports';
import type { Transaction } from '../../../database/database.ts';
import { insertFeedEvents } from '../../../events/event-feed-repository.ts';
import { splitIntoBatches } from '../../../imports/import-row.ts';
import { acquireScheduleLocks } from '../../slots/schedule-lock-repository.ts';
import { listClashes, type StoredClash } from './clash-repository.ts';
import type { AppointmentChange } from './import-types.ts';
import { hasSameSchedule } from './plan-change.ts';

function occupiesNewTime({ previous, current }: AppointmentChange): boolean {
  return (
    current.status === 'booked' &&
    !(previous?.status === 'booked' && hasSameSchedule(previous, current))
  );
}

function listCancellationClashes(changes: AppointmentChange[]): StoredClash[] {
  return changes
    .filter(({ row, current }) => row.status === 'booked' && current.status === 'cancelled')
    .map(({ current }) => ({
      appointmentId: current.id,
      cause: 'alreadyCancelled',
      otherAppointmentId: null,
    }));
}

/** Returns the clashes of the stored `changes`, and adds them to the feed. Call it just before the commit. */
export async function reportClashes(
  transaction: Transaction,
  actor: Actor,
  changes: AppointmentChange[],
  now: Date,
): Promise<AppointmentClash[]> {
  const futureChanges = changes.filter(({ current }) => new Date(current.endsAt) > now);
  const doctorIds = futureChanges.filter(occupiesNewTime).map(({ current }) => current.doctorId);
  await acquireScheduleLocks(transaction, doctorIds);

  const clashes: AppointmentClash[] = [];
  for (const batch of splitIntoBatches(futureChanges)) {
    const appointmentIds = batch.filter(occupiesNewTime).map(({ current }) => current.id);
    const storedClashes = [
      ...(await listClashes(transaction, appointmentIds)),
      ...listCancellationClashes(batch),
    ];
    const clashesById = Map.groupBy(storedClashes, ({ appointmentId }) => appointmentId);

    for (const { row, current } of batch) {
      for (const clash of clashesById.get(current.id) ?? []) {
        clashes.push({ row: row.rowNumber, code: row.code, ...clash });
      }
    }
  }

  for (const batch of splitIntoBatches(clashes)) {
    const events = batch.map(({ code, appointmentId, cause, otherAppointmentId }) => ({
      type: 'appointmentClash' as const,
      actor,
      data: { code, appointmentId, cause, otherAppointmentId },
    }));
    await insertFeedEvents(transaction, events, now);
  }
  return clashes;
}
