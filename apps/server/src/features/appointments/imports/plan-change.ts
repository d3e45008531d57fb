import { randomUUID } from 'node:crypto';
import type { Actor } from '@portal/contract/actor';
import { getCalendarDate } from '@portal/contract/calendar-dates';
import { decideOutcome, findAttendanceReport } from '../attendance/decide-outcome.ts';
import {
  SCHEDULE_FIELDS,
  type AppointmentChange,
  type AppointmentState,
  type HospitalRow,
} from './import-types.ts';

interface ChangeContext {
  actor: Actor;
  now: Date;
}

type Schedule = Pick<AppointmentState, 'doctorId' | 'startsAt' | 'endsAt' | 'kind'>;

type HospitalColumns = Pick<
  AppointmentState,
  'code' | 'patientId' | 'instructions' | 'importedRow' | 'selfOnly' | 'withheld'
>;

function isSameInstant(first: string, second: string): boolean {
  return Date.parse(first) === Date.parse(second);
}

function hasSameDoctorAndStart(first: Schedule, second: Schedule): boolean {
  return first.doctorId === second.doctorId && isSameInstant(first.startsAt, second.startsAt);
}

export function hasSameSchedule(first: Schedule, second: Schedule): boolean {
  return (
    hasSameDoctorAndStart(first, second) &&
    isSameInstant(first.endsAt, second.endsAt) &&
    first.kind === second.kind
  );
}

/** The columns that the app never changes, so that a row decides them. */
function pickHospitalColumns(
  { code, patientId, instructions, importedRow }: HospitalRow,
  previous?: AppointmentState,
): HospitalColumns {
  // A retracted visit leaves its `selfOnly` on the appointment, but not in the last import.
  const isSelfOnlyByVisit = previous?.selfOnly === true && !previous.importedRow?.selfOnly;
  const selfOnly = importedRow.selfOnly || isSelfOnlyByVisit;

  return { code, patientId, instructions, importedRow, selfOnly, withheld: importedRow.withheld };
}

function buildNewAppointment(row: HospitalRow, { actor, now }: ChangeContext): AppointmentState {
  const { doctorId, unitId, kind, startsAt, endsAt } = row;

  return {
    ...pickHospitalColumns(row),
    id: randomUUID(),
    doctorId,
    unitId,
    kind,
    startsAt,
    endsAt,
    isHospitalBooked: true,
    slotId: null,
    callRoomId: kind === 'video' ? randomUUID() : null,
    bookedAt: now.toISOString(),
    supersededStarts: [],
    status: 'booked',
    statusActor: actor,
    isAttendanceUnconfirmed: false,
    cancelledBy: null,
    cancellationReason: null,
  };
}

function applySchedule(
  appointment: AppointmentState,
  row: HospitalRow,
  now: Date,
): AppointmentState {
  if (hasSameSchedule(appointment, row)) return { ...appointment, supersededStarts: [] };

  const { doctorId, kind, startsAt, endsAt } = row;
  return {
    ...appointment,
    doctorId,
    kind,
    startsAt,
    endsAt,
    unitId: doctorId === appointment.doctorId ? appointment.unitId : row.unitId,
    slotId: null,
    callRoomId: kind === 'video' ? (appointment.callRoomId ?? randomUUID()) : null,
    bookedAt: hasSameDoctorAndStart(appointment, row) ? appointment.bookedAt : now.toISOString(),
    supersededStarts: [],
  };
}

