import type { NotificationPreferences } from '@portal/contract/notifications';
import type { Database } from '../database/database.ts';

const DEFAULT_PREFERENCES: NotificationPreferences = { mutedTypes: [], showsDetails: false };

export async function getPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreferences> {
  const preferences = await database
    .selectFrom('notificationPreferences')
    .select(['mutedTypes', 'showsDetails'])
    .where('userId', '=', userId)
    .$castTo<NotificationPreferences>()
    .executeTakeFirst();
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function savePreferences(
  database: Database,
  userId: string,
  preferences: NotificationPreferences,
): Promise<void> {
  await database
    .insertInto('notificationPreferences')
    .values({ userId, ...preferences })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(preferences))
    .execute();
}
