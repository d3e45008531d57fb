import type { PatientDocument } from '@portal/contract/documents';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

type DocumentFile = Pick<PatientDocument, 'id' | 'fileKey'>;

export function findThumbnail(
  database: Database,
  { id, fileKey }: DocumentFile,
): Promise<{ content: Buffer | null } | undefined> {
  return database
    .selectFrom('documentThumbnails')
    .select('content')
    .where('documentId', '=', id)
    .where('fileVersion', '=', fileKey)
    .executeTakeFirst();
}

/** Does nothing when the document has been deleted, or no longer has `fileKey`. */
export async function saveThumbnail(
  database: Database,
  { id, fileKey }: DocumentFile,
  content: Buffer | null,
): Promise<void> {
  await sql`
    insert into document_thumbnails (document_id, file_version, content)
    select id, file_key, ${content}::bytea from documents
    where id = ${id} and file_key = ${fileKey} for key share
    on conflict (document_id) do update
      set file_version = excluded.file_version, content = excluded.content
  `.execute(database);
}
