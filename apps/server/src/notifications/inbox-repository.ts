import type { InboxItem, NotificationType } from '@portal/contract/notifications';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { createPage, decodeCursor } from '../database/pagination.ts';
import type { DB } from '../database/tables.generated.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';

const sortKeySchema = z.string().regex(/^\d{1,18}$/);

/** Excludes the items of a profile without active consent, and those of an unlinked patient. */
export function selectVisibleNotifications(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'notifications' | 'profiles', object> {
  return database
    .selectFrom('notifications')
    .innerJoin('profiles', 'profiles.id', 'notifications.profileId')
    .where(buildActiveConsentCondition(now))
    .where((eb) =>
      eb.or([
        eb('notifications.patientId', 'is', null),
        eb('notifications.patientId', '=', eb.ref('profiles.patientId')),
      ]),
    );
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<InboxItem>> {
  let query = selectVisibleNotifications(database, now)
    .select(['notifications.id', 'notifications.createdAt', 'sequenceNumber', 'profileId'])
    .select(['type', 'title', 'body', 'link', 'readAt'])
    .$narrowType<{ type: NotificationType }>()
    .where('notifications.userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);

  if (cursor) query = query.where('sequenceNumber', '<', decodeCursor(cursor, sortKeySchema));

  return createPage(await query.execute(), limit, (item) => item.sequenceNumber);
}

export function selectUnreadCount(
  database: Database,
  userId: string,
  now: Date,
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

/** Marks every item of `userId` when `link` is undefined. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  link: string | undefined,
  now: Date,
): Promise<void> {
  let query = database
    .updateTable('notifications')
    .set({ readAt: now.toISOString() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);

  if (link) query = query.where('link', '=', link);

  await query.execute();
}
