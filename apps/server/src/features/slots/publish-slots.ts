import { addDays } from '@portal/contract/calendar-dates';
import type { InputError, InputErrorKind } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { SlotImport, SlotKey } from '@portal/contract/slots';
import type { Database } from '../../database/database.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { DOCTOR_REFERENCE } from '../../imports/references.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import {
  listChangedSlots,
  listOverlaps,
  listStoredSlots,
  lockStoredSlots,
  markSlotsWithdrawn,
  upsertSlots,
  type SlotRow,
} from './schedule-repository.ts';

function createSlotError(rowNumber: number, kind: InputErrorKind, message: string): InputError {
  return { row: rowNumber, field: 'startTime', kind, message };
}

function createBookedSlotError({ rowNumber }: { rowNumber: number }): InputError {
  return createSlotError(
    rowNumber,
    'recordInUse',
    'The slot is booked and cannot be changed; cancel its appointment first',
  );
}

/** An `endTime` before `startTime` is on the next day. */
export function convertToPeriod(
  converter: ImportTimeConverter,
  row: number,
  { date, startTime, endTime }: Pick<SlotImport, 'date' | 'startTime' | 'endTime'>,
): Pick<SlotRow, 'startsAt' | 'endsAt'> {
  const endDate = endTime < startTime ? addDays(date, 1) : date;

  return {
    startsAt: converter.convertTime(date, startTime, { row, field: 'startTime' }),
    endsAt: converter.convertTime(endDate, endTime, { row, field: 'endTime' }),
  };
}

async function convertToSlotRows(
  database: Database,
  rows: ImportRow<SlotImport>[],
  timeZone: string,
): Promise<SlotRow[]> {
  const converter = new ImportTimeConverter(timeZone);
  const resolvedRows = await resolveReferences(database, rows, DOCTOR_REFERENCE);

  const slots = resolvedRows.map(({ rowNumber, item }) => ({
    rowNumber,
    doctorId: item.doctorId,
    kind: item.kind,
    ...convertToPeriod(converter, rowNumber, item),
  }));
  assertNoImportErrors(converter.errors);

  return slots;
}

export async function importSlots(
  { transaction, configuration }: ImportContext,
  partialRows: PartialRow<SlotImport, keyof SlotKey>[],
): Promise<void> {
  // The lock that this takes also keeps a concurrent import out of the overlap check.
  const rows = await completeRows(
    transaction,
    'slots',
    routes.importSlots,
    partialRows,
    listStoredSlots,
  );
  const slots = await convertToSlotRows(transaction, rows, configuration.TIME_ZONE);

  // Locking an unchanged slot would block its booking until the commit.
  const changedSlots = await listChangedSlots(transaction, slots);
  if (changedSlots.length === 0) return;

  const storedSlots = await lockStoredSlots(transaction, changedSlots);
  const changedBookedSlots = changedSlots.filter(({ rowNumber, kind, endsAt }) => {
    const stored = storedSlots.get(rowNumber);
    return (
      stored?.taken && (stored.kind !== kind || Date.parse(stored.endsAt) !== Date.parse(endsAt))
    );
  });
  assertNoImportErrors(changedBookedSlots.map(createBookedSlotError));

  await upsertSlots(transaction, changedSlots);

  const overlaps = await listOverlaps(transaction, slots);
  assertNoImportErrors(
    overlaps.map(({ rowNumber, otherStartsAt }) =>
      createSlotError(
        rowNumber,
        'slotOverlap',
        `Overlaps the same doctor's slot that starts at ${otherStartsAt}`,
      ),
    ),
  );
}

export async function withdrawSlots(
  { transaction, configuration }: ImportContext,
  rows: ImportRow<SlotKey>[],
): Promise<void> {
  const converter = new ImportTimeConverter(configuration.TIME_ZONE);
  const resolvedRows = await resolveReferences(transaction, rows, DOCTOR_REFERENCE);

  const keys = resolvedRows.map(({ rowNumber, item }) => ({
    rowNumber,
    doctorId: item.doctorId,
    startsAt: converter.convertTime(item.date, item.startTime, {
      row: rowNumber,
      field: 'startTime',
    }),
  }));
  assertNoImportErrors(converter.errors);

  const slotByRowNumber = await lockStoredSlots(transaction, keys);
  const slots = [...slotByRowNumber.values()];

  const unknownKeys = keys.filter(({ rowNumber }) => !slotByRowNumber.has(rowNumber));
  assertNoImportErrors([
    ...unknownKeys.map(({ rowNumber, startsAt }) =>
      createSlotError(
        rowNumber,
        'unknownRecord',
        `The doctor has no slot that starts at ${startsAt}`,
      ),
    ),
    ...slots.filter((slot) => slot.taken).map(createBookedSlotError),
  ]);

  await markSlotsWithdrawn(
    transaction,
    slots.map((slot) => slot.id),
  );
}
