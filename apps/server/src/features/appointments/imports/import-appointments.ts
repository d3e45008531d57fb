import type { AppointmentClash, AppointmentImport } from '@portal/contract/appointment-imports';
import type { Transaction } from '../../../database/database.ts';
import type { ImportContext } from '../../../imports/import-context.ts';
import { assertNoImportErrors, type PartialRow } from '../../../imports/import-row.ts';
import { upsertRows } from '../../../imports/upsert-rows.ts';
import { applyRecordChanges } from '../../../notifications/record-changes.ts';
import { lockSlots, releaseSlots } from '../../slots/availability-repository.ts';
import {
  deleteAttendanceEvidence,
  insertAttendanceEvidence,
} from '../attendance/attendance-repository.ts';
import { ATTENDANCE_REPORTS, findAttendanceReport } from '../attendance/decide-outcome.ts';
import { findRefusalReason } from '../attendance/record-attendance.ts';
import { announceChanges } from './announce-changes.ts';
import { buildAppointmentScope } from './import-repository.ts';
import type { AppointmentChange, AppointmentState, HospitalRow } from './import-types.ts';
import { lockMatchingAppointments } from './match-appointments.ts';
import { planChange } from './plan-change.ts';
import { reportClashes } from './report-clashes.ts';
import { resolveChangedRows } from './resolve-rows.ts';

interface ImportOptions {
  /** For a format in which `inPerson` means only that no video code was sent. */
  keepsVideoBookings?: boolean;
}

/** A report without a schedule is for the time to which the patient has moved, once that is due. */
function resolveReportTime(
  context: ImportContext,
  row: HospitalRow,
  stored: AppointmentState | undefined,
): HospitalRow {
  const report = findAttendanceReport(row.status);
  if (row.hasSchedule || !report || !stored || findRefusalReason(context, stored, report))
    return row;

  return { ...row, startsAt: stored.startsAt, endsAt: stored.endsAt };
}

function assertNoEarlyAttendance(context: ImportContext, rows: HospitalRow[]): void {
  const now = context.clock.now();
  const futureRows = rows.filter(({ startsAt }) => new Date(startsAt) > now);

  assertNoImportErrors(
    futureRows.flatMap((row) => {
      const report = findAttendanceReport(row.status);
      const reason = report && findRefusalReason(context, row, report);
      return reason
        ? { row: row.rowNumber, field: 'status', message: `The appointment ${reason}` }
        : [];
    }),
  );
}

function findHeldSlotId(appointment: AppointmentState | undefined): string | null {
  return appointment && appointment.status !== 'cancelled' ? appointment.slotId : null;
}

async function releaseVacatedSlots(
  transaction: Transaction,
  changes: AppointmentChange[],
): Promise<void> {
  const slotIds = changes
    .filter(({ current }) => !findHeldSlotId(current))
    .flatMap(({ previous }) => findHeldSlotId(previous) ?? []);

  await lockSlots(transaction, slotIds);
  await releaseSlots(transaction, slotIds);
}

function listIds(changes: AppointmentChange[]): string[] {
  return changes.map(({ current }) => current.id);
}

/** The outcome job and later reports decide from this evidence. */
async function updateAttendanceEvidence(
  transaction: Transaction,
  changes: AppointmentChange[],
  now: Date,
): Promise<void> {
  const movedIds = listIds(changes.filter(({ isMoved }) => isMoved));
  await deleteAttendanceEvidence(transaction, movedIds, ['patientJoined', 'clinicianJoined']);

  const statusChanges = changes.filter(({ isStatusApplied }) => isStatusApplied);
  await deleteAttendanceEvidence(transaction, listIds(statusChanges), [...ATTENDANCE_REPORTS]);

  for (const report of ATTENDANCE_REPORTS) {
    const reported = statusChanges.filter(({ row }) => findAttendanceReport(row.status) === report);
    await insertAttendanceEvidence(transaction, listIds(reported), report, now);
  }
}

/**
 * It ends by suspending booking with the affected doctors until the commit, so make it the
 * transaction's last long step.
 */
export async function importAppointments(
  context: ImportContext,
  partialRows: PartialRow<AppointmentImport, 'code'>[],
  { keepsVideoBookings }: ImportOptions = {},
): Promise<{ clashes?: AppointmentClash[] }> {
  const { transaction, actor, clock, configuration } = context;

  const changedRows = await resolveChangedRows(transaction, partialRows, configuration.TIME_ZONE);
  if (changedRows.length === 0) return {};

  const appointmentByCode = await lockMatchingAppointments(transaction, changedRows);
  const rows = changedRows.map((row) =>
    resolveReportTime(context, row, appointmentByCode.get(row.code)),
  );
  assertNoEarlyAttendance(context, rows);

  const now = clock.now();
  const changes = rows.map((row) => {
    const previous = appointmentByCode.get(row.code);
    const isVideoBooking = previous?.kind === 'video' && !previous.isHospitalBooked;
    const kind = keepsVideoBookings && isVideoBooking ? 'video' : row.kind;

    return planChange({ ...row, kind }, previous, { actor, now });
  });

  const appointments = changes.map(({ current }) => current);
  await applyRecordChanges(context, transaction, [buildAppointmentScope(listIds(changes))], () =>
    upsertRows(transaction, 'appointments', 'id', appointments),
  );
  await releaseVacatedSlots(transaction, changes);
  await updateAttendanceEvidence(transaction, changes, now);

  await announceChanges(context, transaction, actor, changes);

  const clashes = await reportClashes(transaction, actor, changes, now);
  return clashes.length > 0 ? { clashes } : {};
}
