import type { InputError } from '@portal/contract/errors';
import type { Database } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import { assertNoImportErrors, splitIntoBatches, type ImportRow } from './import-row.ts';
import { findIdsByCode } from './reference-repository.ts';

interface Reference<Field extends string, Table extends keyof DB, IdField extends string> {
  /** The field of the item that holds the hospital's code, such as `unitCode`. */
  field: Field;
  table: Table;
  column: keyof DB[Table] & string;
  /** The field that replaces `field` in the result, such as `unitId`. */
  idField: IdField;
  /** Replaces the lookup of the codes in `column`. */
  findIds?: (database: Database, codes: string[]) => Promise<Map<string, string>>;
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
  { field, table, column, idField, findIds }: Reference<Field, Table, IdField>,
): Promise<ImportRow<ResolvedItem<Item, Field, IdField>>[]> {
  const resolvedRows: ImportRow<ResolvedItem<Item, Field, IdField>>[] = [];
  const errors: InputError[] = [];

  for (const batch of splitIntoBatches(rows)) {
    const codes = batch.map(({ item }) => item[field]);
    const idByCode = await (findIds?.(database, codes) ??
      findIdsByCode(database, table, column, codes));

    for (const { rowNumber, item } of batch) {
      const { [field]: code, ...otherFields } = item;
      const id = idByCode.get(code);
      if (!id) {
        const message = `No record in ${table} has ${column}=${code}`;
        errors.push({ row: rowNumber, field, kind: 'unknownRecord', message });
      }

      const resolvedItem = { ...otherFields, [idField]: id } as ResolvedItem<Item, Field, IdField>;
      resolvedRows.push({ rowNumber, item: resolvedItem });
    }
  }
  assertNoImportErrors(errors);

  return resolvedRows;
}
