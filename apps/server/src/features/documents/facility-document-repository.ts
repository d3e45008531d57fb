import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Documents } from '../../database/tables.generated.ts';
import { matchCodes } from '../../imports/reference-repository.ts';
import type { RecordScope } from '../../profiles/record-reader-repository.ts';

export type DocumentRow = Selectable<Documents>;

const PUBLISHED_COLUMNS = [
  'id',
  'patientId',
  'createdAt',
  'fileKey',
  'mimeType',
  'sizeBytes',
  'contentHash',
] as const;

export type PublishedDocument = Pick<DocumentRow, (typeof PUBLISHED_COLUMNS)[number]>;

export function buildDocumentScopes(codes: string[]): RecordScope[] {
  return [{ table: 'documents', condition: matchCodes('documents.code', codes) }];
}

export function findDocumentByCode(
  database: Database,
  code: string,
): Promise<PublishedDocument | undefined> {
  return database
    .selectFrom('documents')
    .select(PUBLISHED_COLUMNS)
    .where('code', '=', code)
    .executeTakeFirst();
}

/** The lock keeps the visit from being retracted before `transaction` commits. */
export async function findPatientVisitId(
  transaction: Transaction,
  patientId: string,
  visitCode: string,
): Promise<string | undefined> {
  const visit = await transaction
    .selectFrom('visits')
    .select('id')
    .where('code', '=', visitCode)
    .where('patientId', '=', patientId)
    .forKeyShare()
    .executeTakeFirst();
  return visit?.id;
}

export async function updateDocumentRestrictions(
  transaction: Transaction,
  codes: string[],
  restrictions: Pick<DocumentRow, 'releaseAt' | 'selfOnly'>,
): Promise<void> {
  await transaction
    .updateTable('documents')
    .set(restrictions)
    .where(matchCodes('code', codes))
    .execute();
}

export async function markDocumentsSelfOnly(
  transaction: Transaction,
  codes: string[],
): Promise<void> {
  await sql`update documents set self_only = true where ${matchCodes('code', codes)}`.execute(
    transaction,
  );
}

export async function listDocumentCodes(database: Database, ids: string[]): Promise<string[]> {
  const { rows } = await sql<{ code: string }>`
    select code from documents where id = any (${ids})
  `.execute(database);
  return rows.map(({ code }) => code);
}

export function deleteDocumentsByCode(
  transaction: Transaction,
  codes: string[],
): Promise<{ code: string; fileKey: string }[]> {
  return transaction
    .deleteFrom('documents')
    .where(sql<boolean>`code = any (${codes})`)
    .returning(['code', 'fileKey'])
    .$narrowType<{ code: string }>()
    .execute();
}
