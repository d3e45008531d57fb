import type { FacilityDocumentImport } from '@portal/contract/documents';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';

/** The file is not read, because a row without `contentBase64` keeps it. `file` is its hash. */
export function listStoredDocuments(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<FacilityDocumentImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('documents')
    .innerJoin('patients', 'patients.id', 'documents.patientId')
    .leftJoin('visits', 'visits.id', 'documents.visitId')
    .select(['documents.code', 'patientNumber', 'visits.code as visitCode'])
    .select(['documents.title', 'category', 'date', 'facility', 'note', 'rxNames'])
    .select(['documents.releaseAt', 'documents.selfOnly', 'contentHash as file'])
    .select(sql<null>`null`.as('contentBase64'))
    .where(matchCodes('documents.code', codes))
    .execute();
}
