import { sql } from 'kysely';

/** Searches every column of every table, including those of the job queue. */
export async function listTablesContaining({ database }, values: string[]) {
  const tables = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];

  for (const { schemaname, tablename } of tables.rows) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} as table_row
      where table_row::text like any (${patterns})
    `.execute(database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Counts the rows of `users` and of each table whose foreign keys a user's deletion reaches. */
export async function countAccountTableRows({ database }) {
  const tables = await sql`
    with recursive account_tables (table_id, is_cascading) as (
      select 'users'::regclass::oid, true
      union
      select conrelid, confdeltype = 'c' from pg_constraint
      join account_tables on confrelid = table_id and is_cascading
    )
    select distinct table_id::regclass::text as table_name from account_tables order by table_name
  `.execute(database);
  const rowCounts = [];

  for (const { tableName } of tables.rows) {
    const { rows } = await sql`select from ${sql.table(tableName)}`.execute(database);
    rowCounts.push({ tableName, rowCount: rows.length });
  }
  return rowCounts;
}
