import type {
  NotificationPreferenceChanges,
  NotificationPreferences,
} from '@portal/contract/notifications';
import type { Database } from '../database/database.ts';
import { publishUserEvent } from '../events/publish-live-event.ts';
import { lockUser } from '../profiles/user-repository.ts';
import { getPreferences, savePreferences } from './preference-repository.ts';

function writePreferences(
  database: Database,
  userId: string,
  buildPreferences: (stored: NotificationPreferences) => NotificationPreferences,
): Promise<NotificationPreferences> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const preferences = buildPreferences(await getPreferences(transaction, userId));

    await savePreferences(transaction, userId, preferences);
    await publishUserEvent(transaction, userId, { topic: 'account' });
    return preferences;
  });
}

export async function replacePreferences(
  database: Database,
  userId: string,
  preferences: NotificationPreferences,
): Promise<void> {
  await writePreferences(database, userId, () => preferences);
}

export function updatePreferences(
  database: Database,
  userId: string,
  { typesToMute = [], typesToUnmute = [], showsDetails }: NotificationPreferenceChanges,
): Promise<NotificationPreferences> {
  return writePreferences(database, userId, (stored) => ({
    mutedTypes: [...new Set([...stored.mutedTypes, ...typesToMute])].filter(
      (type) => !typesToUnmute.includes(type),
    ),
    showsDetails: showsDetails ?? stored.showsDetails,
  }));
}
