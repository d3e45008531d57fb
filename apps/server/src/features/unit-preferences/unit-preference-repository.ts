import {
  DEFAULT_UNIT_PREFERENCES,
  type UnitChanges,
  type UnitPreferences,
} from '@portal/contract/unit-preferences';
import type { Database } from '../../database/database.ts';

export async function getUnitPreferences(
  database: Database,
  userId: string,
): Promise<UnitPreferences> {
  const preferences = await database
    .selectFrom('unitPreferences')
    .select(['glucose', 'weight', 'height', 'temperature'])
    .where('userId', '=', userId)
    .$narrowType<UnitPreferences>()
    .executeTakeFirst();

  return preferences ?? DEFAULT_UNIT_PREFERENCES;
}

export async function updateUnitPreferences(
  database: Database,
  userId: string,
  changes: UnitChanges,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;

  await database
    .insertInto('unitPreferences')
    .values({ userId, ...DEFAULT_UNIT_PREFERENCES, ...changes })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
}
