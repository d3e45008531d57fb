import type { PatientDocument } from '@portal/contract/documents';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { ConversationMessages } from '../../database/tables.generated.ts';
import { buildVisibilityCondition, type ReadingProfile } from '../../profiles/record-visibility.ts';
import { selectDocuments } from '../documents/document-repository.ts';

export type MessageRow = Pick<
  Selectable<ConversationMessages>,
  'id' | 'sender' | 'text' | 'documentIds' | 'sentAt'
> & { staffName: string | null };

/** Oldest first. The caller must have checked access to `conversationId`. */
export function listMessageRows(database: Database, conversationId: string): Promise<MessageRow[]> {
  return database
    .selectFrom('conversationMessages')
    .leftJoin('staffMembers', 'staffMembers.id', 'staffId')
    .select(['conversationMessages.id', 'sender', 'text', 'documentIds', 'sentAt'])
    .select('staffMembers.name as staffName')
    .where('conversationId', '=', conversationId)
    .orderBy('sequenceNumber')
    .execute();
}

export async function insertMessage(
  transaction: Transaction,
  message: Insertable<ConversationMessages>,
): Promise<void> {
  await transaction.insertInto('conversationMessages').values(message).execute();
}

export function listVisibleDocuments(
  database: Database,
  profile: ReadingProfile,
  documentIds: string[],
): Promise<PatientDocument[]> {
  return selectDocuments(database)
    .where(sql<boolean>`documents.id = any (${documentIds})`)
    .where(buildVisibilityCondition('documents', profile))
    .execute();
}