function applyStatus(
  appointment: AppointmentState,
  { status }: HospitalRow,
  { actor, now }: ChangeContext,
): AppointmentState {
  if (status === 'cancelled') {
    if (appointment.status === 'cancelled') return appointment;
    return {
      ...appointment,
      status,
      statusActor: actor,
      isAttendanceUnconfirmed: false,
      cancelledBy: 'hospital',
    };
  }

  const report = findAttendanceReport(status);
  const facts = { evidence: report ? [report] : [], isDoctorDayReported: false, hasVisit: false };
  const outcome = decideOutcome({ ...appointment, status: 'booked' }, facts, now);
  // A video call that ended before its import had no room here, so its clinician was not absent.
  const isAttendanceUnconfirmed = outcome === 'unconfirmed' || outcome === 'cancelled';

  return {
    ...appointment,
    status: isAttendanceUnconfirmed ? 'completed' : outcome,
    statusActor: actor,
    isAttendanceUnconfirmed,
    cancelledBy: null,
    cancellationReason: null,
    bookedAt: appointment.status === 'cancelled' ? now.toISOString() : appointment.bookedAt,
    // The slot, or the profile's time, may have been booked again since the appointment ended.
    slotId: appointment.status === 'booked' ? appointment.slotId : null,
  };
}

function hasSupersededStart(row: HospitalRow, stored: AppointmentState): boolean {
  return (
    row.doctorId === stored.doctorId &&
    !isSameInstant(row.startsAt, stored.startsAt) &&
    stored.supersededStarts.some((startsAt) => isSameInstant(startsAt, row.startsAt))
  );
}

/** False when the hospital repeats its last schedule, or reports one that the patient has since left. */
function hasNewSchedule(row: HospitalRow, stored: AppointmentState): boolean {
  const isRepeated = SCHEDULE_FIELDS.every(
    (field) => row.importedRow[field] === stored.importedRow?.[field],
  );
  return !isRepeated && !hasSupersededStart(row, stored);
}

/** True when a new doctor or time in `row` does not make it a new booking. */
function keepsStatusOnMove(row: HospitalRow, stored: AppointmentState): boolean {
  if (stored.cancelledBy === 'patient') return isSameInstant(row.startsAt, stored.startsAt);

  const wasAttended = stored.status === 'completed' && !stored.isAttendanceUnconfirmed;
  const isSameDay = getCalendarDate(row.startsAt) === getCalendarDate(stored.startsAt);
  return wasAttended && isSameDay && row.kind === 'inPerson';
}

/** Applies what the hospital has changed since its last import, and keeps the app's other changes. */
export function planChange(
  row: HospitalRow,
  previous: AppointmentState | undefined,
  context: ChangeContext,
): AppointmentChange {
  if (!previous) {
    const current = applyStatus(buildNewAppointment(row, context), row, context);
    return { row, previous, current, isMoved: false, isStatusApplied: true };
  }

  const { status } = row;
  // The hospital first learned of an app booking as booked.
  const lastStatus = previous.importedRow?.status ?? 'booked';
  const hasNewStatus = status !== lastStatus;
  const isReinstated =
    previous.status === 'cancelled' &&
    hasNewStatus &&
    (lastStatus === 'cancelled' || (status === 'completed' && !hasSupersededStart(row, previous)));

  let current: AppointmentState = { ...previous, ...pickHospitalColumns(row, previous) };
  if (isReinstated || hasNewSchedule(row, previous))
    current = applySchedule(current, row, context.now);

  // A call link opens its room, whoever holds it.
  const hasNewParty =
    current.doctorId !== previous.doctorId ||
    current.patientId !== (previous.patientId ?? row.patientId);
  if (hasNewParty && current.callRoomId) current.callRoomId = randomUUID();

  const isMoved = !hasSameDoctorAndStart(previous, current);
  // Attendance at a time that the patient has cancelled or left says nothing about the appointment.
  const isRowCurrent = previous.status !== 'cancelled' && hasSameDoctorAndStart(current, row);
  const isStatusApplied =
    (isMoved && !keepsStatusOnMove(row, previous)) ||
    isReinstated ||
    (hasNewStatus && (status === 'cancelled' || isRowCurrent));
  if (isStatusApplied) current = applyStatus(current, row, context);

  // The status must still count as new when a later row has it with the patient's time.
  const isStatusDeferred = !isStatusApplied && previous.status !== 'cancelled' && row.hasSchedule;
  if (isStatusDeferred) current.importedRow = { ...row.importedRow, status: lastStatus };

  return { row, previous, current, isMoved, isStatusApplied };
}
