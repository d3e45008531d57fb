import type { Appointment } from '@portal/contract/appointments';
import { DAY_MS } from '@portal/contract/durations';
import { getCallWindowState } from '@portal/contract/video-calls';
import type { AttendanceEvidence } from '../../../database/tables.generated.ts';

export const IN_PERSON_REPORTING_PERIOD_MS = DAY_MS;

export const ATTENDANCE_REPORTS = ['reportedByHospital', 'noShowReportedByHospital'] as const;
export type AttendanceReport = (typeof ATTENDANCE_REPORTS)[number];

/** `unconfirmed` is stored as the status `completed` with `isAttendanceUnconfirmed`. */
type Outcome = Appointment['status'] | 'unconfirmed';

interface AttendanceFacts {
  evidence: AttendanceEvidence[];
  /** True when the hospital has reported attendance for an appointment of the same doctor and day. */
  isDoctorDayReported: boolean;
  /** True when a visit without `appointmentId` has the same patient, doctor and day. */
  hasVisit: boolean;
}

/** The report that the hospital makes by importing `status`. */
export function findAttendanceReport(status: Appointment['status']): AttendanceReport | undefined {
  if (status === 'completed') return 'reportedByHospital';
  return status === 'noShow' ? 'noShowReportedByHospital' : undefined;
}

function decideVideoOutcome(evidence: AttendanceEvidence[]): Outcome {
  if (!evidence.includes('clinicianJoined')) return 'cancelled';
  return evidence.includes('patientJoined') ? 'completed' : 'noShow';
}

/** Returns the outcome that `appointment` should have at `now`. A cancellation is final. */
export function decideOutcome(
  appointment: Pick<Appointment, 'kind' | 'status' | 'startsAt' | 'endsAt'>,
  { evidence, isDoctorDayReported, hasVisit }: AttendanceFacts,
  now: Date,
): Outcome {
  const { kind, status, endsAt } = appointment;
  if (status === 'cancelled') return 'cancelled';

  // Only a booked appointment can be joined, and a dropped call must stay joinable.
  if (kind === 'video' && getCallWindowState(appointment, now) !== 'closed') return 'booked';

  if (evidence.includes('reportedByHospital')) return 'completed';
  if (evidence.includes('noShowReportedByHospital')) return 'noShow';
  if (kind === 'video') return decideVideoOutcome(evidence);

  if (now.getTime() - Date.parse(endsAt) < IN_PERSON_REPORTING_PERIOD_MS) return 'booked';
  if (hasVisit) return 'completed';
  return isDoctorDayReported ? 'noShow' : 'unconfirmed';
}
