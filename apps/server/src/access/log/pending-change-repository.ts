import type { Database } from '../../database/database.ts';
import { insertEntries, type NewEntry } from './entry-repository.ts';

/** A second call for `id` replaces its `subjectIds`. */
export async function savePendingChange(
  database: Database,
  id: string,
  { occurredAt, actorKind, actorId, recordKind, route }: NewEntry,
  subjectIds: string[],
): Promise<void> {
  await database
    .insertInto('accessLogPendingChanges')
    .values({ id, occurredAt, actorKind, actorId, recordKind, route, subjectIds })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ subjectIds }))
    .execute();
}

export async function deletePendingChange(database: Database, id: string): Promise<void> {
  await database.deleteFrom('accessLogPendingChanges').where('id', '=', id).execute();
}

export async function movePendingChangeToLog(database: Database, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const change = await transaction
      .deleteFrom('accessLogPendingChanges')
      .where('id', '=', id)
      .returning(['occurredAt', 'actorKind', 'actorId', 'recordKind', 'route', 'subjectIds'])
      .$narrowType<Pick<NewEntry, 'recordKind'>>()
      .executeTakeFirst();
    if (!change) return;

    await insertEntries(transaction, { ...change, action: 'change' }, change.subjectIds);
  });
}

export function listPendingChangesBefore(
  database: Database,
  cutoff: string,
): Promise<{ id: string }[]> {
  return database
    .selectFrom('accessLogPendingChanges')
    .select('id')
    .where('occurredAt', '<', cutoff)
    .execute();
}
