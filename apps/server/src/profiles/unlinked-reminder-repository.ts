import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';
import { buildJoinedProfile, buildVisibilityCondition } from './record-visibility.ts';

/** Deletes the reminders of `profileIds` for medicines that they cannot read. Returns the affected ids. */
export async function deleteUnreadableReminders(
  transaction: Transaction,
  profileIds: string[],
  now: Date,
): Promise<Set<string>> {
  const isReadable = buildVisibilityCondition('clinicalItems', buildJoinedProfile(now));

  const { rows } = await sql<{ id: string }>`
    delete from medication_reminders using profiles, clinical_items
    where profiles.id = any (${profileIds}) and profiles.id = medication_reminders.profile_id
      and clinical_items.id = medication_id and ${isReadable} is not true
    returning profiles.id
  `.execute(transaction);
  return new Set(rows.map(({ id }) => id));
}
