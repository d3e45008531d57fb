import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { FollowUpImport, Retraction, VisitImport } from '@portal/contract/visits';
import type { Insertable } from 'kysely';
import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Database } from '../../database/database.ts';
import type { Visits } from '../../database/tables.generated.ts';
import { assertKnownTests } from '../../imports/assert-known-tests.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import {
  assertNoImportErrors,
  splitIntoBatches,
  type ImportRow,
  type PartialRow,
} from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { DOCTOR_REFERENCE, PATIENT_REFERENCE } from '../../imports/references.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { restrictEarlierRecords } from '../../profiles/origin-restriction-job.ts';
import { getToday } from '../../time/hospital-time.ts';
import { buildAppointmentScope } from '../appointments/imports/import-repository.ts';
import { documentVisitJob } from './document-visit-job.ts';
import {
  adoptCallVisits,
  buildCallVisitScopes,
  restrictCallVisits,
} from './follow-ups/call-visit-repository.ts';
import { resolveAppointments } from './resolve-appointments.ts';
import { updateAttendance } from './update-attendance.ts';
import { applyVisitChanges, VISIT_LOCK_NAME } from './visit-changes.ts';
import {
  copyVisitRestrictions,
  deleteRecords,
  listConfidentialUnitVisits,
  listDoctorUnitCodes,
  listRestrictedAppointmentIds,
  listStoredFollowUps,
  listStoredVisits,
  type VisitTable,
} from './visit-import-repository.ts';

/** A visit stays in a confidential unit while it keeps its doctor, who may since have left that unit. */
async function fillUnitCodes(
  database: Database,
  rows: ImportRow<VisitImport>[],
): Promise<ImportRow<VisitImport & { unitCode: string }>[]> {
  const doctorCodes = rows.map(({ item }) => item.doctorCode);
  const doctors = await listDoctorUnitCodes(database, doctorCodes);
  const unitCodeByDoctorCode = new Map(doctors.map(({ code, unitCode }) => [code, unitCode]));

  const codes = rows.filter(({ item }) => !item.unitCode).map(({ item }) => item.code);
  const storedVisits = await listConfidentialUnitVisits(database, codes);
  const storedByCode = new Map(storedVisits.map((visit) => [visit.code, visit]));

  function findDefaultUnitCode({ code, doctorCode }: VisitImport): string | undefined {
    const stored = storedByCode.get(code);
    return stored?.doctorCode === doctorCode
      ? stored.unitCode
      : unitCodeByDoctorCode.get(doctorCode);
  }

  // An unknown doctorCode leaves unitCode empty, and is reported before units are resolved.
  return rows.map(({ rowNumber, item }) => ({
    rowNumber,
    item: { ...item, unitCode: item.unitCode ?? findDefaultUnitCode(item) ?? '' },
  }));
}

async function convertToVisits(
  context: ImportContext,
  database: Database,
  rows: ImportRow<VisitImport>[],
): Promise<Insertable<Visits>[]> {
  const rowsWithUnitCode = await fillUnitCodes(database, rows);
  const rowsWithPatient = await resolveReferences(database, rowsWithUnitCode, PATIENT_REFERENCE);
  const rowsWithDoctor = await resolveReferences(database, rowsWithPatient, DOCTOR_REFERENCE);
  const resolvedRows = await resolveReferences(database, rowsWithDoctor, {
    field: 'unitCode',
    table: 'units',
    column: 'code',
    idField: 'unitId',
  });
  const appointmentIds = await resolveAppointments(database, resolvedRows, getToday(context));

  const converter = new ImportTimeConverter(context.configuration.TIME_ZONE);
  const visits = resolvedRows.map(
    ({ rowNumber, item: { date, time, appointmentId, ...visit } }) => ({
      ...visit,
      appointmentId: appointmentId && appointmentIds.has(appointmentId) ? appointmentId : null,
      visitedAt: converter.convertTime(date, time, { row: rowNumber, field: 'time' }),
      releaseAt: converter.convertDateTime(visit.releaseAt, { row: rowNumber, field: 'releaseAt' }),
      selfOnly: visit.selfOnly ?? false,
      searchText: normalizeSearchText(visit.summary),
    }),
  );
  assertNoImportErrors(converter.errors);

  return visits;
}

export async function importVisits(
  context: ImportContext,
  partialRows: PartialRow<VisitImport, 'code'>[],
): Promise<void> {
  await acquireImportLock(context.transaction, 'visits', VISIT_LOCK_NAME);
  await adoptCallVisits(
    context.transaction,
    partialRows.map(({ item }) => item),
  );

  await applyVisitChanges(context, 'visits', partialRows, async (transaction) => {
    const rows = await completeRows(
      transaction,
      'visits',
      routes.importVisits,
      partialRows,
      listStoredVisits,
    );
    const visits = await convertToVisits(context, transaction, rows);

    await updateAttendance(context, visits);

    const appointmentIds = await listRestrictedAppointmentIds(transaction, visits);
    const scopes = [buildAppointmentScope(appointmentIds), ...buildCallVisitScopes(appointmentIds)];
    await applyRecordChanges(context, transaction, scopes, async () => {
      await upsertRows(transaction, 'visits', 'code', visits);
      await restrictCallVisits(transaction, appointmentIds);
    });
    await restrictEarlierRecords(context, visits);

    const batches = splitIntoBatches(visits.map(({ code }) => code));
    const jobs = batches.map((visitCodes) => ({ visitCodes }));
    await context.jobQueue.enqueueJobs(transaction, documentVisitJob, jobs);
  });
}

export async function importFollowUps(
  context: ImportContext,
  partialRows: PartialRow<FollowUpImport, 'code'>[],
): Promise<void> {
  await applyVisitChanges(context, 'followUps', partialRows, async (transaction) => {
    const rows = await completeRows(
      transaction,
      'followUps',
      routes.importFollowUps,
      partialRows,
      listStoredFollowUps,
    );
    const resolvedRows = await resolveReferences(transaction, rows, {
      field: 'visitCode',
      table: 'visits',
      column: 'code',
      idField: 'visitId',
    });
    await assertKnownTests(transaction, rows);

    const followUps = resolvedRows.map(({ item }) => ({
      ...item,
      testCodes: item.testCodes ?? [],
    }));
    await upsertRows(transaction, 'followUps', 'code', followUps);
  });
}

/** An unknown code rejects the request, because a mistyped one would leave the record visible. */
export async function retractRecords(
  context: ImportContext,
  table: VisitTable,
  rows: ImportRow<Retraction>[],
): Promise<void> {
  await applyVisitChanges(context, table, rows, async (transaction) => {
    const resolvedRows = await resolveReferences(transaction, rows, {
      field: 'code',
      table,
      column: 'code',
      idField: 'id',
    });

    const ids = resolvedRows.map(({ item }) => item.id);
    if (table === 'visits') await copyVisitRestrictions(transaction, ids);
    await deleteRecords(transaction, table, ids);
  });
}
