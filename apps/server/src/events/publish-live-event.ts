import type { LiveEvent } from '@portal/contract/live-events';
import type { Database } from '../database/database.ts';
import type { RecordTable } from '../profiles/record-visibility.ts';
import { notifyChannel, notifyChannelPerProfile } from './channel-repository.ts';

export const LIVE_EVENT_CHANNEL = 'live_events';
export const SESSION_END_CHANNEL = 'session_ends';

export interface LiveEventPayload extends LiveEvent {
  userId: string;
}

type RecordEvent = Omit<LiveEvent, 'profileId'>;

export function publishUserEvents(database: Database, events: LiveEventPayload[]): Promise<void> {
  return notifyChannel(database, LIVE_EVENT_CHANNEL, events);
}

export function publishUserEvent(
  database: Database,
  userId: string,
  event: LiveEvent,
): Promise<void> {
  return publishUserEvents(database, [{ userId, ...event }]);
}

/** Publishes to the owner of `profileId`, only while its consent is active. */
export async function publishProfileEvent(
  database: Database,
  profileId: string,
  event: RecordEvent,
  now: Date,
): Promise<void> {
  const message = { channel: LIVE_EVENT_CHANNEL, payload: event };
  await notifyChannelPerProfile(database, message, { profileId }, now);
}

/** Publishes to the owner of each active profile that is linked to one of `patientIds`. */
export async function publishPatientEvent(
  database: Database,
  patientIds: string[],
  event: RecordEvent,
  now: Date,
): Promise<void> {
  const message = { channel: LIVE_EVENT_CHANNEL, payload: event };
  await notifyChannelPerProfile(database, message, { patientIds }, now);
}

/** Publishes to the owner of each active profile that can read `event.recordId` in `table`. */
export async function publishRecordEvent(
  database: Database,
  table: RecordTable,
  event: RecordEvent & { recordId: string },
  now: Date,
): Promise<void> {
  const message = { channel: LIVE_EVENT_CHANNEL, payload: event };
  await notifyChannelPerProfile(database, message, { table, recordId: event.recordId }, now);
}

/** Closes the WebSockets of `session` on every server process. */
export async function publishSessionEnd(
  database: Database,
  session: { id: string; userId: string },
): Promise<void> {
  await notifyChannel(database, SESSION_END_CHANNEL, [session]);
}
