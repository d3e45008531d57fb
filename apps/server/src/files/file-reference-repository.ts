import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Every table with a `file_key` column. Cleanup deletes a file that none of them references. */
export const FILE_TABLES = ['documents', 'fileLeases'] as const;

export async function listReferencedFileKeys(
  database: Database,
  fileKeys: string[],
): Promise<string[]> {
  const referencedKeys: string[] = [];

  for (const table of FILE_TABLES) {
    const rows = await database
      .selectFrom(table)
      .select('fileKey')
      .where(sql<boolean>`file_key = any (${fileKeys})`)
      .execute();
    referencedKeys.push(...rows.map((row) => row.fileKey));
  }
  return referencedKeys;
}

export async function hasFileReferences(database: Database): Promise<boolean> {
  for (const table of FILE_TABLES) {
    if (await database.selectFrom(table).select('fileKey').limit(1).executeTakeFirst()) return true;
  }
  return false;
}
