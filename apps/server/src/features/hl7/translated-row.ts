import { ApiError, type InputError } from '@portal/contract/errors';
import { listImportFields } from '@portal/contract/import-fields';
import type { ImportRouteDefinition } from '@portal/contract/import-route';
import type { z } from 'zod';
import { assertNoImportErrors, type PartialRow } from '../../imports/import-row.ts';
import { validateRows } from '../../imports/validate-rows.ts';
import { HEADER_LOCATION, Hl7Error, type ErrorDetail, type FieldLocation } from './hl7-error.ts';

const REFERENCE_FIELDS = ['patientNumber', 'mergedPatientNumber', 'doctorCode'];

/** As in a spreadsheet, an undefined value keeps the stored one, and '' clears it. */
export interface Cell<Value = string | undefined> {
  value: Value;
  location: FieldLocation;
  /** Describes the value that a new record needs. */
  expected?: string;
  /** True for `?selfOnly=`. A repeated message can change it, and a delayed one can set it. */
  isRestriction?: boolean;
}

/** One row of an import collection, by field. */
export type TranslatedRow = Record<string, Cell>;

function convertError(row: TranslatedRow, { field, message }: InputError): ErrorDetail {
  const { value, location = HEADER_LOCATION, expected = field } = row[field] ?? {};
  if (!value) return { condition: 'missingField', location, message: `Expected ${expected}` };

  const condition = REFERENCE_FIELDS.includes(field) ? 'unknownKey' : 'invalidValue';
  return { condition, location, message: `${field}: ${message}` };
}

/** Validates `row` for `route` and passes it to the use case. A refusal throws `Hl7Error`. */
export async function importTranslatedRow<
  Item extends z.ZodObject,
  KeyField extends keyof z.output<Item> & string,
  Result,
>(
  route: ImportRouteDefinition<Item, KeyField>,
  row: TranslatedRow,
  importRows: (rows: PartialRow<z.output<Item>, NoInfer<KeyField>>[]) => Promise<Result>,
): Promise<Result> {
  const values = Object.fromEntries(
    Object.entries(row).map(([field, { value }]) => [field, value]),
  );

  try {
    const { rows, errors } = validateRows(
      { format: 'json', rows: [{ rowNumber: 1, values }], ignoredFields: [] },
      listImportFields(route),
      route.itemSchema,
    );
    assertNoImportErrors(errors);

    return await importRows(rows as PartialRow<z.output<Item>, KeyField>[]);
  } catch (error) {
    if (!(error instanceof ApiError) || !error.errors) throw error;
    throw new Hl7Error(error.errors.map((inputError) => convertError(row, inputError)));
  }
}
