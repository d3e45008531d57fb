import { sql, type Insertable } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import { splitIntoBatches } from './import-row.ts';

/**
 * Inserts `rows`, replacing those whose `keyColumn` already exists. Every row must have the same
 * keys, so set an absent optional column to null. The caller must have locked these records, as
 * `completeRows` does, because two imports that write them in different orders would deadlock.
 */
export async function upsertRows<Table extends keyof DB>(
  transaction: Transaction,
  table: Table,
  keyColumn: keyof DB[Table] & string,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<DB[Table]> & string)[];
  // Assigning a unique column would take a lock that blocks every insert that references the row.
  const assignments = columns
    .filter((column: string) => column !== keyColumn)
    .map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);

  for (const batch of splitIntoBatches(rows)) {
    const tuples = batch.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);

    await sql`
      insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
      values ${sql.join(tuples)}
      on conflict (${sql.id(keyColumn)}) do update set ${sql.join(assignments)}
    `.execute(transaction);
  }
}
