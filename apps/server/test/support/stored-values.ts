import { sql, type RawBuilder } from 'kysely';
import { listStoredFiles } from './stored-documents.ts';

/** Returns `aggregate` of each application table, by table name. It reads a row as `table_row`. */
async function aggregateTables<Value>(database, aggregate: RawBuilder<Value>) {
  const tables = await sql`
    select tablename from pg_tables where schemaname = 'public' order by 1
  `.execute(database);
  const selections = tables.rows.map(
    ({ tablename }) => sql`
      select ${sql.lit(tablename)} as table_name, ${aggregate} as value
      from ${sql.table(tablename)} as table_row
    `,
  );
  const { rows } = await sql.join(selections, sql`union all`).execute(database);

  return new Map<string, Value>(rows.map(({ tableName, value }) => [tableName, value]));
}

/** Returns the rows of every application table as JSON objects, by table name. */
export function readAllRows(database) {
  return aggregateTables<Record<string, unknown>[]>(
    database,
    sql`coalesce(jsonb_agg(table_row order by to_jsonb(table_row)), '[]')`,
  );
}

/** Omits the access log, which gains entries even from an import that changes nothing. */
export async function readRecordRows(database) {
  const rowsByTable = await readAllRows(database);
  rowsByTable.delete('access_log_entries');
  return rowsByTable;
}

/** The result differs after any change to a row or to the set of files. */
export async function hashStoredData(server) {
  const hashByTable = await aggregateTables(
    server.database,
    sql`sum(hashtextextended(table_row::text, 0))`,
  );
  return { hashByTable, files: await listStoredFiles(server) };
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
