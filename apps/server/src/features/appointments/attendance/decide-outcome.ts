import type { Appointment } from '@portal/contract/appointments';
import { DAY_MS } from '@portal/contract/durations';
import { getCallWindowState } from '@portal/contract/video-calls';
import type { AttendanceEvidence } from '../../../database/tables.generated.ts';

export const IN_PERSON_REPORTING_PERIOD_MS = DAY_MS;

function decideVideoOutcome(
  appointment: Appointment,
  evidence: AttendanceEvidence[],
  now: Date,
): Appointment['status'] {
  // Only a booked appointment can be joined, and a dropped call must stay joinable.
  if (getCallWindowState(appointment, now) !== 'closed') return 'booked';

  if (evidence.includes('reportedByHospital')) return 'completed';
  if (!evidence.includes('clinicianJoined')) return 'cancelled';
  return evidence.includes('patientJoined') ? 'completed' : 'noShow';
}

function decideInPersonOutcome(
  appointment: Appointment,
  evidence: AttendanceEvidence[],
  now: Date,
): Appointment['status'] {
  if (evidence.includes('reportedByHospital')) return 'completed';

  const elapsedMs = now.getTime() - Date.parse(appointment.endsAt);
  return elapsedMs >= IN_PERSON_REPORTING_PERIOD_MS ? 'noShow' : 'booked';
}

/** Returns the status that `appointment` should have at `now`. A cancellation is final. */
export function decideOutcome(
  appointment: Appointment,
  evidence: AttendanceEvidence[],
  now: Date,
): Appointment['status'] {
  if (appointment.status === 'cancelled') return 'cancelled';

  return appointment.kind === 'video'
    ? decideVideoOutcome(appointment, evidence, now)
    : decideInPersonOutcome(appointment, evidence, now);
}
