import type { SubjectReference } from '@portal/contract/conversations';
import { idSchema, instantSchema } from '@portal/contract/fields';
import type { Page } from '@portal/contract/pagination';
import type { ConversationQuery, QueuedConversation } from '@portal/contract/staff-conversations';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import { createPage, decodeCursor } from '../../database/pagination.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';
import { buildReachableCondition } from './conversation-conditions.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

const CAREGIVER_NAME = sql<string | null>`(
  select holder.name from profiles as holder
  where holder.owner_user_id = profiles.owner_user_id
    and holder.relation = 'self' and holder.id <> profiles.id
)`;

/** The ids of the units whose conversations a caller may handle. */
export type UnitScope = string[] | 'allUnits';

export interface QueueRow extends QueuedConversation, SubjectReference {
  profileId: string;
  caregiverName: string | null;
}

function selectQueueRows(
  database: Database,
  scope: UnitScope,
  now: Date,
): SelectQueryBuilder<DB, 'conversations' | 'profiles' | 'patients' | 'units', QueueRow> {
  const query = database
    .selectFrom('conversations')
    .innerJoin('profiles', 'profiles.id', 'conversations.profileId')
    .innerJoin('patients', 'patients.id', 'conversations.patientId')
    .innerJoin('units', 'units.id', 'conversations.unitId')
    .select(['conversations.id', 'profileId', 'status', 'statusChangedAt'])
    .select(['subjectKind', 'subjectId', CAREGIVER_NAME.as('caregiverName')])
    .select([
      buildJsonObject('units', ['code', 'name']).as('unit'),
      buildJsonObject('patients', ['name', 'birthDate', 'patientNumber']).as('patient'),
      buildReachableCondition(now).as('isReachable'),
    ]);

  return scope === 'allUnits' ? query : query.where(sql<boolean>`unit_id = any (${scope})`);
}

export async function getQueueRow(
  database: Database,
  scope: UnitScope,
  conversationId: string,
  now: Date,
): Promise<QueueRow> {
  const row = await selectQueueRows(database, scope, now)
    .where('conversations.id', '=', conversationId)
    .executeTakeFirst();
  return requireRecord(row, `conversationId=${conversationId}`);
}

export async function listQueueRows(
  database: Database,
  scope: UnitScope,
  { status, unitCode, cursor, limit }: ConversationQuery,
  now: Date,
): Promise<Page<QueueRow>> {
  const direction = status === 'awaitingReply' ? 'asc' : 'desc';
  let query = selectQueueRows(database, scope, now)
    .where('status', '=', status)
    .orderBy('statusChangedAt', direction)
    .orderBy('conversations.id', direction)
    .limit(limit + 1);

  if (unitCode) query = query.where('units.code', '=', unitCode);
  if (cursor) {
    query = query.where(
      sql`(status_changed_at, conversations.id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(decodeCursor(cursor, sortKeySchema))})`,
    );
  }
  return createPage(await query.execute(), limit, (row) => [row.statusChangedAt, row.id]);
}
