import type { Actor } from '@portal/contract/actor';
import type { DoctorAbsenceImport } from '@portal/contract/appointment-imports';
import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { listSubjectIds } from '../../../access/log/subject-repository.ts';
import { completeRows } from '../../../imports/complete-rows.ts';
import { addSubjects, type ImportContext } from '../../../imports/import-context.ts';
import type { PartialRow } from '../../../imports/import-row.ts';
import { DOCTOR_REFERENCE } from '../../../imports/references.ts';
import { resolveReferences } from '../../../imports/resolve-references.ts';
import { upsertRows } from '../../../imports/upsert-rows.ts';
import { lockSlots } from '../../slots/availability-repository.ts';
import { acquireScheduleLocks } from '../../slots/schedule-lock-repository.ts';
import { notifyOfCancellation } from '../appointment-events.ts';
import { getAnyAppointment } from '../appointment-repository.ts';
import { applyCancellation } from '../cancel-appointment.ts';
import {
  listStoredAbsences,
  lockAppointmentsInAbsences,
  type StoredAbsence,
} from './absence-repository.ts';

const PERIOD_FIELDS = ['doctorCode', 'startDate', 'endDate'] as const;

function hasSamePeriod(absence: DoctorAbsenceImport, stored: StoredAbsence | undefined): boolean {
  return PERIOD_FIELDS.every((field) => absence[field] === stored?.[field]);
}

/** A withdrawal by staff stands while the hospital's system repeats the same period. */
function resolveWithdrawal(
  actor: Actor,
  absence: DoctorAbsenceImport,
  stored: StoredAbsence | undefined,
): StoredAbsence {
  const wasWithdrawnByStaff = stored?.isWithdrawnByStaff === true;

  if (actor.kind === 'staff') {
    const wasWithdrawnByIntegration = stored?.withdrawn === true && !wasWithdrawnByStaff;
    return { ...absence, isWithdrawnByStaff: absence.withdrawn && !wasWithdrawnByIntegration };
  }
  if (wasWithdrawnByStaff && !absence.withdrawn && hasSamePeriod(absence, stored))
    return { ...absence, withdrawn: true, isWithdrawnByStaff: true };

  return { ...absence, isWithdrawnByStaff: false };
}

/** An omitted `withdrawn` takes the sender's own last value, which a withdrawal by staff is not. */
function resetStaffWithdrawal(actor: Actor, stored: StoredAbsence): StoredAbsence {
  return actor.kind !== 'staff' && stored.isWithdrawnByStaff
    ? { ...stored, withdrawn: false }
    : stored;
}

function mayCoverNewDays(absence: DoctorAbsenceImport, stored: StoredAbsence | undefined): boolean {
  return !absence.withdrawn && (stored?.withdrawn === true || !hasSamePeriod(absence, stored));
}

async function cancelAppointmentsInAbsences(
  context: ImportContext,
  absenceCodes: Set<string>,
  keptIds: Set<string>,
): Promise<void> {
  const { transaction, actor, clock } = context;
  const now = clock.now();
  const coveredAppointments = await lockAppointmentsInAbsences(transaction, [...absenceCodes], now);
  const appointments = coveredAppointments.filter(({ id }) => !keptIds.has(id));
  const slotIds = appointments.map(({ slotId }) => slotId);
  await lockSlots(transaction, slotIds);

  for (const { id, reason } of appointments) {
    const appointment = await getAnyAppointment(transaction, id);
    await applyCancellation(
      transaction,
      appointment,
      { actor, cancelledBy: 'hospital', cancellationReason: reason },
      now,
    );
    await notifyOfCancellation(context, transaction, appointment, { offersNewTime: true });
  }

  const appointmentIds = appointments.map(({ id }) => id);
  addSubjects(context, await listSubjectIds(transaction, { appointmentId: appointmentIds }));
}

export async function importDoctorAbsences(
  context: ImportContext,
  partialRows: PartialRow<DoctorAbsenceImport, 'code'>[],
): Promise<void> {
  const { transaction, clock, actor } = context;
  const sentRows = await completeRows(
    transaction,
    'doctorAbsences',
    routes.importDoctorAbsences,
    partialRows,
    async (_transaction, keys) =>
      (await listStoredAbsences(transaction, keys)).map((stored) =>
        resetStaffWithdrawal(actor, stored),
      ),
  );
  const storedAbsences = await listStoredAbsences(
    transaction,
    sentRows.map(({ item }) => item),
  );
  const storedByCode = new Map(storedAbsences.map((absence) => [absence.code, absence]));

  const rows = sentRows.map(({ rowNumber, item }) => ({
    rowNumber,
    item: resolveWithdrawal(actor, item, storedByCode.get(item.code)),
  }));
  const changedRows = rows.filter(({ item }) => mayCoverNewDays(item, storedByCode.get(item.code)));
  const changedCodes = new Set(changedRows.map(({ item }) => item.code));

  // The hospital has booked these in spite of the stored absences, so a new period keeps them.
  const keptAppointments = await lockAppointmentsInAbsences(
    transaction,
    [...changedCodes],
    clock.now(),
  );
  const keptIds = new Set(keptAppointments.map(({ id }) => id));

  // The database session reads a date as midnight in TIME_ZONE.
  const resolvedRows = await resolveReferences(transaction, rows, DOCTOR_REFERENCE);
  const absences = resolvedRows.map(({ item: { startDate, endDate, ...absence } }) => ({
    ...absence,
    startsAt: startDate,
    endsAt: addDays(endDate, 1),
  }));
  await upsertRows(transaction, 'doctorAbsences', 'code', absences);
  await cancelAppointmentsInAbsences(context, changedCodes, keptIds);

  // Booking is suspended only for this second pass, which finds the bookings made during the first.
  const changedAbsences = absences.filter(({ code }) => changedCodes.has(code));
  const doctorIds = changedAbsences.map(({ doctorId }) => doctorId);
  await acquireScheduleLocks(transaction, doctorIds);
  await cancelAppointmentsInAbsences(context, changedCodes, keptIds);
}
