import { sql } from 'kysely';
import { listStoredFiles } from './stored-documents.ts';

/** Returns the rows of every application table as JSON objects, by table name. */
export async function readAllRows(database) {
  const tables =
    await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(
      database,
    );
  const selections = tables.rows.map(
    ({ tablename }) => sql`
      select ${tablename}::text as table_name,
        array(select to_jsonb(t) from ${sql.table(tablename)} t order by 1) as rows
    `,
  );
  const result = await sql.join(selections, sql`union all`).execute(database);

  return new Map<string, Record<string, unknown>[]>(
    result.rows.map(({ tableName, rows }) => [tableName, rows]),
  );
}

/** Omits the access log, which gains entries even from an import that changes nothing. */
export async function readRecordRows(database) {
  const rowsByTable = await readAllRows(database);
  rowsByTable.delete('access_log_entries');
  return rowsByTable;
}

export async function readStoredData(server) {
  return { rowsByTable: await readAllRows(server.database), files: await listStoredFiles(server) };
}

/** Finds the stored values for a request field: `unitCode` matches that column, or `code` of `units`. */
export function listStoredValues(
  rowsByTable: Map<string, Record<string, unknown>[]>,
  fieldName: string,
) {
  const [, recordName, keyName] = /([A-Z]?[a-z]+)(Id|Code)s?$/.exec(fieldName) ?? [];

  const values = [...rowsByTable].flatMap(([tableName, rows]) => {
    const isRecordTable = recordName && tableName.includes(recordName.toLowerCase().slice(0, -1));
    return rows.slice(0, 20).map((row) => row[isRecordTable ? keyName.toLowerCase() : fieldName]);
  });
  return [...new Set(values.flat().filter((value) => typeof value === 'string'))];
}
