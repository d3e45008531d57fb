import type { Actor } from '@portal/contract/actor';
import {
  MAX_LISTED_CHANGE_COUNT,
  type DryRunReport,
  type RowChange,
} from '@portal/contract/dry-run';
import { ApiError, type InputError } from '@portal/contract/errors';
import {
  createImportContext,
  type ImportContext,
  type ImportDependencies,
} from './import-context.ts';
import { MAX_IMPORT_ERROR_COUNT, type ImportRow } from './import-row.ts';

const MAX_ATTEMPT_COUNT = 10;

const DISCARDING_STORAGE: ImportContext['fileStorage'] = {
  // storeFile checks the size and the type while the content is read.
  saveFile: async (_fileKey, content) => {
    await Array.fromAsync(content);
  },
  deleteFile: () => Promise.resolve(),
};

export interface ImportEffect<Result> {
  result: Result;
  changes: RowChange[];
}

interface DryRunInput<Row> {
  rowCount: number;
  rows: Row[];
  /** The errors that reading the body found. */
  errors: InputError[];
}

export async function runAndRollBack<Result>(
  dependencies: ImportDependencies,
  actor: Actor,
  importRecords: (context: ImportContext) => Promise<Result>,
): Promise<Result> {
  const transaction = await dependencies.database.startTransaction().execute();

  try {
    const context = createImportContext(dependencies, transaction, actor);
    return await importRecords({ ...context, fileStorage: DISCARDING_STORAGE });
  } finally {
    await transaction.rollback().execute();
  }
}

/** Throws `error` again unless it refuses one of `rows`. */
function getRowErrors(error: unknown, rows: ImportRow<unknown>[]): InputError[] {
  if (!(error instanceof ApiError) || error.code !== 'invalid_import') throw error;

  const { errors = [] } = error;
  if (omitRefusedRows(rows, errors).length === rows.length) throw error;
  return errors;
}

function omitRefusedRows<Row extends ImportRow<unknown>>(rows: Row[], errors: InputError[]): Row[] {
  const refusedRowNumbers = new Set(errors.map(({ row }) => row));
  return rows.filter(({ rowNumber }) => !refusedRowNumbers.has(rowNumber));
}

function buildReport(
  { rowCount, acceptedCount }: { rowCount: number; acceptedCount: number },
  changes: RowChange[],
  errors: InputError[],
): DryRunReport {
  const {
    created = [],
    changed = [],
    removed = [],
  } = Object.groupBy(changes, ({ outcome }) => outcome);
  const refusedCount = new Set(errors.map(({ row }) => row)).size;

  return {
    rowCounts: {
      created: created.length,
      changed: changed.length,
      removed: removed.length,
      unchanged: acceptedCount - changes.length,
      refused: refusedCount,
      unchecked: rowCount - acceptedCount - refusedCount,
    },
    changes: [created, changed, removed]
      .flatMap((group) => group.slice(0, MAX_LISTED_CHANGE_COUNT))
      .toSorted((first, second) => first.row - second.row),
    errors: errors
      .map((error) => ({ ...error, kind: error.kind ?? 'conflict' }))
      .toSorted((first, second) => (first.row ?? 0) - (second.row ?? 0)),
  };
}

/**
 * Runs the real import in a transaction that is rolled back. An import stops at its first check that
 * fails, so it is repeated without the refused rows, to find the later errors and the changes.
 */
export async function runDryRun<Row extends ImportRow<unknown>, Result>(
  dependencies: ImportDependencies,
  actor: Actor,
  { rowCount, rows, errors: readErrors }: DryRunInput<Row>,
  importRows: (context: ImportContext, rows: Row[]) => Promise<ImportEffect<Result>>,
): Promise<{ result: Result; dryRun: DryRunReport }> {
  const errors = [...readErrors];

  for (let attemptCount = 0; ; attemptCount += 1) {
    const isWithinLimits =
      attemptCount < MAX_ATTEMPT_COUNT && errors.length < MAX_IMPORT_ERROR_COUNT;
    const acceptedRows = isWithinLimits ? omitRefusedRows(rows, errors) : [];

    try {
      const { result, changes } = await runAndRollBack(dependencies, actor, (context) =>
        importRows(context, acceptedRows),
      );
      const counts = { rowCount, acceptedCount: acceptedRows.length };
      return { result, dryRun: buildReport(counts, changes, errors) };
    } catch (error) {
      errors.push(...getRowErrors(error, acceptedRows));
    }
  }
}
