import type { Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import { FEED_RETENTION_DAYS, type FeedEvent } from '@portal/contract/event-feed';
import type { PageQuery } from '@portal/contract/pagination';
import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database, Transaction } from '../database/database.ts';
import { decodeCursor, encodeCursor, sequenceNumberSchema } from '../database/pagination.ts';

export type NewFeedEvent = Pick<FeedEvent, 'type' | 'data'> & { actor: Actor };

export async function insertFeedEvents(
  transaction: Transaction,
  events: NewFeedEvent[],
  now: Date,
): Promise<void> {
  if (events.length === 0) return;

  const occurredAt = now.toISOString();
  await transaction
    .insertInto('feedEvents')
    .values(events.map((event) => ({ ...event, data: JSON.stringify(event.data), occurredAt })))
    .execute();
}

export function insertFeedEvent(
  transaction: Transaction,
  event: NewFeedEvent,
  now: Date,
): Promise<void> {
  return insertFeedEvents(transaction, [event], now);
}

/**
 * Numbers up to `limit` committed events after the highest number so far. A cursor over `id` would
 * skip an event whose transaction took its `id` early and committed late. Returns their count.
 */
export function assignSequenceNumbers(database: Database, limit: number): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'event-feed');

    const { numAffectedRows } = await sql`
      with unnumbered as (
        select id, row_number() over (order by id) as row_number
        from feed_events where sequence_number is null order by id limit ${limit}
      )
      update feed_events
      set sequence_number = row_number + (select coalesce(max(sequence_number), 0) from feed_events)
      from unnumbered where unnumbered.id = feed_events.id
    `.execute(transaction);
    return Number(numAffectedRows);
  });
}

export async function listFeedEvents(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<{ items: FeedEvent[]; nextCursor: string }> {
  const lastSequenceNumber = cursor ? decodeCursor(cursor, sequenceNumberSchema) : '0';
  await assignSequenceNumbers(database, limit);

  const items = await database
    .selectFrom('feedEvents')
    .select(['sequenceNumber as id', 'type', 'occurredAt', 'actor', 'data'])
    .where('sequenceNumber', '>', lastSequenceNumber)
    .orderBy('sequenceNumber')
    .limit(limit)
    .$castTo<FeedEvent>()
    .execute();

  const [firstItem] = items;
  if (cursor && firstItem && BigInt(firstItem.id) > BigInt(lastSequenceNumber) + 1n) {
    throw new ApiError(
      'cursor_expired',
      `Events after cursor have been deleted, because the feed keeps ${FEED_RETENTION_DAYS} days; reconcile the records, then read again without a cursor`,
    );
  }
  return { items, nextCursor: encodeCursor(items.at(-1)?.id ?? lastSequenceNumber) };
}
