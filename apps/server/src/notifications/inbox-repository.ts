import { notificationTypeSchema } from '@portal/contract/notifications';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { RELATIVE_SUBJECT_ID } from '../access/log/subject-repository.ts';
import type { Database } from '../database/database.ts';
import { createPage, decodeCursor, sequenceNumberSchema } from '../database/pagination.ts';
import type { QueryValue } from '../database/query-value.ts';
import type { DB } from '../database/tables.generated.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';
import type { StoredNotification } from './notification-types.ts';
import { buildSubjectCondition, buildSubjectDetails } from './subject-repository.ts';

// After a rollback or during a rolling upgrade, the table can have types of a later release.
const KNOWN_TYPES = notificationTypeSchema.options.map((type) => sql.lit(type));

/**
 * An item is visible while its profile has active consent and can see its subject. The join on the
 * owner keeps PostgreSQL from hashing every profile, which it prefers for so costly a condition.
 */
function selectVisibleNotifications(
  database: Database,
  now: QueryValue<Date>,
): SelectQueryBuilder<DB, 'notifications' | 'profiles', object> {
  return database
    .selectFrom('notifications')
    .innerJoin('profiles', 'profiles.id', 'notifications.profileId')
    .whereRef('profiles.ownerUserId', '=', 'notifications.userId')
    .where('notifications.type', 'in', KNOWN_TYPES)
    .where(buildActiveConsentCondition(now))
    .where(buildSubjectCondition(now));
}

function selectStoredNotifications(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'notifications' | 'profiles' | 'users', StoredNotification> {
  return selectVisibleNotifications(database, now)
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['notifications.id', 'notifications.createdAt', 'sequenceNumber', 'readAt', 'link'])
    .select(['userId', 'profileId', 'users.language', 'profiles.name as patientName'])
    .select(['type', 'subjectKind', 'parameters', 'storedText'])
    .select(buildSubjectDetails(now).as('subject'))
    .$castTo<StoredNotification>();
}

export function findVisibleNotification(
  database: Database,
  notificationId: string,
  now: Date,
): Promise<StoredNotification | undefined> {
  return selectStoredNotifications(database, now)
    .where('notifications.id', '=', notificationId)
    .executeTakeFirst();
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<StoredNotification & { relativeSubjectId: string | null }>> {
  let query = selectStoredNotifications(database, now)
    .select(RELATIVE_SUBJECT_ID.as('relativeSubjectId'))
    .where('notifications.userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);

  if (cursor)
    query = query.where('sequenceNumber', '<', decodeCursor(cursor, sequenceNumberSchema));

  return createPage(await query.execute(), limit, (item) => item.sequenceNumber);
}

export function selectUnreadCount(
  database: Database,
  userId: QueryValue<string>,
  now: QueryValue<Date>,
): SelectQueryBuilder<DB, 'notifications' | 'profiles', { unreadCount: number }> {
  return selectVisibleNotifications(database, now)
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where('notifications.userId', '=', userId)
    .where('readAt', 'is', null);
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const { unreadCount } = await selectUnreadCount(database, userId, now).executeTakeFirstOrThrow();
  return unreadCount;
}

/** Marks every item of `userId` when `link` is undefined. Returns false when none was unread. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  link: string | undefined,
  now: Date,
): Promise<boolean> {
  let query = database
    .updateTable('notifications')
    .set({ readAt: now.toISOString() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);

  // An item of format version 1 for several reports links to their list, so its subject matches too.
  if (link)
    query = query.where(sql<boolean>`(link = ${link} or strpos(${link}, '/' || subject_id) > 0)`);

  const { numUpdatedRows } = await query.executeTakeFirst();
  return numUpdatedRows > 0n;
}
