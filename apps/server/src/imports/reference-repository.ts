import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';

/** Unlike `= any`, this never compares each row with every code in a prepared statement's plan. */
export function matchCodes(column: string, codes: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (select unnest(${codes}::text[]))`;
}

/** Returns the `id` of each row of `table` whose `column` is one of `codes`, by that code. */
export async function findIdsByCode(
  database: Database,
  table: keyof DB,
  column: string,
  codes: string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; code: string }>`
    select id, ${sql.ref(column)} as code from ${sql.table(table)}
    where ${matchCodes(column, [...new Set(codes)])}
  `.execute(database);

  return new Map(rows.map(({ id, code }) => [code, id]));
}
