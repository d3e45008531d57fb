import type { LiveEvent } from '@portal/contract/live-events';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';

export const LIVE_EVENT_CHANNEL = 'live_events';
export const SESSION_END_CHANNEL = 'session_ends';

export interface LiveEventPayload extends LiveEvent {
  userId: string;
}

type RecordEvent = Omit<LiveEvent, 'profileId'>;

// Inside a transaction, PostgreSQL delivers a notification on commit and drops it on rollback.

export async function publishUserEvent(
  database: Database,
  userId: string,
  event: LiveEvent,
): Promise<void> {
  const payload: LiveEventPayload = { userId, ...event };
  await sql`select pg_notify(${LIVE_EVENT_CHANNEL}, ${JSON.stringify(payload)})`.execute(database);
}

async function publishToActiveProfiles(
  database: Database,
  profileCondition: RawBuilder<boolean>,
  event: RecordEvent,
): Promise<void> {
  await sql`
    select pg_notify(
      ${LIVE_EVENT_CHANNEL},
      (${JSON.stringify(event)}::jsonb || jsonb_build_object('userId', owner_user_id, 'profileId', id))::text
    )
    from profiles
    where ${profileCondition} and consent_status = 'active'
  `.execute(database);
}

/** Publishes to the owner of `profileId`, only while its consent is active. */
export async function publishProfileEvent(
  database: Database,
  profileId: string,
  event: RecordEvent,
): Promise<void> {
  await publishToActiveProfiles(database, sql`id = ${profileId}`, event);
}

/** Publishes to the owner of each active profile that is linked to one of `patientIds`. */
export async function publishPatientEvent(
  database: Database,
  patientIds: string[],
  event: RecordEvent,
): Promise<void> {
  await publishToActiveProfiles(database, sql`patient_id = any (${patientIds})`, event);
}

/** Closes the WebSockets of `session` on every server process. */
export async function publishSessionEnd(
  database: Database,
  session: { id: string; userId: string },
): Promise<void> {
  await sql`select pg_notify(${SESSION_END_CHANNEL}, ${JSON.stringify(session)})`.execute(database);
}
