import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { DB } from './tables.generated.ts';

/** Builds a JSON object from `columns` of a joined `table`, for a nested object in a response. */
export function buildJsonObject<
  Table extends keyof DB,
  Column extends keyof Selectable<DB[Table]> & string,
>(table: Table, columns: readonly Column[]): RawBuilder<Pick<Selectable<DB[Table]>, Column>> {
  const keysAndValues = columns.flatMap((column) => [sql.lit(column), sql.id(table, column)]);
  return sql`json_build_object(${sql.join(keysAndValues)})`;
}
