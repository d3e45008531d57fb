import type { InputError } from '@portal/contract/errors';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import { assertNoImportErrors, type ImportRow } from './import-row.ts';

interface Reference<Field extends string, Table extends keyof DB, IdField extends string> {
  /** The field of the item that holds the hospital's code, such as `unitCode`. */
  field: Field;
  table: Table;
  column: keyof DB[Table] & string;
  /** The field that replaces `field` in the result, such as `unitId`. */
  idField: IdField;
}

type ResolvedItem<Item, Field extends string, IdField extends string> = Omit<Item, Field> &
  Record<IdField, string>;

/** Replaces a code in each row by the `id` of its record. An unknown code rejects the import. */
export async function resolveReferences<
  Field extends string,
  Item extends Record<Field, string>,
  Table extends keyof DB,
  IdField extends string,
>(
  database: Database,
  rows: ImportRow<Item>[],
  { field, table, column, idField }: Reference<Field, Table, IdField>,
): Promise<ImportRow<ResolvedItem<Item, Field, IdField>>[]> {
  const codes = [...new Set(rows.map(({ item }) => item[field]))];
  const records = await sql<{ id: string; code: string }>`
    select id, ${sql.ref(column)} as code from ${sql.table(table)}
    where ${sql.ref(column)} = any (${codes})
  `.execute(database);
  const idByCode = new Map(records.rows.map(({ id, code }) => [code, id]));

  const errors: InputError[] = [];
  const resolvedRows = rows.map(({ rowNumber, item: { [field]: code, ...otherFields } }) => {
    const id = idByCode.get(code);
    if (!id)
      errors.push({
        row: rowNumber,
        field,
        message: `No record in ${table} has ${column}=${code}`,
      });

    return {
      rowNumber,
      item: { ...otherFields, [idField]: id } as ResolvedItem<Item, Field, IdField>,
    };
  });
  assertNoImportErrors(errors);

  return resolvedRows;
}
