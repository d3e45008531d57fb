import { sql, type Insertable, type Kysely } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import { splitIntoBatches, type Fields } from './import-row.ts';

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
  // Assigning a unique column would take a lock that blocks every insert that references the row.
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== keyColumn);
  const assignments = Object.fromEntries(
    columns.map((column) => [column, sql.id('excluded', column)]),
  );

  // Kysely cannot resolve the column types of a generic table.
  const untypedTransaction = transaction as unknown as Kysely<Record<string, Fields>>;

  // `values` makes one query node per row. A `sql` template would make one per cell, which is slow.
  for (const batch of splitIntoBatches(rows)) {
    await untypedTransaction
      .insertInto<string>(table)
      .values(batch)
      .onConflict((conflict) => conflict.column(keyColumn).doUpdateSet(assignments))
      .execute();
  }
}
