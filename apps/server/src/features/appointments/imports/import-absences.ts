import type { DoctorAbsenceImport } from '@portal/contract/appointment-imports';
import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { listSubjectIds } from '../../../access/log/subject-repository.ts';
import type { Transaction } from '../../../database/database.ts';
import { completeRows } from '../../../imports/complete-rows.ts';
import { addSubjects, type ImportContext } from '../../../imports/import-context.ts';
import type { ImportRow, PartialRow } from '../../../imports/import-row.ts';
import { DOCTOR_REFERENCE } from '../../../imports/references.ts';
import { resolveReferences } from '../../../imports/resolve-references.ts';
import { upsertRows } from '../../../imports/upsert-rows.ts';
import { lockSlots } from '../../slots/availability-repository.ts';
import { acquireScheduleLocks } from '../../slots/schedule-lock-repository.ts';
import { notifyOfCancellation } from '../appointment-events.ts';
import { getAnyAppointment } from '../appointment-repository.ts';
import { applyCancellation } from '../cancel-appointment.ts';
import { listStoredAbsences, lockAppointmentsInAbsences } from './absence-repository.ts';

const PERIOD_FIELDS = ['doctorCode', 'startDate', 'endDate', 'withdrawn'] as const;

async function listCodesWithNewPeriod(
  transaction: Transaction,
  rows: ImportRow<DoctorAbsenceImport>[],
): Promise<Set<string>> {
  const absences = rows.map(({ item }) => item).filter(({ withdrawn }) => !withdrawn);
  const storedAbsences = await listStoredAbsences(transaction, absences);
  const storedByCode = new Map(storedAbsences.map((absence) => [absence.code, absence]));

  const changedAbsences = absences.filter((absence) =>
    PERIOD_FIELDS.some((field) => absence[field] !== storedByCode.get(absence.code)?.[field]),
  );
  return new Set(changedAbsences.map(({ code }) => code));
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
  const { transaction, clock } = context;
  const rows = await completeRows(
    transaction,
    'doctorAbsences',
    routes.importDoctorAbsences,
    partialRows,
    listStoredAbsences,
  );
  const changedCodes = await listCodesWithNewPeriod(transaction, rows);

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
