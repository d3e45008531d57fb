import type { Actor } from '@portal/contract/actor';
import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { FollowUpImport, Retraction, VisitImport } from '@portal/contract/visits';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Visits } from '../../database/tables.generated.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { lockAnyAppointment } from '../appointments/appointment-repository.ts';
import { recordAttendance } from '../appointments/attendance/record-attendance.ts';
import { PATIENT_REFERENCE } from '../patients/import-patients.ts';
import { resolveAppointments } from './resolve-appointments.ts';
import { applyVisitChanges } from './visit-changes.ts';
import {
  copyRestrictionsToDocuments,
  deleteRecords,
  listDoctorUnitCodes,
  listStoredFollowUps,
  listStoredVisits,
  type VisitTable,
} from './visit-import-repository.ts';

async function fillUnitCodes(
  database: Database,
  rows: ImportRow<VisitImport>[],
): Promise<ImportRow<VisitImport & { unitCode: string }>[]> {
  const doctorCodes = rows.map(({ item }) => item.doctorCode);
  const doctors = await listDoctorUnitCodes(database, doctorCodes);
  const unitCodeByDoctorCode = new Map(doctors.map(({ code, unitCode }) => [code, unitCode]));

  // An unknown doctorCode leaves unitCode empty, and is reported before units are resolved.
  return rows.map(({ rowNumber, item }) => ({
    rowNumber,
    item: { ...item, unitCode: item.unitCode ?? unitCodeByDoctorCode.get(item.doctorCode) ?? '' },
  }));
}

async function convertToVisits(
  dependencies: ServerDependencies,
  database: Database,
  rows: ImportRow<VisitImport>[],
): Promise<Insertable<Visits>[]> {
  const completeRows = await fillUnitCodes(database, rows);
  const rowsWithPatient = await resolveReferences(database, completeRows, PATIENT_REFERENCE);
  const rowsWithDoctor = await resolveReferences(database, rowsWithPatient, {
    field: 'doctorCode',
    table: 'doctors',
    column: 'code',
    idField: 'doctorId',
  });
  const resolvedRows = await resolveReferences(database, rowsWithDoctor, {
    field: 'unitCode',
    table: 'units',
    column: 'code',
    idField: 'unitId',
  });
  const appointmentIds = await resolveAppointments(database, resolvedRows, getToday(dependencies));

  const converter = new ImportTimeConverter(dependencies.configuration.TIME_ZONE);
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
  dependencies: ServerDependencies,
  actor: Actor,
  partialRows: PartialRow<VisitImport, 'code'>[],
): Promise<void> {
  await applyVisitChanges(dependencies, 'visits', partialRows, async (transaction) => {
    const rows = await completeRows(
      transaction,
      'visits',
      routes.importVisits,
      partialRows,
      listStoredVisits,
    );
    const visits = await convertToVisits(dependencies, transaction, rows);

    // This locks the appointments in id order, before the upsert would lock them in row order.
    for (const appointmentId of visits.flatMap((visit) => visit.appointmentId ?? []).toSorted()) {
      const appointment = await lockAnyAppointment(transaction, appointmentId);
      await recordAttendance(dependencies, transaction, appointment, {
        report: 'reportedByHospital',
        actor,
      });
    }
    await upsertRows(transaction, 'visits', 'code', visits);
  });
}

export async function importFollowUps(
  dependencies: ServerDependencies,
  partialRows: PartialRow<FollowUpImport, 'code'>[],
): Promise<void> {
  await applyVisitChanges(dependencies, 'followUps', partialRows, async (transaction) => {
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
    const followUps = resolvedRows.map(({ item }) => item);
    await upsertRows(transaction, 'followUps', 'code', followUps);
  });
}

/** An unknown code rejects the request, because a mistyped one would leave the record visible. */
export async function retractRecords(
  dependencies: ServerDependencies,
  table: VisitTable,
  rows: ImportRow<Retraction>[],
): Promise<void> {
  await applyVisitChanges(dependencies, table, rows, async (transaction) => {
    const resolvedRows = await resolveReferences(transaction, rows, {
      field: 'code',
      table,
      column: 'code',
      idField: 'id',
    });

    const ids = resolvedRows.map(({ item }) => item.id);
    if (table === 'visits') await copyRestrictionsToDocuments(transaction, ids);
    await deleteRecords(transaction, table, ids);
  });
}
